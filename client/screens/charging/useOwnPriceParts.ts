import { useTranslation } from "react-i18next";

import type { ChargeQuote } from "@/api/generated";
import { useFormatter } from "@/hooks/useFormatter";

/** Returns the discounted price per kWh, followed by the one per minute if there is a time fee. */
export function useOwnPriceParts(price: ChargeQuote["price"]): string[] {
  const { t } = useTranslation();
  const { formatUnitPrice } = useFormatter();
  const perKwh = t("units.perKwh", {
    price: formatUnitPrice(price.discountedPricePerKwh),
  });
  const perMinute = t("units.perMinute", {
    price: formatUnitPrice(price.discountedPricePerMin),
  });

  return price.pricePerMin > 0 ? [perKwh, perMinute] : [perKwh];
}
