import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { RouteRequest, StopAlternative } from "@/api/generated";
import { Banner } from "@/components/Banner";
import { ErrorBanner } from "@/components/ErrorBanner";
import { IconButton } from "@/components/IconButton";
import { QueryContent } from "@/components/QueryContent";
import { Skeleton } from "@/components/Skeleton";
import { SkeletonRows } from "@/components/SkeletonRows";
import { OutdatedBanner } from "@/components/station/OutdatedBanner";
import { contentColumn, radii, sizes, spacing } from "@/constants/theme";
import { useFormatter } from "@/hooks/useFormatter";
import { useLiveStops } from "@/hooks/useLiveStops";
import { useNow } from "@/hooks/useNow";
import { useScreenSize } from "@/hooks/useScreenSize";
import { useSheetAppearance } from "@/hooks/useSheetAppearance";
import { useTripPlan } from "@/hooks/useTripPlan";
import { listChosenStops } from "@/lib/tripPlan";
import type { StackScreenProps } from "@/navigation/types";

import { BatteryChart } from "./BatteryChart";
import { PlanActions } from "./PlanActions";
import { PlanFailure } from "./PlanFailure";
import { PlanItinerary } from "./PlanItinerary";
import { PlanMap } from "./PlanMap";
import { PlanSummary } from "./PlanSummary";
import { PlanTools } from "./PlanTools";
import { StopSheet } from "./StopSheet";

const COLLAPSED_SHEET_HEIGHT = 88;
/** The share of the space between the controls and the actions that the half-open sheet covers. */
const HALF_OPEN_SHEET_PCT = 74;
/** After this time the plan's clock times are off, so the screen offers to plan again. */
const PLAN_LIFETIME_MS = 15 * 60_000;

function PlanSkeleton() {
  return (
    <>
      <Skeleton width="70%" height={26} />
      <Skeleton width="90%" height={14} />
      <Skeleton height={112} radius={radii.card} />
      <SkeletonRows />
    </>
  );
}

function PlanAgeBanner({
  plannedAt,
  onUpdate,
}: {
  plannedAt: string;
  onUpdate: () => void;
}) {
  const { t } = useTranslation("trip");
  const { formatAge } = useFormatter();
  const now = useNow(60_000);

  if (now - Date.parse(plannedAt) < PLAN_LIFETIME_MS) return null;

  return (
    <Banner
      icon="clock"
      tone="info"
      message={t("plan.age", { age: formatAge(plannedAt, now) })}
      actionLabel={t("plan.update")}
      onAction={onUpdate}
    />
  );
}

export default function TripPlanScreen({
  navigation,
  route,
}: StackScreenProps<"TripPlan">) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { isShort } = useScreenSize();
  const sheetAppearance = useSheetAppearance();
  const { request, isResumed = false } = route.params;
  const query = useTripPlan(request, isResumed);
  const { data: trip, error } = query;
  const { stops, isOutdated, refresh } = useLiveStops(trip?.plan.stops ?? []);
  const [openStopIndex, setOpenStopIndex] = useState<number>();
  const openStop =
    openStopIndex === undefined ? undefined : stops[openStopIndex];
  const controlsHeight =
    insets.top + spacing.sm + sizes.touchTarget + spacing.sm;
  const actionsHeight = sizes.button + spacing.lg + insets.bottom;
  const sheetHeight =
    ((height - controlsHeight - actionsHeight) * HALF_OPEN_SHEET_PCT) / 100;
  // The explanation of a failure and its action need the full height of a short screen.
  const sheetIndex = error && !trip && isShort ? 2 : 1;
  const planAgain = () => void query.refetch();

  function changeRequest(change: Partial<RouteRequest>) {
    navigation.setParams({
      request: { ...request, ...change },
      isResumed: false,
    });
  }

  function replaceOpenStop({ station, sectionIndex }: StopAlternative) {
    const chosenStops = listChosenStops(stops).map((stop, index) =>
      index === openStopIndex ? { stationId: station.id, sectionIndex } : stop,
    );
    setOpenStopIndex(undefined);
    changeRequest({ chosenStops });
  }

  function openStation(stationId: string) {
    setOpenStopIndex(undefined);
    navigation.navigate("Station", { stationId });
  }

  return (
    <View style={styles.fill}>
      <View style={StyleSheet.absoluteFill}>
        <PlanMap
          request={request}
          legs={trip?.plan.legs}
          stops={stops}
          isOutdated={isOutdated}
          padding={{
            top: insets.top + spacing.xl,
            right: sizes.touchTarget + spacing.xl,
            bottom: sheetHeight + actionsHeight + spacing.sm,
            left: sizes.touchTarget + spacing.xl,
          }}
          onStopPress={setOpenStopIndex}
        />
      </View>
      <IconButton
        icon="chevron-left"
        label={t("actions.back")}
        onPress={navigation.goBack}
        style={[styles.backButton, { top: insets.top + spacing.sm }]}
      />
      <View style={[styles.tools, { top: insets.top + spacing.sm }]}>
        {trip && <PlanTools {...trip} />}
      </View>
      <View pointerEvents="box-none" style={styles.fill}>
        <BottomSheet
          // The sheet writes a changed `index` during its render, so it is mounted again instead.
          key={sheetIndex}
          {...sheetAppearance}
          enableDynamicSizing={false}
          index={sheetIndex}
          animateOnMount={false}
          snapPoints={[
            COLLAPSED_SHEET_HEIGHT,
            `${HALF_OPEN_SHEET_PCT}%`,
            "100%",
          ]}
          topInset={controlsHeight}
        >
          <BottomSheetScrollView contentContainerStyle={styles.content}>
            {error && !trip ? (
              <PlanFailure
                error={error}
                request={request}
                onRequestChange={changeRequest}
                onRetry={planAgain}
                onEdit={navigation.goBack}
              />
            ) : (
              <QueryContent query={query} skeleton={<PlanSkeleton />}>
                {({ plan }) => (
                  <View
                    aria-busy={query.isFetching}
                    style={[
                      styles.plan,
                      query.isFetching && styles.replacedPlan,
                    ]}
                  >
                    <PlanSummary
                      request={request}
                      plan={plan}
                      onObjectiveChange={(objective) =>
                        changeRequest({ objective, chosenStops: undefined })
                      }
                    />
                    <ErrorBanner error={error} />
                    {isOutdated ? (
                      <OutdatedBanner onRetry={refresh} />
                    ) : (
                      <PlanAgeBanner
                        plannedAt={plan.departureAt}
                        onUpdate={planAgain}
                      />
                    )}
                    <BatteryChart plan={plan} />
                    <PlanItinerary
                      request={request}
                      plan={{ ...plan, stops }}
                      isOutdated={isOutdated}
                      onStopPress={setOpenStopIndex}
                    />
                  </View>
                )}
              </QueryContent>
            )}
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
      {trip && <PlanActions {...trip} />}
      {openStop && (
        <StopSheet
          stop={openStop}
          isOutdated={isOutdated}
          onStationPress={openStation}
          onAlternativePress={replaceOpenStop}
          onClose={() => setOpenStopIndex(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backButton: { position: "absolute", left: spacing.lg },
  tools: { position: "absolute", right: spacing.lg, gap: spacing.sm },
  content: {
    ...contentColumn,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  plan: { gap: spacing.md },
  replacedPlan: { opacity: 0.5 },
});
