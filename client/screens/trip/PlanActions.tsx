import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { getErrorMessage } from "@/api/errors";
import { ActionButton } from "@/components/ActionButton";
import { IconButton } from "@/components/IconButton";
import { OpenInButton } from "@/components/map/OpenInButton";
import { sizes, spacing } from "@/constants/theme";
import { useAppTheme } from "@/context/ThemeContext";
import { useToast } from "@/context/ToastContext";
import { useStartGuidance } from "@/hooks/useGuidance";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useSavedRoutes, useSaveRoute } from "@/hooks/useSavedRoutes";
import { useShareRoute } from "@/hooks/useShareRoute";
import { useSignInGate } from "@/hooks/useSignInGate";
import type { PlannedTrip } from "@/hooks/useTripPlan";
import { createTripJourney } from "@/lib/guidance/journey";
import {
  decodeLeg,
  isSameRoute,
  listChosenStops,
  listVisits,
} from "@/lib/tripPlan";

import { useTripText } from "./useTripText";

/** Starts, saves, shares and hands off a plan. */
export function PlanActions({ request, plan }: PlannedTrip) {
  const { t } = useTranslation(["trip", "navigator"]);
  const { colors } = useAppTheme();
  const { getPlaceName, getRouteName } = useTripText();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const runSignedIn = useSignInGate();
  const shareRoute = useShareRoute();
  const startGuidance = useStartGuidance();
  const save = useSaveRoute();
  const routeRequest = { ...request, chosenStops: listChosenStops(plan.stops) };
  const isSaved =
    useSavedRoutes().data?.some((route) =>
      isSameRoute(route.request, routeRequest),
    ) ?? false;
  const destination = {
    ...request.destination,
    name: getPlaceName(request.destination),
  };
  const stops = listVisits(plan, request.waypoints).map((visit) =>
    visit.kind === "stop"
      ? visit.stop.station
      : { ...visit.place, name: getPlaceName(visit.place) },
  );

  function saveRoute() {
    save.mutate(
      { body: routeRequest },
      {
        onSuccess: () => showToast(t("plan.saved")),
        onError: (error) => showToast(getErrorMessage(error), "danger"),
      },
    );
  }

  function sharePlan() {
    void shareRoute({
      name: getRouteName(request),
      waypoints: [...stops, destination],
      track: plan.legs.flatMap(decodeLeg),
    });
  }

  return (
    <View
      style={{
        backgroundColor: colors.background,
        paddingBottom: Math.max(insets.bottom, spacing.md),
      }}
    >
      <View style={styles.row}>
        <IconButton
          icon="bookmark"
          label={t(isSaved ? "plan.saved" : "plan.save")}
          isActive={isSaved}
          disabled={isSaved || save.isPending || !isOnline}
          onPress={() => runSignedIn(saveRoute)}
        />
        <IconButton icon="share" label={t("plan.share")} onPress={sharePlan} />
        <OpenInButton
          itinerary={{ stops, destination }}
          icon={undefined}
          style={styles.fill}
        />
        <ActionButton
          label={t("navigator:start")}
          icon="navigation"
          onPress={() =>
            startGuidance(createTripJourney(request, plan, t("unnamedPlace")))
          }
          style={styles.fill}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    width: "100%",
    maxWidth: sizes.maxContentWidth,
    alignSelf: "center",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  fill: { flexGrow: 1 },
});
