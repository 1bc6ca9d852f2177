import { useTranslation } from "react-i18next";

import type { StationDetail } from "@/api/generated";
import { type ValueTile, ValueTiles } from "@/components/ValueTiles";
import { useFormatter } from "@/hooks/useFormatter";
import { findFastestConnector, findHeadlinePrice } from "@/lib/chargePoints";

const MAX_TILE_COUNT = 3;

/** The price, then whichever are known of the charge time, the start success rate and the power. */
export function StationFigures({ station }: { station: StationDetail }) {
  const { t } = useTranslation("station");
  const {
    formatDuration,
    formatNumber,
    formatPercent,
    formatPower,
    formatUnitPrice,
  } = useFormatter();
  const { chargePoints, discount, expectedCharge, startSuccessPct } = station;
  const price = findHeadlinePrice(chargePoints);
  const maxPowerKw = findFastestConnector(chargePoints)?.powerKw;

  const tiles: ValueTile[] = [
    {
      value:
        price === undefined ? t("tiles.unknownPrice") : formatUnitPrice(price),
      label: t(discount ? "tiles.ownPrice" : "tiles.price"),
    },
  ];
  if (expectedCharge) {
    tiles.push({
      value: formatDuration(expectedCharge.minutes),
      label: t(
        expectedCharge.isForOwnVehicle
          ? "tiles.chargeTime"
          : "tiles.typicalChargeTime",
        {
          from: formatNumber(expectedCharge.fromSocPct),
          to: formatPercent(expectedCharge.toSocPct),
        },
      ),
    });
  }
  if (startSuccessPct !== null)
    tiles.push({
      value: formatPercent(startSuccessPct),
      label: t("tiles.startSuccess"),
    });
  if (maxPowerKw)
    tiles.push({ value: formatPower(maxPowerKw), label: t("tiles.maxPower") });

  return <ValueTiles tiles={tiles.slice(0, MAX_TILE_COUNT)} />;
}
