import { getLocales } from "expo-localization";

import type { ConnectorType } from "@/api/generated";
import { preferencesSchema } from "@/context/PreferencesContext";
import { getFormatter } from "@/hooks/useFormatter";
import { selectLanguage } from "@/hooks/useLanguage";
import {
  getAvailabilityTextKey,
  type StationAvailability,
} from "@/lib/availability";
import type { Formatter } from "@/lib/formatter";
import { i18n } from "@/lib/i18n";
import { joinDetails } from "@/lib/joinDetails";
import { PREFERENCES_KEY, readStoredValue } from "@/lib/storage";

/** Translates in the app's current language. */
export const t = i18n.getFixedT(null, ["car", "charging", "common", "station"]);

export function getCarFormatter(): Formatter {
  return getFormatter(i18n.language, getLocales()[0].regionCode);
}

/** Applies the driver's language, which the phone's screens do only once they are mounted. */
export async function loadLanguage(): Promise<void> {
  const preferences = await readStoredValue(PREFERENCES_KEY, preferencesSchema);
  await i18n.changeLanguage(
    selectLanguage(preferences?.language ?? "system", getLocales()),
  );
}

export function describeAvailability(station: StationAvailability): string {
  const { availableCount, pointCount } = station;
  return t(`station:${getAvailabilityTextKey(station, "long")}`, {
    availableCount,
    pointCount,
  });
}

export function describeConnector(
  connectorType: ConnectorType | null,
  powerKw: number | null,
): string {
  return joinDetails([
    t(`station:connectorTypes.${connectorType ?? "unknown"}`),
    powerKw !== null && getCarFormatter().formatPower(powerKw),
  ]);
}

export function describePrice(
  pricePerKwh: number,
  pricePerMin: number | null,
  formatPricePerKwh: (priceEur: number) => string,
): string {
  const { formatUnitPrice } = getCarFormatter();
  const energy = t("common:units.perKwh", {
    price: formatPricePerKwh(pricePerKwh),
  });
  return pricePerMin
    ? `${energy} + ${t("common:units.perMinute", { price: formatUnitPrice(pricePerMin) })}`
    : energy;
}
