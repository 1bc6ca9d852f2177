import { type ReactNode, useEffect, useId } from "react";
import { StyleSheet, View } from "react-native";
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

const SIZE = 240;
const RADIUS = 46.5;
const STROKE_WIDTH = 7;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const DOT_COUNT = 28;
const ROTATION_DURATION_MS = 24_000;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ChargeRingProps {
  /** From 0 to 1. Without it, a dotted ring turns to show activity. */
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
  const { colors, scheme } = useAppTheme();
  const gradientId = useId();
  const filledFraction = useSharedValue(0);
  const rotation = useSharedValue(0);
  const stroke = isDimmed ? colors.textMuted : `url(#${gradientId})`;
  const isRotating = fraction === undefined && !isDimmed;

  useEffect(() => {
    filledFraction.set(withTiming(fraction ?? 0, { duration: 700 }));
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
    <View style={styles.ring}>
      {scheme === "dark" && !isDimmed && (
        <Glow color={colors.accent} size={SIZE} />
      )}
      <Animated.View
        aria-hidden
        style={[StyleSheet.absoluteFill, rotationStyle]}
      >
        <Svg width={SIZE} height={SIZE} viewBox="0 0 100 100" fill="none">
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
          {fraction === undefined ? (
            <Circle
              cx="50"
              cy="50"
              r={RADIUS}
              stroke={stroke}
              strokeWidth={STROKE_WIDTH / 2}
              strokeLinecap="round"
              strokeDasharray={[0.1, CIRCUMFERENCE / DOT_COUNT - 0.1]}
            />
          ) : (
            <AnimatedCircle
              cx="50"
              cy="50"
              r={RADIUS}
              stroke={stroke}
              strokeWidth={STROKE_WIDTH}
              strokeLinecap="round"
              strokeDasharray={CIRCUMFERENCE}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </Animated.View>
      <View accessible style={styles.content}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    marginBottom: spacing.xs,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
  },
  content: { alignItems: "center", paddingHorizontal: spacing.xxl },
});
