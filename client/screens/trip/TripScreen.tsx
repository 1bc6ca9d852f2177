import { useIsFocused } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ActionButton } from "@/components/ActionButton";
import { ListRow } from "@/components/ListRow";
import { OfflineBanner } from "@/components/OfflineBanner";
import { RowGroup } from "@/components/RowGroup";
import { ScreenLayout } from "@/components/ScreenLayout";
import { SkeletonRows } from "@/components/SkeletonRows";
import { useAuth } from "@/context/AuthContext";
import { useDevicePosition } from "@/hooks/useDevicePosition";
import { useFormatter } from "@/hooks/useFormatter";
import { useOfflineReason } from "@/hooks/useOfflineReason";
import { useScreenSize } from "@/hooks/useScreenSize";
import { useTripDraft } from "@/hooks/useTripDraft";
import { type PlannedTrip, useLastTrip } from "@/hooks/useTripPlan";
import type { TabScreenProps } from "@/navigation/types";
import { joinDetails } from "@/lib/joinDetails";
import { NavigatorRow } from "@/screens/navigator/NavigatorRow";

import { CarRow } from "./CarRow";
import { OptionsRow } from "./OptionsRow";
import { PercentSlider } from "./PercentSlider";
import { PlaceRows } from "./PlaceRows";
import { SavedRoutes } from "./SavedRoutes";
import { useTripCar } from "./useTripCar";
import { useTripText } from "./useTripText";

const MAX_MIN_ARRIVAL_SOC_PCT = 50;

function LastTripRow({
  trip,
  onPress,
}: {
  trip: PlannedTrip;
  onPress: () => void;
}) {
  const { t } = useTranslation("trip");
  const { formatDistance } = useFormatter();
  const { getRouteName } = useTripText();
  const { request, plan } = trip;

  return (
    <RowGroup>
      <ListRow
        icon="navigation"
        title={getRouteName(request)}
        subtitle={joinDetails([
          t("last.title"),
          formatDistance(plan.distanceKm),
          t("stopCount", { count: plan.stops.length }),
        ])}
        onPress={onPress}
      />
    </RowGroup>
  );
}

export default function TripScreen({ navigation }: TabScreenProps<"Trip">) {
  const { t } = useTranslation("trip");
  const { isSignedIn } = useAuth();
  const { isShort } = useScreenSize();
  const offlineReason = useOfflineReason();
  const { position } = useDevicePosition(useIsFocused());
  const { draft, updateDraft, isLoaded } = useTripDraft();
  const [lastTrip] = useLastTrip();
  const car = useTripCar(draft.car);
  const { destination, waypoints, startSocPct, minArrivalSocPct, options } =
    draft;
  const origin =
    draft.origin ?? (position && { lat: position.lat, lon: position.lon });

  function getMissingEntry(): string | undefined {
    if (!destination) return t("form.needsDestination");
    if (!origin) return t("form.needsOrigin");
    return car ? undefined : t("form.needsCar");
  }

  function planTrip() {
    if (!origin || !destination || !car) return;
    navigation.navigate("TripPlan", {
      request: {
        origin,
        destination,
        waypoints,
        startSocPct,
        minArrivalSocPct,
        ...options,
        ...car.requestFields,
      },
    });
  }

  const shortcuts = (
    <>
      {lastTrip && (
        <LastTripRow
          trip={lastTrip}
          onPress={() =>
            navigation.navigate("TripPlan", {
              request: lastTrip.request,
              isResumed: true,
            })
          }
        />
      )}
      <NavigatorRow />
    </>
  );

  if (!isLoaded) {
    return (
      <ScreenLayout title={t("title")}>
        <SkeletonRows rowCount={2} />
        <SkeletonRows rowCount={4} />
      </ScreenLayout>
    );
  }

  return (
    <ScreenLayout
      title={t("title")}
      footer={
        <ActionButton
          label={t("form.plan")}
          icon="navigation"
          disabledReason={offlineReason ?? getMissingEntry()}
          onPress={planTrip}
        />
      }
    >
      <OfflineBanner message={lastTrip ? t("form.offline") : undefined} />
      {!isShort && shortcuts}
      <PlaceRows draft={draft} position={position} onChange={updateDraft} />
      <RowGroup>
        <CarRow car={car} onChange={(choice) => updateDraft({ car: choice })} />
        <PercentSlider
          label={t("form.startSoc")}
          value={startSocPct}
          minimum={1}
          maximum={100}
          onChange={(value) => updateDraft({ startSocPct: value })}
        />
        <PercentSlider
          label={t("form.minArrivalSoc")}
          value={minArrivalSocPct}
          minimum={0}
          maximum={MAX_MIN_ARRIVAL_SOC_PCT}
          onChange={(value) => updateDraft({ minArrivalSocPct: value })}
        />
        <OptionsRow
          options={options}
          onChange={(value) => updateDraft({ options: value })}
        />
      </RowGroup>
      {isShort && shortcuts}
      {isSignedIn && <SavedRoutes />}
    </ScreenLayout>
  );
}
