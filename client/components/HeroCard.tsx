import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { heroGradient, radii, spacing } from "@/constants/theme";

interface HeroCardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Dark in both themes: use the `onHero`, `onHeroMuted` and `onHeroAccent` colours inside. */
export function HeroCard({ children, style }: HeroCardProps) {
  return (
    <LinearGradient
      colors={heroGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.card, style]}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: 20, borderRadius: radii.sheet },
});
