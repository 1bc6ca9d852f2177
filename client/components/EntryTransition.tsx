import { type ReactNode, useEffect, useState } from "react";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";

const DURATION_MS = 300;
const STAGGER_MS = 50;
const MAX_STAGGERED_INDEX = 6;
const START_OFFSET = 8;

interface EntryTransitionProps {
  /** The row's index in its list, which delays the transition. */
  index: number;
  children: ReactNode;
}

/** Fades a row in when it mounts. A recycled row does not mount again. */
export function EntryTransition({ index, children }: EntryTransitionProps) {
  const [delayMs] = useState(Math.min(index, MAX_STAGGERED_INDEX) * STAGGER_MS);
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  const style = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * START_OFFSET }],
  }));

  useEffect(() => {
    progress.set(withDelay(delayMs, withTiming(1, { duration: DURATION_MS })));
  }, [progress, delayMs]);

  return <Animated.View style={style}>{children}</Animated.View>;
}
