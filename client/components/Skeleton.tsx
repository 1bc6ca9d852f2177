import { useEffect } from "react";
import type { DimensionValue } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { useAppTheme } from "@/context/ThemeContext";

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

/** A pulsing block in the shape of content that is loading. */
export function Skeleton({
  width = "100%",
  height,
  radius = 8,
}: SkeletonProps) {
  const { colors } = useAppTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      testID="skeleton"
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.border },
        pulseStyle,
      ]}
    />
  );
}
