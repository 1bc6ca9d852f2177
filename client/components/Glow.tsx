import { useId } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import Svg, { Circle, Defs, RadialGradient, Stop } from "react-native-svg";

interface GlowProps {
  color: string;
  size: number;
  /** Positions the glow, which is absolute. */
  style?: StyleProp<ViewStyle>;
}

/** A soft round light behind a screen's content. */
export function Glow({ color, size, style }: GlowProps) {
  const gradientId = useId();

  return (
    <View aria-hidden style={[styles.glow, style]}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset="0" stopColor={color} stopOpacity={0.2} />
            <Stop offset="0.55" stopColor={color} stopOpacity={0.07} />
            <Stop offset="1" stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx="50" cy="50" r="50" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: { position: "absolute", pointerEvents: "none" },
});
