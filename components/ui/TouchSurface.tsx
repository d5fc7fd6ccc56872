import { type ReactElement, type ReactNode, use } from 'react';
import { View } from 'react-native';
import type { Point } from '@/services/rules/projection';
import { PressArea, type PressPlace } from './PressArea';
import { RaiseShield } from './TapShield';
import { TOUCH } from './touch';

interface Props {
  label: string;
  onTouch: (point: Point) => void;
  /** For a drawing meant to be tapped in quick succession. */
  repeats?: boolean;
  testID?: string;
  children: ReactNode;
}

/** Reports where a drawing was tapped. A press with no place is ignored. */
export function TouchSurface({ label, onTouch, repeats, testID, children }: Props): ReactElement {
  const raiseShield = use(RaiseShield);
  const press = (place: PressPlace | null): void => {
    if (!place) return;
    if (!repeats) raiseShield(place.page);
    onTouch(place.local);
  };
  return (
    <PressArea role="button" aria-label={label} testID={testID} onPress={press}>
      {/* On a phone a position is relative to the view that was touched, so no child may take the touch. */}
      <View style={TOUCH.none}>{children}</View>
    </PressArea>
  );
}
