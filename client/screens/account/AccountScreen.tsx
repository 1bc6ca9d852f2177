import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ActionButton } from "@/components/ActionButton";
import { AppText } from "@/components/AppText";
import { ConfirmDialog } from "@/components/ConfirmDialog";
import { HeroCard } from "@/components/HeroCard";
import { ListRow } from "@/components/ListRow";
import { OfflineBanner } from "@/components/OfflineBanner";
import { RowGroup } from "@/components/RowGroup";
import { ScreenLayout } from "@/components/ScreenLayout";
import { spacing } from "@/constants/theme";
import { useAuth } from "@/context/AuthContext";
import { usePreferences } from "@/context/PreferencesContext";
import { useSignOut } from "@/hooks/useAccount";
import { useSignInGate } from "@/hooks/useSignInGate";
import type { TabScreenProps } from "@/navigation/types";
import { ProfileCard } from "@/screens/account/ProfileCard";

const THEME_OPTIONS = [
  { theme: "system", icon: "smartphone" },
  { theme: "light", icon: "sun" },
  { theme: "dark", icon: "moon" },
] as const;

function GuestCard() {
  const { t } = useTranslation(["account", "common"]);
  const runSignedIn = useSignInGate();

  return (
    <>
      <HeroCard>
        <AppText variant="heading" color="onHero">
          {t("guest.title")}
        </AppText>
        <AppText color="onHeroMuted">{t("guest.message")}</AppText>
      </HeroCard>
      <ActionButton
        label={t("common:actions.signIn")}
        icon="log-in"
        onPress={runSignedIn}
      />
    </>
  );
}

function ThemeOptions() {
  const { t } = useTranslation("account");
  const { preferences, updatePreferences } = usePreferences();

  return (
    <RowGroup title={t("theme.title")}>
      {THEME_OPTIONS.map(({ theme, icon }) => (
        <ListRow
          key={theme}
          icon={icon}
          tone="info"
          title={t(`theme.${theme}`)}
          isSelected={preferences.theme === theme}
          onPress={() => updatePreferences({ theme })}
        />
      ))}
    </RowGroup>
  );
}

function SignOutButton() {
  const { t } = useTranslation("account");
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ActionButton
        label={t("signOut.action")}
        icon="log-out"
        variant="danger"
        onPress={() => setIsConfirming(true)}
        style={styles.signOut}
      />
      <ConfirmDialog
        visible={isConfirming}
        title={t("signOut.title")}
        message={t("signOut.message")}
        confirmLabel={t("signOut.action")}
        isLoading={signOut.isPending}
        onConfirm={() => signOut.mutate({})}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

export default function AccountScreen({
  navigation,
}: TabScreenProps<"Account">) {
  const { t } = useTranslation(["account", "common"]);
  const { isSignedIn } = useAuth();

  return (
    <ScreenLayout title={t("common:tabs.account")}>
      <OfflineBanner />
      {isSignedIn ? <ProfileCard /> : <GuestCard />}
      <RowGroup title={t("driving.title")}>
        <ListRow
          icon="truck"
          title={t("driving.vehicles")}
          subtitle={t("driving.vehiclesHint")}
          onPress={() => navigation.navigate("Vehicles")}
        />
        <ListRow
          icon="bell"
          tone="warning"
          title={t("driving.alerts")}
          subtitle={t("driving.alertsHint")}
          onPress={() => navigation.navigate("Alerts")}
        />
      </RowGroup>
      <ThemeOptions />
      {isSignedIn && <SignOutButton />}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  signOut: { marginTop: spacing.md },
});
