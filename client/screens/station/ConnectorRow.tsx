import { useTranslation } from "react-i18next";

import type { ChargePoint, Connector } from "@/api/generated";
import { ActionButton } from "@/components/ActionButton";
import { Badge } from "@/components/Badge";
import { ListRow } from "@/components/ListRow";
import { STATUS_APPEARANCE } from "@/components/station/statusAppearance";
import { useFormatter } from "@/hooks/useFormatter";
import { useScreenSize } from "@/hooks/useScreenSize";
import {
  getBatteryReading,
  getOldStatusTime,
  getPointLabel,
} from "@/lib/chargePoints";
import { joinDetails } from "@/lib/joinDetails";
import { preventWrapping } from "@/lib/preventWrapping";

const DONE_SOC_PCT = 80;

interface ConnectorRowProps {
  point: ChargePoint;
  connector: Connector;
  /** Epoch milliseconds. */
  now: number;
  isScanned: boolean;
  isOutdated: boolean;
  onCharge: () => void;
}

function useDescription(
  { point, connector, now, isScanned }: ConnectorRowProps,
  hasButton: boolean,
): string {
  const { t } = useTranslation(["station", "common"]);
  const { formatAge, formatDuration, formatPercent, formatUnitPrice } =
    useFormatter();
  const { ownPricePerKwh, ownPricePerMin, isStartable } = connector;
  const reading = getBatteryReading(point, now);
  const oldStatusTime = getOldStatusTime(point, now);
  const price = joinDetails([
    ownPricePerKwh !== null &&
      t("common:units.perKwh", { price: formatUnitPrice(ownPricePerKwh) }),
    ownPricePerMin !== null &&
      t("common:units.perMinute", { price: formatUnitPrice(ownPricePerMin) }),
  ]);

  return [
    joinDetails([
      isScanned && t("points.scanned"),
      // The button takes the place of the status badge.
      hasButton && point.status !== "available" && t(`status.${point.status}`),
    ]),
    price ?? t("points.priceUnknown"),
    !isStartable && t("points.payAtStation"),
    reading &&
      t("points.battery", {
        percent: formatPercent(reading.socPct),
        age: formatAge(reading.readAt, now),
      }),
    reading?.doneAt &&
      t("points.doneIn", {
        percent: formatPercent(DONE_SOC_PCT),
        duration: formatDuration(
          Math.ceil((Date.parse(reading.doneAt) - now) / 60_000),
        ),
      }),
    oldStatusTime &&
      t(point.status === "unknown" ? "points.lastSeen" : "points.statusAge", {
        age: formatAge(oldStatusTime, now),
      }),
  ]
    .filter(Boolean)
    .join("\n");
}

export function ConnectorRow(props: ConnectorRowProps) {
  const { point, connector, now, isScanned, isOutdated, onCharge } = props;
  const { t } = useTranslation("station");
  const { formatPower } = useFormatter();
  const { isNarrow } = useScreenSize();
  const { status } = point;
  const { icon, tone } = STATUS_APPEARANCE[status];
  const power =
    connector.powerKw === null
      ? ""
      : ` ${preventWrapping(formatPower(connector.powerKw))}`;
  const plug = `${t(`connectorTypes.${connector.type ?? "unknown"}`)}${power}`;
  const pointLabel = getPointLabel(point);
  const title = pointLabel ? `${pointLabel} · ${plug}` : plug;
  // A point turns occupied as soon as the driver plugs in, so an occupied one can be started too.
  const isStartable = connector.isStartable && status !== "out_of_service";
  const hasButton = isStartable && (status !== "occupied" || isScanned);
  const description = useDescription(props, hasButton);
  const badge = !hasButton && (
    <Badge label={t(`status.${status}`)} tone={isOutdated ? "neutral" : tone} />
  );
  const statusIcon = getBatteryReading(point, now) ? "battery-charging" : icon;

  return (
    <ListRow
      icon={isNarrow ? undefined : statusIcon}
      tone={isOutdated ? "neutral" : tone}
      title={title}
      subtitle={description}
      badge={badge}
      trailing={
        hasButton && (
          <ActionButton
            label={t("points.charge")}
            accessibilityLabel={t("points.chargeAt", { name: title })}
            size="compact"
            disabled={isOutdated}
            onPress={onCharge}
          />
        )
      }
      onPress={isStartable && !hasButton && !isOutdated ? onCharge : undefined}
    />
  );
}
