import { useLayoutEffect, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { DURATION } from '@/src/constants/theme';
import { useStableCallback } from './useStableCallback';

const DRAG_START = 10;
/** A flick counts as if it went on for this many seconds. */
const COASTING = 0.1;
const MOTION = { duration: DURATION.quick };

/** Slides a row left by up to `reach`. It jumps back when the row is given another `id` to show. */
export function useSwipe(id: string, reach: number) {
  const offset = useSharedValue(0);
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const setSwiped = useStableCallback((isSwiped: boolean) => setSwipedId(isSwiped ? id : null));
  const swiped = swipedId === id;
  if (swipedId !== null && !swiped) setSwipedId(null);
  useLayoutEffect(() => (swiped ? () => offset.set(0) : undefined), [swiped, offset]);

  const controls = useMemo(() => {
    const settle = (at: number) => {
      'worklet';
      offset.set(
        withTiming(at, MOTION, (finished) => {
          if (finished && at === 0) scheduleOnRN(setSwiped, false);
        }),
      );
    };
    const pan = Gesture.Pan()
      .enabled(reach > 0)
      .activeOffsetX([-DRAG_START, DRAG_START])
      .onStart(() => scheduleOnRN(setSwiped, true))
      .onChange(({ changeX }) => offset.set(clamp(offset.get() + changeX, -reach, 0)))
      .onEnd(({ velocityX }) =>
        settle(offset.get() + velocityX * COASTING < -reach / 2 ? -reach : 0),
      );
    return { pan, close: () => settle(0) };
  }, [offset, reach, setSwiped]);

  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return { ...controls, swiped, slide };
}
