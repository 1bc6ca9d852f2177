import type { ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FullWindowOverlay } from "react-native-screens";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { radii, spacing } from "@/constants/theme";
import { useAppTheme } from "@/context/ThemeContext";

const TONE_ICONS = {
  accent: "check-circle",
  info: "info",
  warning: "alert-triangle",
  danger: "alert-circle",
} as const;

export interface ToastContent {
  message: string;
  tone: keyof typeof TONE_ICONS;
}

/** On iOS, modal screens are presented above the root view. */
function Overlay({ children }: { children: ReactNode }) {
  if (Platform.OS !== "ios") return children;

  // By default the overlay hides the rest of the screen from VoiceOver.
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  );
}

export function Toast({ message, tone }: ToastContent) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();

  return (
    <Overlay>
      <View style={[styles.container, { top: insets.top + spacing.sm }]}>
        <Animated.View
          role="status"
          testID="toast"
          entering={FadeInUp}
          style={[
            styles.toast,
            {
              backgroundColor: colors.surfaceRaised,
              borderColor: colors.border,
            },
          ]}
        >
          <Icon name={TONE_ICONS[tone]} color={colors[tone]} />
          <AppText variant="detailStrong" style={styles.message}>
            {message}
          </AppText>
        </Animated.View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    alignItems: "center",
    pointerEvents: "none",
  },
  toast: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.sheet,
    borderWidth: 1,
    boxShadow: "0 8px 24px rgba(0, 0, 0, 0.25)",
  },
  message: { flexShrink: 1 },
});
