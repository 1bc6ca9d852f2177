import { StyleSheet, View } from "react-native";

import type { User } from "@/api/generated";
import { AppText } from "@/components/AppText";
import { HeroCard } from "@/components/HeroCard";
import { Icon } from "@/components/Icon";
import { createTint, radii, spacing } from "@/constants/theme";
import { useAppTheme } from "@/context/ThemeContext";
import { useScreenSize } from "@/hooks/useScreenSize";
import { allowWrapping } from "@/lib/allowWrapping";

interface ProfileHeroProps {
  user: User;
  /** Shortens the texts and adds a chevron, for the card that opens Profile. */
  isSummary?: boolean;
}

export function ProfileHero({ user, isSummary = false }: ProfileHeroProps) {
  const { colors } = useAppTheme();
  const { hasLargeText } = useScreenSize();
  const [initial = ""] = user.displayName;

  return (
    <HeroCard style={styles.card}>
      {!hasLargeText && (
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
      )}
      <View style={styles.texts}>
        <AppText
          variant="subheading"
          color="onHero"
          numberOfLines={isSummary ? 2 : undefined}
        >
          {user.displayName}
        </AppText>
        <AppText
          variant="detail"
          color="onHeroMuted"
          numberOfLines={isSummary ? 1 : undefined}
          ellipsizeMode="middle"
        >
          {hasLargeText ? allowWrapping(user.email) : user.email}
        </AppText>
      </View>
      {isSummary && <Icon name="chevron-right" color={colors.onHeroMuted} />}
    </HeroCard>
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
