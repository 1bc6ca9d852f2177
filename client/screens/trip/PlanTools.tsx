import { useTranslation } from "react-i18next";

import { getErrorMessage } from "@/api/errors";
import { IconButton } from "@/components/IconButton";
import { useToast } from "@/context/ToastContext";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useSavedRoutes, useSaveRoute } from "@/hooks/useSavedRoutes";
import { useShareRoute } from "@/hooks/useShareRoute";
import { useSignInGate } from "@/hooks/useSignInGate";
import type { PlannedTrip } from "@/hooks/useTripPlan";
import { decodeLeg, isSameRoute, listChosenStops } from "@/lib/tripPlan";

import { useTripText } from "./useTripText";

/** The buttons that save and share a plan. */
export function PlanTools({ request, plan }: PlannedTrip) {
  const { t } = useTranslation("trip");
  const { createItinerary, getRouteName } = useTripText();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const runSignedIn = useSignInGate();
  const shareRoute = useShareRoute();
  const save = useSaveRoute();
  const routeRequest = { ...request, chosenStops: listChosenStops(plan.stops) };
  const isSaved =
    useSavedRoutes().data?.some((route) =>
      isSameRoute(route.request, routeRequest),
    ) ?? false;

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
    const { stops, destination } = createItinerary({ request, plan });
    void shareRoute({
      name: getRouteName(request),
      waypoints: [...stops, destination],
      track: plan.legs.flatMap(decodeLeg),
    });
  }

  return (
    <>
      <IconButton
        icon="bookmark"
        label={t(isSaved ? "plan.saved" : "plan.save")}
        isActive={isSaved}
        disabled={isSaved || save.isPending || !isOnline}
        onPress={() => runSignedIn(saveRoute)}
      />
      <IconButton icon="share" label={t("plan.share")} onPress={sharePlan} />
    </>
  );
}
