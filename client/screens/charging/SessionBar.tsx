import { useNavigation } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { PressableScale } from "@/components/PressableScale";
import { contentColumn, heroGradient, spacing } from "@/constants/theme";
import { useAreSessionsLive } from "@/context/SessionUpdatesContext";
import { useAppTheme } from "@/context/ThemeContext";
import { useFormatter } from "@/hooks/useFormatter";
import { useActiveSession } from "@/hooks/useSessions";
import {
  getSessionPhase,
  PHASE_APPEARANCES,
} from "@/screens/charging/sessionPhase";

/** The bar has two lines, and is on every tab. */
const MAX_FONT_SCALE = 1.4;

/** Shows the running session above the tabs. Renders nothing without one. */
export function SessionBar() {
  const { t } = useTranslation("charging");
  const { colors } = useAppTheme();
  const { formatEnergy, formatMoney, formatPercent } = useFormatter();
  const navigation = useNavigation();
  const session = useActiveSession();
  const isLive = useAreSessionsLive();

  if (!session) return null;

  const phase = getSessionPhase(session, isLive);
  const hasStarted = session.state !== "pending";
  const progress =
    session.carSocPct === null
      ? formatEnergy(session.kwh)
      : formatPercent(session.carSocPct);
  const status = hasStarted
    ? `${t(`phases.${phase}`)} · ${progress}`
    : t(`phases.${phase}`);

  return (
    <PressableScale
      aria-label={t("bar.label", { status })}
      onPress={() =>
        navigation.navigate("ActiveCharging", { sessionId: session.id })
      }
    >
      <LinearGradient
        colors={heroGradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
      >
        <View style={styles.content}>
          <Icon
            name={PHASE_APPEARANCES[phase].icon}
            color={isLive ? colors.onHeroAccent : colors.onHeroMuted}
          />
          <View style={styles.texts}>
            <AppText
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              variant="detailStrong"
              color="onHero"
              numberOfLines={1}
              tabular
            >
              {status}
            </AppText>
            <AppText
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              variant="caption"
              color="onHeroMuted"
              numberOfLines={1}
            >
              {session.location.stationName}
            </AppText>
          </View>
          {hasStarted && (
            <AppText
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              variant="bodyStrong"
              color="onHero"
              tabular
            >
              {formatMoney(session.costEur)}
            </AppText>
          )}
          <Icon name="chevron-up" color={colors.onHeroMuted} />
        </View>
        <View
          style={[
            styles.level,
            {
              width: `${session.carSocPct ?? 0}%`,
              backgroundColor: colors.onHeroAccent,
            },
          ]}
        />
      </LinearGradient>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  content: {
    ...contentColumn,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  level: { height: 2 },
});
