import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { DiscardDialog } from '@/components/ui/Dialog';

interface LeaveGuard {
  dialog: ReactElement | null;
  /** Leaves without asking, after a save. */
  leave: (navigate: () => void) => void;
}

/** Asks before unsaved input is left behind. */
export function useLeaveGuard(hasChanges: boolean): LeaveGuard {
  const navigation = useNavigation();
  const isSaved = useRef(false);
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data: { action } }) =>
    isSaved.current ? navigation.dispatch(action) : setLeaving(action),
  );
  return {
    leave(navigate) {
      isSaved.current = true;
      navigate();
    },
    dialog: leaving && (
      <DiscardDialog
        onDiscard={() => {
          setLeaving(null);
          navigation.dispatch(leaving);
        }}
        onKeep={() => setLeaving(null)}
      />
    ),
  };
}
