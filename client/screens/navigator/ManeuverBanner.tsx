import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { DirectionsStep, Maneuver, StationAhead } from "@/api/generated";
import { AppText } from "@/components/AppText";
import { HeroCard } from "@/components/HeroCard";
import { Icon, type IconName } from "@/components/Icon";
import { radii, spacing } from "@/constants/theme";
import { useAppTheme } from "@/context/ThemeContext";
import { useFormatter } from "@/hooks/useFormatter";
import { useNow } from "@/hooks/useNow";
import { useActiveSession } from "@/hooks/useSessions";
import { describeStep } from "@/lib/guidance/instructions";
import { type GuidanceState, hasEnoughCharge } from "@/lib/guidance/state";

const SIGNAL_TIMEOUT_MS = 8_000;
/** The following manoeuvre is shown if it is at most this far after the next one. */
const MAX_PREVIEW_DISTANCE_KM = 2;
const MIN_SHOWN_DISTANCE_M = 15;
const MAX_FONT_SCALE = 1.3;

const MANEUVER_ICONS: Record<Maneuver, IconName> = {
  depart: "arrow-up",
  continue: "arrow-up",
  slight_left: "arrow-up-left",
  slight_right: "arrow-up-right",
  turn_left: "corner-up-left",
  turn_right: "corner-up-right",
  sharp_left: "arrow-down-left",
  sharp_right: "arrow-down-right",
  u_turn: "corner-left-down",
  keep_left: "arrow-up-left",
  keep_right: "arrow-up-right",
  ramp_left: "arrow-up-left",
  ramp_right: "arrow-up-right",
  merge: "git-merge",
  exit_left: "arrow-up-left",
  exit_right: "arrow-up-right",
  roundabout: "rotate-ccw",
  leave_roundabout: "arrow-up-right",
  ferry: "anchor",
  leave_ferry: "arrow-up",
  arrive: "flag",
};

const LEFT_HAND_TRAFFIC_ICONS: Partial<Record<Maneuver, IconName>> = {
  u_turn: "corner-right-down",
  roundabout: "rotate-cw",
  leave_roundabout: "arrow-up-left",
};

interface ManeuverBannerProps {
  state: GuidanceState;
  stationsAhead: StationAhead[] | undefined;
}

interface BannerContent {
  icon: IconName;
  title: string;
  message: string;
  isManeuver?: boolean;
  followingStep?: DirectionsStep;
}

function getStepIcon({
  maneuver,
  isLeftHandTraffic,
}: DirectionsStep): IconName {
  return (
    (isLeftHandTraffic && LEFT_HAND_TRAFFIC_ICONS[maneuver]) ||
    MANEUVER_ICONS[maneuver]
  );
}

function useBannerContent({
  state,
  stationsAhead,
}: ManeuverBannerProps): BannerContent {
  const { t } = useTranslation("navigator");
  const { formatDistance } = useFormatter();
  const session = useActiveSession();
  const now = useNow(2_000);
  const { journey, track, progress, fix, routeError } = state;
  const name = journey?.leg.target.name ?? "";
  const step = track?.steps[progress.stepIndex];

  if (hasEnoughCharge(state))
    return { icon: "battery-charging", title: t("stop.enough"), message: name };
  if (state.visit)
    return {
      icon: "zap",
      title: t(session ? "stop.charging" : "stop.title"),
      message: name,
    };
  if (progress.status === "arrived")
    return { icon: "flag", title: t("arrived"), message: name };
  if (!fix || now - fix.timestamp > SIGNAL_TIMEOUT_MS)
    return {
      icon: "radio",
      title: t("signal.title"),
      message:
        fix && step && progress.status === "onRoute"
          ? `${t("then")}: ${describeStep(t, step, name)}`
          : t("signal.message"),
    };
  if (!journey) {
    const nextFree = stationsAhead?.find(
      ({ station, detourKm }) =>
        station.status === "available" && station.isOpen && detourKm === null,
    );
    return nextFree
      ? {
          icon: "zap",
          title: formatDistance(nextFree.roadDistanceKm),
          message: t("freeDrive.nextFree", { name: nextFree.station.name }),
        }
      : {
          icon: "compass",
          title: t("freeDrive.title"),
          message: t("freeDrive.message"),
        };
  }

  if (!step || progress.status === "offRoute") {
    return routeError
      ? {
          icon: "alert-triangle",
          title: t("route.failed"),
          message: t("route.to", { name }),
        }
      : {
          icon: "refresh-cw",
          title: t("route.finding"),
          message: t("route.to", { name }),
        };
  }
  if (progress.status === "joining")
    return {
      icon: "navigation",
      title: t("route.join"),
      message: t("route.to", { name }),
    };
  const distanceM = step.offsetM - progress.offsetM;
  return {
    icon: getStepIcon(step),
    title:
      distanceM < MIN_SHOWN_DISTANCE_M
        ? t("now")
        : formatDistance(distanceM / 1000),
    message: describeStep(t, step, name),
    isManeuver: true,
    followingStep:
      step.distanceKm <= MAX_PREVIEW_DISTANCE_KM
        ? track?.steps[progress.stepIndex + 1]
        : undefined,
  };
}

function FollowingStep({
  step,
  targetName,
}: {
  step: DirectionsStep;
  targetName: string;
}) {
  const { t } = useTranslation("navigator");
  const { colors } = useAppTheme();
  const place =
    step.maneuver === "arrive"
      ? targetName
      : (step.destination ?? step.roadName ?? step.roadNumber);

  return (
    <View
      accessible
      role="group"
      aria-label={`${t("then")}: ${describeStep(t, step, targetName)}`}
      style={[
        styles.following,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <AppText variant="detailStrong">{t("then")}</AppText>
      <Icon name={getStepIcon(step)} size={16} />
      {place !== null && (
        <AppText variant="detailStrong" numberOfLines={1} style={styles.shrink}>
          {place}
        </AppText>
      )}
    </View>
  );
}

/** The next manoeuvre, or the reason why there is none. */
export function ManeuverBanner({ state, stationsAhead }: ManeuverBannerProps) {
  const { colors } = useAppTheme();
  const { icon, title, message, isManeuver, followingStep } = useBannerContent({
    state,
    stationsAhead,
  });

  return (
    <>
      <HeroCard style={styles.card}>
        <Icon name={icon} size={isManeuver ? 52 : 36} color={colors.onHero} />
        <View style={styles.fill}>
          <AppText
            role="heading"
            variant={isManeuver ? "title" : "heading"}
            color="onHero"
            tabular
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {title}
          </AppText>
          <AppText
            variant={isManeuver ? "subheading" : "body"}
            color="onHero"
            numberOfLines={3}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {message}
          </AppText>
        </View>
      </HeroCard>
      {followingStep && (
        <FollowingStep
          step={followingStep}
          targetName={state.journey?.leg.target.name ?? ""}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    paddingVertical: spacing.lg,
  },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  following: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.full,
  },
});
