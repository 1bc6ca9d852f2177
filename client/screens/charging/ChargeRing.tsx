import { type ReactNode, useEffect, useId } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import Svg, { Circle, Defs, LinearGradient, Stop } from "react-native-svg";

import { Glow } from "@/components/Glow";
import { spacing } from "@/constants/theme";
import { useAppTheme } from "@/context/ThemeContext";

const RADIUS = 46.5;
const STROKE_WIDTH = 7;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const INDETERMINATE_FRACTION = 0.3;
const ROTATION_DURATION_MS = 3600;
const SHORT_SCREEN_HEIGHT = 700;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ChargeRingProps {
  /** From 0 to 1. Without it, a short arc circles to show activity. */
  fraction?: number;
  /** Greys the ring and stops it, for values that are no longer live. */
  isDimmed?: boolean;
  children: ReactNode;
}

export function ChargeRing({
  fraction,
  isDimmed = false,
  children,
}: ChargeRingProps) {
  const { colors } = useAppTheme();
  const size = useWindowDimensions().height < SHORT_SCREEN_HEIGHT ? 200 : 244;
  const gradientId = useId();
  const filledFraction = useSharedValue(0);
  const rotation = useSharedValue(0);
  const isRotating = fraction === undefined && !isDimmed;

  useEffect(() => {
    filledFraction.set(
      withTiming(fraction ?? INDETERMINATE_FRACTION, { duration: 700 }),
    );
  }, [fraction, filledFraction]);

  useEffect(() => {
    const turn = withTiming(360, {
      duration: ROTATION_DURATION_MS,
      easing: Easing.linear,
    });
    rotation.set(isRotating ? withRepeat(turn, -1) : 0);
  }, [isRotating, rotation]);

  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - filledFraction.get()),
  }));
  // An SVG circle starts at three o'clock.
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${rotation.get() - 90}deg` }],
  }));

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      {!isDimmed && <Glow color={colors.accent} size={size * 1.3} />}
      <Animated.View
        aria-hidden
        style={[StyleSheet.absoluteFill, rotationStyle]}
      >
        <Svg width={size} height={size} viewBox="0 0 100 100" fill="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
              <Stop offset="0" stopColor={colors.accent} />
              <Stop offset="1" stopColor={colors.info} />
            </LinearGradient>
          </Defs>
          <Circle
            cx="50"
            cy="50"
            r={RADIUS}
            stroke={colors.border}
            strokeOpacity={0.7}
            strokeWidth={STROKE_WIDTH}
          />
          <AnimatedCircle
            cx="50"
            cy="50"
            r={RADIUS}
            stroke={isDimmed ? colors.textMuted : `url(#${gradientId})`}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={arcProps}
          />
        </Svg>
      </Animated.View>
      <View accessible style={styles.content}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: "center", alignItems: "center", justifyContent: "center" },
  content: { alignItems: "center", paddingHorizontal: spacing.xl },
});
