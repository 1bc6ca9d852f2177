import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ActionButton } from "@/components/ActionButton";
import { AppText } from "@/components/AppText";
import { BrandMark } from "@/components/BrandMark";
import { Glow } from "@/components/Glow";
import { IconButton } from "@/components/IconButton";
import { TextLink } from "@/components/TextLink";
import { sizes, spacing } from "@/constants/theme";
import { useAppTheme } from "@/context/ThemeContext";
import { useScreenSize } from "@/hooks/useScreenSize";
import { ProviderButtons } from "@/screens/auth/ProviderButtons";
import { useAuthFlow } from "@/screens/auth/useAuthFlow";

import { LegalLinks } from "./LegalLinks";

interface AuthLayoutProps {
  mode: "signIn" | "signUp" | "resetPassword";
  /** Replaces the tagline of `mode`. */
  tagline?: string;
  onSwitchMode: () => void;
  children: ReactNode;
}

export function AuthLayout({
  mode,
  tagline,
  onSwitchMode,
  children,
}: AuthLayoutProps) {
  const { t } = useTranslation(["auth", "common"]);
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const { isShort } = useScreenSize();
  const { continueAsGuest } = useAuthFlow();

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <Glow color={colors.accent} size={720} style={styles.glow} />
      <KeyboardAwareScrollView
        // Keeps the submit button, which follows the last field, above the keyboard.
        bottomOffset={sizes.button + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          {
            paddingTop: isShort ? spacing.md : 52,
            paddingBottom: insets.bottom + spacing.sm,
          },
        ]}
      >
        <View
          style={[styles.brand, { marginBottom: isShort ? 0 : spacing.lg }]}
        >
          <BrandMark size={isShort ? 40 : 56} />
          <AppText variant="heading" style={styles.name}>
            {t("common:appName")}
          </AppText>
          {/* "Continue as guest" can be below the fold. */}
          {(isShort || mode === "signUp") && (
            <IconButton
              icon="x"
              variant="plain"
              label={t("common:actions.close")}
              onPress={continueAsGuest}
            />
          )}
        </View>
        <View style={styles.intro}>
          <AppText role="heading" variant={isShort ? "heading" : "title"}>
            {t(`${mode}.headline`)}
          </AppText>
          {!isShort && (
            <AppText color="textMuted" style={styles.tagline}>
              {tagline ?? t(`${mode}.tagline`)}
            </AppText>
          )}
        </View>
        {children}
        {mode !== "resetPassword" && <ProviderButtons />}

        {mode === "signUp" && <LegalLinks />}
        <View style={styles.alternatives}>
          <View style={styles.switchMode}>
            <AppText variant="detail" color="textMuted">
              {t(`${mode}.switchPrompt`)}
            </AppText>
            <TextLink
              label={t(`${mode}.switchAction`)}
              onPress={onSwitchMode}
            />
          </View>
          <ActionButton
            variant="ghost"
            label={t("continueAsGuest")}
            onPress={continueAsGuest}
          />
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "hidden" },
  glow: { top: -260, left: -280 },
  content: {
    flexGrow: 1,
    width: "100%",
    maxWidth: 480,
    alignSelf: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
  },
  brand: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  name: { flex: 1 },
  intro: { gap: spacing.sm },
  tagline: { marginBottom: spacing.md },
  alternatives: { flexGrow: 1, justifyContent: "space-between" },
  switchMode: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: spacing.xs,
  },
});
