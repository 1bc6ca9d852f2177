import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { zLanguage } from "@/api/generated/zod.gen";
import { ActionButton } from "@/components/ActionButton";
import { AppText } from "@/components/AppText";
import { ChoiceRow } from "@/components/ChoiceRow";
import { ConfirmDialog } from "@/components/ConfirmDialog";
import { HeroCard } from "@/components/HeroCard";
import { ListRow } from "@/components/ListRow";
import { NavigatorPreferenceRow } from "@/components/map/NavigatorPreferenceRow";
import { OfflineBanner } from "@/components/OfflineBanner";
import { RowGroup } from "@/components/RowGroup";
import { ScreenLayout } from "@/components/ScreenLayout";
import { spacing } from "@/constants/theme";
import { useAuth } from "@/context/AuthContext";
import { usePreferences } from "@/context/PreferencesContext";
import { useSignOut } from "@/hooks/useAccount";
import { useSignInGate } from "@/hooks/useSignInGate";
import { LANGUAGE_NAMES } from "@/locales";
import type { TabScreenProps } from "@/navigation/types";
import { PersonalDataSection } from "@/screens/account/PersonalDataSection";
import { ProfileCard } from "@/screens/account/ProfileCard";

const THEMES = ["system", "light", "dark"] as const;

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

function ThemeRow() {
  const { t } = useTranslation("account");
  const { preferences, updatePreferences } = usePreferences();

  return (
    <ChoiceRow
      icon="moon"
      title={t("theme.title")}
      options={THEMES.map((value) => ({ value, label: t(`theme.${value}`) }))}
      value={preferences.theme}
      onChange={(theme) => updatePreferences({ theme })}
    />
  );
}

function LanguageRow() {
  const { t } = useTranslation("account");
  const { preferences, updatePreferences } = usePreferences();

  return (
    <ChoiceRow
      icon="globe"
      title={t("language")}
      options={[
        { value: "system", label: t("theme.system") },
        ...zLanguage.options.map((value) => ({
          value,
          label: LANGUAGE_NAMES[value],
        })),
      ]}
      value={preferences.language}
      onChange={(language) => updatePreferences({ language })}
    />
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
        <NavigatorPreferenceRow />
      </RowGroup>
      <RowGroup title={t("app.title")}>
        <LanguageRow />
        <ThemeRow />
        <ListRow
          icon="life-buoy"
          title={t("support.title")}
          subtitle={t("support.hint")}
          onPress={() => navigation.navigate("Support")}
        />
        <ListRow
          icon="info"
          tone="neutral"
          title={t("about.title")}
          onPress={() => navigation.navigate("About")}
        />
      </RowGroup>
      {isSignedIn && <PersonalDataSection />}
      {isSignedIn && <SignOutButton />}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  signOut: { marginTop: spacing.md },
});
