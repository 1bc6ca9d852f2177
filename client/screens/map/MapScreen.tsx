import { LinearGradient } from "expo-linear-gradient";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  type LayoutRectangle,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Place } from "@/api/generated";
import { Banner } from "@/components/Banner";
import { Chip } from "@/components/Chip";
import { IconButton } from "@/components/IconButton";
import { PlaceSearch } from "@/components/map/PlaceSearch";
import { OutdatedBanner } from "@/components/station/OutdatedBanner";
import { contentColumn, spacing } from "@/constants/theme";
import { usePlatform } from "@/context/RuntimeContext";
import { useAppTheme } from "@/context/ThemeContext";
import { useBarInsets } from "@/hooks/useBarInsets";
import { useDevicePosition } from "@/hooks/useDevicePosition";
import { useMapStations } from "@/hooks/useMapStations";
import { useOpenSettings } from "@/hooks/useOpenSettings";
import { usePermission } from "@/hooks/usePermission";
import { useRecentPlaces } from "@/hooks/useRecentPlaces";
import { useScreenSize } from "@/hooks/useScreenSize";
import { useStationPin } from "@/hooks/useStationDetail";
import {
  type FilterControl,
  useStationFilters,
} from "@/hooks/useStationFilters";
import { containsPoint, getCenter, getWidthKm } from "@/lib/geography";
import { reportError } from "@/lib/reportError";
import {
  countActiveFilters,
  EMPTY_FILTER_SELECTION,
} from "@/lib/stationFilters";
import type { TabScreenProps } from "@/navigation/types";
import { FilterChips } from "@/screens/map/FilterChips";
import { FilterSheet } from "@/screens/map/FilterSheet";
import { MapSearchBar } from "@/screens/map/MapSearchBar";
import { NearbySheet } from "@/screens/map/NearbySheet";
import { useMapCamera } from "@/screens/map/useMapCamera";
import { useMapMarkers } from "@/screens/map/useMapMarkers";
import {
  STATION_SHEET_TOP_GAP,
  StationSheet,
} from "@/screens/station/StationSheet";

const CONTROLS_HEIGHT = 110;

/** The nearby sheet's collapsed heights, which show one and two rows. */
const COLLAPSED_SHEET_HEIGHT = { short: 148, regular: 204 };
const LARGE_TEXT_SHEET_FACTOR = 1.7;

interface MapContentProps extends TabScreenProps<"Map"> {
  filterControl: FilterControl;
  lastPlace: Place | undefined;
}

function MapContent({
  navigation,
  route,
  filterControl,
  lastPlace,
}: MapContentProps) {
  const { t } = useTranslation("map");
  const { MapView } = usePlatform();
  const openSettings = useOpenSettings();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const { isShort, hasLargeText } = useScreenSize();
  const barInsets = useBarInsets();
  const [size, setSize] =
    useState<Pick<LayoutRectangle, "width" | "height">>(windowSize);
  const [overlay, setOverlay] = useState<"search" | "filters">();
  const [searchedPlace, setSearchedPlace] = useState<Place>();
  const { position, isUnavailable } = useDevicePosition();
  const { mapRef, viewport, ...camera } = useMapCamera(position, lastPlace);

  const isOriginDevice =
    !searchedPlace &&
    position !== undefined &&
    containsPoint(viewport, position);
  const origin = isOriginDevice ? position : getCenter(viewport);
  const stations = useMapStations({
    viewport,
    origin,
    filters: filterControl.filters,
  });
  const stationId = route.params?.stationId;
  const selectedStation = useStationPin(stationId, stations.pins);
  const markers = useMapMarkers({
    stations,
    selectedStation,
    position,
    searchedPlace,
    pointsPerKm: size.width / getWidthKm(viewport),
  });
  const hasStations =
    stations.pins.length > 0 || Boolean(stations.nearby?.stations.length);
  const activeFilterCount = countActiveFilters(filterControl.selection);

  const sheetHeight =
    COLLAPSED_SHEET_HEIGHT[isShort ? "short" : "regular"] *
    (hasLargeText ? LARGE_TEXT_SHEET_FACTOR : 1);
  const padding = {
    top: insets.top + CONTROLS_HEIGHT,
    right: 0,
    bottom: sheetHeight,
    left: 0,
  };
  const viewportHeight = size.height - padding.top - padding.bottom;

  const showSelectedStation = useEffectEvent(() => {
    if (!selectedStation) return;
    const pinY = insets.top + STATION_SHEET_TOP_GAP - spacing.md;
    camera.showStation(
      selectedStation,
      (pinY - padding.top) / viewportHeight,
      viewportHeight / size.width,
    );
  });
  // The map grows when the station sheet replaces the tab bar, and its padding follows the font size.
  useEffect(
    () => showSelectedStation(),
    [selectedStation?.id, size.width, viewportHeight],
  );

  function selectStation(nextStationId: string) {
    navigation.setParams({
      stationId: nextStationId,
      chargePointId: undefined,
    });
  }

  function closeStation() {
    navigation.setParams({ stationId: undefined });
    if (selectedStation)
      camera.showStation(selectedStation, 0.5, viewportHeight / size.width);
  }

  function handleMarkerPress(markerId: string) {
    const cluster = stations.clusters.find(({ id }) => id === markerId);
    if (cluster) camera.showCluster(cluster);
    else if (stations.pins.some(({ id }) => id === markerId))
      selectStation(markerId);
  }

  function handlePlaceSelect(place: Place) {
    camera.showPlace(place);
    setSearchedPlace(place.stationId ? undefined : place);
    if (place.stationId) selectStation(place.stationId);
  }

  function handleRecentre() {
    setSearchedPlace(undefined);
    if (position) camera.showNeighbourhood(position);
  }

  return (
    <View
      style={[
        styles.screen,
        stationId === undefined && { marginBottom: barInsets.bottom },
      ]}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.height > 0 && setSize(layout)
      }
    >
      <MapView
        ref={mapRef}
        initialBounds={camera.initialBounds}
        padding={padding}
        markers={markers}
        onViewportChange={camera.setViewport}
        onMarkerPress={handleMarkerPress}
        onPress={stationId ? closeStation : undefined}
        onPan={camera.markMoved}
      />
      <View
        pointerEvents="box-none"
        style={[styles.overlay, stationId !== undefined && styles.hidden]}
      >
        <LinearGradient
          pointerEvents="none"
          colors={[
            `${colors.background}F2`,
            `${colors.background}CC`,
            `${colors.background}00`,
          ]}
          locations={[0, 0.75, 1]}
          style={[styles.scrim, { height: padding.top + spacing.xl }]}
        />
        <View
          pointerEvents="box-none"
          style={[styles.controls, { paddingTop: insets.top + spacing.sm }]}
        >
          <MapSearchBar
            placeName={searchedPlace?.name}
            activeFilterCount={activeFilterCount}
            onSearchPress={() => setOverlay("search")}
            onClearPress={() => setSearchedPlace(undefined)}
            onFiltersPress={() => setOverlay("filters")}
          />
          {!stations.isUnreachable && (
            <FilterChips
              control={filterControl}
              onOpenSheet={() => setOverlay("filters")}
            />
          )}
          <View pointerEvents="box-none" style={styles.banners}>
            {stations.isUnreachable && (
              <OutdatedBanner
                hasStations={hasStations}
                onRetry={stations.refetch}
              />
            )}
            {isUnavailable && (
              <Banner
                icon="map-pin"
                tone="info"
                title={t("banners.locationOff")}
                actionLabel={t("banners.settings")}
                onAction={openSettings}
              />
            )}
          </View>
        </View>
        <View
          pointerEvents="box-none"
          style={[styles.buttons, { bottom: sheetHeight + spacing.md }]}
        >
          <Chip
            role="button"
            icon="maximize"
            label={t("scan.open")}
            onPress={() => navigation.navigate("ScanCode")}
          />
          {position && (
            <IconButton
              icon="crosshair"
              label={t("recentre")}
              onPress={handleRecentre}
            />
          )}
        </View>
        <NearbySheet
          stations={stations}
          origin={origin}
          isOriginDevice={isOriginDevice}
          collapsedHeight={sheetHeight}
          topInset={padding.top + spacing.sm}
          onClearFilters={
            activeFilterCount > 0
              ? () => filterControl.updateSelection(EMPTY_FILTER_SELECTION)
              : undefined
          }
          onStationPress={selectStation}
        />
      </View>
      {stationId !== undefined && (
        <StationSheet
          stationId={stationId}
          chargePointId={route.params?.chargePointId}
          onClose={closeStation}
        />
      )}
      <FilterSheet
        visible={overlay === "filters"}
        control={filterControl}
        onClose={() => setOverlay(undefined)}
      />
      <PlaceSearch
        visible={overlay === "search"}
        label={t("search.placeholder")}
        position={position}
        onSelect={handlePlaceSelect}
        onClose={() => setOverlay(undefined)}
      />
    </View>
  );
}

export default function MapScreen(props: TabScreenProps<"Map">) {
  const filterControl = useStationFilters();
  const recent = useRecentPlaces();
  const permission = usePermission("location");

  const requestPermission = useEffectEvent(() =>
    permission.request().catch(reportError),
  );
  useEffect(() => {
    if (permission.state === "undetermined") void requestPermission();
  }, [permission.state]);

  // The first viewport depends on both stored values.
  if (!filterControl.isLoaded || !recent.isLoaded) return null;

  return (
    <MapContent
      {...props}
      filterControl={filterControl}
      lastPlace={recent.places[0]}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  overlay: { position: "absolute", inset: 0 },
  scrim: { position: "absolute", top: 0, left: 0, right: 0 },
  hidden: { display: "none" },
  controls: {
    ...contentColumn,
    gap: spacing.xs,
  },
  banners: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  buttons: {
    position: "absolute",
    right: spacing.lg,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
  },
});
