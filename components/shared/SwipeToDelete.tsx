import { type ReactElement, type ReactNode, useState } from 'react';
import { Animated } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { Icon } from '@/components/ui/Icon';
import { View } from '@/components/ui/View';

interface Props {
  /** Asks for confirmation; the row slides back meanwhile. */
  onSwiped: () => void;
  children: ReactNode;
}

const FULL_SWIPE = 88;
const SLOP = 12;

// One gesture and one moving view: the library's Swipeable mounts several of each for every row.
export function SwipeToDelete({ onSwiped, children }: Props): ReactElement {
  const [shift] = useState(() => new Animated.Value(0));
  const [isSwiping, setIsSwiping] = useState(false);
  const pan = usePanGesture({
    runOnJS: true,
    disableReanimated: true,
    activeOffsetX: -SLOP,
    failOffsetY: [-SLOP, SLOP],
    onActivate: () => setIsSwiping(true),
    onUpdate: ({ translationX }) => shift.setValue(Math.max(-FULL_SWIPE, Math.min(0, translationX))),
    onDeactivate: ({ translationX, canceled }) => {
      Animated.timing(shift, { toValue: 0, duration: 150, useNativeDriver: false }).start(() =>
        setIsSwiping(false),
      );
      if (!canceled && translationX < -FULL_SWIPE / 2) onSwiped();
    },
  });
  // In a browser the detector turns touch scrolling off, whatever its `touchAction` says; the class restores it.
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} className="relative web:![touch-action:pan-y]">
        {isSwiping && (
          <View className="absolute inset-y-1 right-1 w-20 items-center justify-center rounded-xl bg-danger">
            <Icon name="delete" tone="onSolid" />
          </View>
        )}
        <Animated.View style={{ transform: [{ translateX: shift }] }}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
