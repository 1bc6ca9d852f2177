import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { ErrorBanner } from "@/components/ErrorBanner";
import { HeroCard } from "@/components/HeroCard";
import { Icon } from "@/components/Icon";
import { PressableScale } from "@/components/PressableScale";
import { Skeleton } from "@/components/Skeleton";
import { createTint, radii, spacing } from "@/constants/theme";
import { useAppTheme } from "@/context/ThemeContext";
import { useAccount } from "@/hooks/useAccount";

export function ProfileCard() {
  const { t } = useTranslation("account");
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const { data: user, error, isPaused, refetch } = useAccount();

  if (!user && error) {
    return <ErrorBanner error={error} onRetry={refetch} />;
  }
  if (!user)
    return isPaused ? null : <Skeleton height={96} radius={radii.sheet} />;

  const [initial = ""] = user.displayName;

  return (
    <PressableScale
      aria-label={`${user.displayName}, ${t("profile.edit")}`}
      onPress={() => navigation.navigate("Profile")}
    >
      <HeroCard style={styles.card}>
        <View
          style={[
            styles.avatar,
            { backgroundColor: createTint(colors.onHeroAccent) },
          ]}
        >
          <AppText variant="heading" color="onHeroAccent">
            {initial.toLocaleUpperCase()}
          </AppText>
        </View>
        <View style={styles.texts}>
          <AppText variant="subheading" color="onHero" numberOfLines={2}>
            {user.displayName}
          </AppText>
          <AppText variant="detail" color="onHeroMuted" numberOfLines={1}>
            {user.email}
          </AppText>
        </View>
        <Icon name="chevron-right" color={colors.onHeroMuted} />
      </HeroCard>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  avatar: {
    width: 56,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
  },
  texts: { flex: 1 },
});
