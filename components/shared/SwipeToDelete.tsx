import { type ReactElement, type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '@/components/ui/Icon';
import { COLORS } from '@/constants/tokens';

interface Props {
  /** Asks for confirmation; the row slides back meanwhile. */
  onSwiped: () => void;
  children: ReactNode;
}

const Bin = (): ReactElement => (
  <View className="m-1 w-20 items-center justify-center rounded-xl bg-danger">
    <Icon name="delete" color={COLORS.white} />
  </View>
);

export function SwipeToDelete({ onSwiped, children }: Props): ReactElement {
  const row = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      ref={row}
      overshootRight={false}
      renderRightActions={() => <Bin />}
      onSwipeableWillOpen={() => {
        row.current?.close();
        onSwiped();
      }}
    >
      {children}
    </Swipeable>
  );
}
