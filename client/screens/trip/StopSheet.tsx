import { useTranslation } from "react-i18next";

import type { StopAlternative, TripStop } from "@/api/generated";
import { ListRow } from "@/components/ListRow";
import { ModalSheet } from "@/components/ModalSheet";
import { RowGroup } from "@/components/RowGroup";
import { AvailabilityBadge } from "@/components/station/AvailabilityBadge";
import { ValueTiles } from "@/components/ValueTiles";
import { useFormatter } from "@/hooks/useFormatter";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useScreenSize } from "@/hooks/useScreenSize";
import { joinDetails } from "@/lib/joinDetails";

import { useTripText } from "./useTripText";

/** A shorter detour is not worth a mention. */
const MIN_SHOWN_DETOUR_KM = 0.2;

function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

interface StopSheetProps {
  stop: TripStop;
  isOutdated: boolean;
  onStationPress: (stationId: string) => void;
  onAlternativePress: (alternative: StopAlternative) => void;
  onClose: () => void;
}

/** The details of one stop, its backup, and the stations that can replace it. */
export function StopSheet({
  stop,
  isOutdated,
  onStationPress,
  onAlternativePress,
  onClose,
}: StopSheetProps) {
  const { t } = useTranslation(["trip", "station"]);
  const {
    formatDistance,
    formatDuration,
    formatMoney,
    formatPercent,
    formatPower,
    formatTime,
  } = useFormatter();
  const { describeCharge, describeNearby } = useTripText();
  const isOnline = useIsOnline();
  const { isNarrow } = useScreenSize();
  const { station, backup, connectorType } = stop;

  function formatChange(
    change: number,
    format: (value: number) => string,
  ): string {
    return t(change < 0 ? "stop.less" : "stop.more", {
      value: format(Math.abs(change)),
    });
  }

  function describeAlternative({
    extraMin,
    extraCostEur,
    powerKw,
    isPlugConfirmed,
  }: StopAlternative): string {
    return joinDetails([
      formatPower(powerKw),
      Math.round(extraMin) === 0
        ? t("stop.sameTime")
        : formatChange(extraMin, formatDuration),
      extraCostEur ? formatChange(extraCostEur, formatMoney) : undefined,
      !isPlugConfirmed && t("stop.plugNotConfirmed"),
    ]);
  }

  return (
    <ModalSheet visible title={station.name} onClose={onClose}>
      <ValueTiles
        tiles={[
          { value: describeCharge(stop), label: t("stop.battery") },
          {
            value: formatDuration(stop.chargeMin),
            label: t("stop.chargeTime"),
          },
          {
            value:
              stop.costEur === null
                ? t("stop.unknownCost")
                : formatMoney(stop.costEur),
            label: t(
              stop.isCostEstimated && stop.costEur !== null
                ? "stop.estimatedCost"
                : "stop.cost",
            ),
          },
        ]}
      />
      <RowGroup>
        <ListRow
          icon="zap"
          tone={stop.isPlugConfirmed ? "accent" : "warning"}
          title={joinDetails([
            connectorType
              ? t(`station:connectorTypes.${connectorType}`)
              : t("stop.plugNotConfirmed"),
            formatPower(stop.powerKw),
          ])}
          subtitle={joinDetails([
            station.operator,
            t(stop.isStartable ? "stop.startInApp" : "stop.payAtStation"),
          ])}
          badge={
            <AvailabilityBadge station={station} isOutdated={isOutdated} />
          }
        />
        <ListRow
          icon="clock"
          tone="info"
          title={t("stop.arrival", { time: formatTime(stop.arrivalAt) })}
          subtitle={joinDetails([
            t("stop.position", {
              distance: formatDistance(stop.distanceFromStartKm),
            }),
            stop.detourKm >= MIN_SHOWN_DETOUR_KM &&
              t("stop.detour", { distance: formatDistance(stop.detourKm) }),
          ])}
        />
        {stop.nearby.length > 0 && (
          <ListRow
            icon="coffee"
            tone="warning"
            title={t("stop.nearby")}
            subtitle={capitalize(describeNearby(stop.nearby))}
          />
        )}
        <ListRow
          icon="info"
          tone="neutral"
          title={t("stop.details")}
          onPress={() => onStationPress(station.id)}
        />
      </RowGroup>
      <RowGroup title={t("stop.backup")}>
        {backup ? (
          <ListRow
            icon="shield"
            tone="info"
            title={backup.station.name}
            subtitle={joinDetails([
              t("stop.backupDetail", {
                distance: formatDistance(backup.distanceKm),
                percent: formatPercent(backup.arrivalSocPct),
              }),
              !backup.isPlugConfirmed && t("stop.plugNotConfirmed"),
            ])}
            onPress={() => onStationPress(backup.station.id)}
          />
        ) : (
          <ListRow
            icon="shield-off"
            tone="warning"
            title={t("stop.noBackupTitle")}
            subtitle={t("stop.noBackupMessage")}
          />
        )}
      </RowGroup>
      <RowGroup title={t("stop.alternatives")}>
        {stop.alternatives.length === 0 && (
          <ListRow
            icon="shuffle"
            tone="neutral"
            title={t("stop.noAlternativesTitle")}
            subtitle={t("stop.noAlternativesMessage")}
          />
        )}
        {stop.alternatives.map((alternative) => (
          <ListRow
            key={`${alternative.sectionIndex}-${alternative.station.id}`}
            icon={isNarrow ? undefined : "shuffle"}
            title={alternative.station.name}
            subtitle={describeAlternative(alternative)}
            badge={
              <AvailabilityBadge
                station={alternative.station}
                isOutdated={isOutdated}
              />
            }
            disabled={!isOnline}
            onPress={() => onAlternativePress(alternative)}
          />
        ))}
      </RowGroup>
    </ModalSheet>
  );
}
