import type { StationCluster, StationPin } from "@/api/generated";
import type { Formatter } from "@/lib/formatter";
import { i18n } from "@/lib/i18n";
import type { MapMarker } from "@/platform/map/types";

/** Live updates rebuild the marker list many times a second, so a pin is translated once per locale. */
const cacheEntriesByPin = new WeakMap<
  StationPin,
  { marker: MapMarker; formatter: Formatter }
>();

export function createStationMarker(
  pin: StationPin,
  formatter: Formatter,
): MapMarker {
  const cacheEntry = cacheEntriesByPin.get(pin);
  if (cacheEntry?.formatter === formatter) return cacheEntry.marker;

  const { id, lat, lon, name, status, maxPowerKw } = pin;
  const labelValues = { name, status: i18n.t(`station:status.${status}`) };
  const marker: MapMarker = {
    id,
    lat,
    lon,
    kind: "station",
    status,
    text: maxPowerKw === null ? undefined : formatter.formatNumber(maxPowerKw),
    accessibilityLabel:
      maxPowerKw === null
        ? i18n.t("map:markers.station", labelValues)
        : i18n.t("map:markers.stationWithPower", {
            ...labelValues,
            power: formatter.formatPower(maxPowerKw),
          }),
  };
  cacheEntriesByPin.set(pin, { marker, formatter });
  return marker;
}

export function createClusterMarker(
  cluster: StationCluster,
  formatter: Formatter,
): MapMarker {
  const { id, lat, lon, stationCount } = cluster;
  const thousands = formatter.formatNumber(
    stationCount / 1000,
    stationCount < 10_000 ? 1 : 0,
  );
  return {
    id,
    lat,
    lon,
    kind: "cluster",
    text:
      stationCount < 1000
        ? String(stationCount)
        : i18n.t("map:markers.thousands", { value: thousands }),
    accessibilityLabel: i18n.t("map:markers.cluster", { count: stationCount }),
  };
}
