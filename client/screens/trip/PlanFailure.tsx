import { isAxiosError } from "axios";
import { useTranslation } from "react-i18next";

import { getErrorCode } from "@/api/errors";
import type { ChargingGap, PlanErrorBody, RouteRequest } from "@/api/generated";
import { ErrorState } from "@/components/ErrorState";
import { StateMessage } from "@/components/StateMessage";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useFormatter } from "@/hooks/useFormatter";
import { getRefusedFields } from "@/lib/formErrors";

import { useTripText } from "./useTripText";

/** Failures that repeat until the driver changes the trip. */
const INPUT_ERROR_CODES = [
  "no_route",
  "no_road_nearby",
  "vehicle_not_found",
  "vehicle_model_not_found",
];

interface PlanFailureProps {
  error: Error;
  request: RouteRequest;
  onRequestChange: (change: Partial<RouteRequest>) => void;
  onRetry: () => void;
  onEdit: () => void;
}

/** Explains why there is no plan, and offers the step that can give one. */
export function PlanFailure({
  error,
  request,
  onRequestChange,
  onRetry,
  onEdit,
}: PlanFailureProps) {
  const { t } = useTranslation("trip");
  const { formatDistance, formatPercent } = useFormatter();
  const { getOriginName, getPlaceName } = useTripText();
  const errorMessage = useErrorMessage(error);
  const code = getErrorCode(error) ?? "";
  const gap = isAxiosError<PlanErrorBody>(error)
    ? error.response?.data.gap
    : undefined;
  const editAction = {
    actionLabel: t("failure.edit"),
    actionIcon: "edit-2",
    onAction: onEdit,
  } as const;

  function describeGap({
    fromStation,
    toStation,
    distanceFromStartKm,
    lengthKm,
    rangeKm,
  }: ChargingGap): string {
    return t("failure.gap", {
      from: fromStation
        ? t("failure.gapStation", {
            name: fromStation.name,
            distance: formatDistance(distanceFromStartKm),
          })
        : t("failure.gapStart"),
      to: toStation?.name ?? getPlaceName(request.destination),
      length: formatDistance(lengthKm),
      range: formatDistance(rangeKm),
    });
  }

  function describeInputError(): string {
    const namesByField = new Map([
      ["origin", getOriginName(request.origin)],
      ["destination", getPlaceName(request.destination)],
      ...(request.waypoints ?? []).map(
        (place, index) => [`waypoints[${index}]`, getPlaceName(place)] as const,
      ),
    ]);
    const name = namesByField.get(getRefusedFields(error)[0] ?? "");
    return name ? t("failure.noRoadNear", { name }) : errorMessage;
  }

  if (gap?.rangeKm === 0) {
    const levels = t("failure.belowMinimum", {
      start: formatPercent(request.startSocPct),
    });
    const bridge =
      gap.requiredStartSocPct &&
      t("failure.gapBridged", {
        percent: formatPercent(gap.requiredStartSocPct),
      });
    return (
      <StateMessage
        icon="battery"
        tone="warning"
        title={t("failure.belowMinimumTitle")}
        message={bridge ? `${levels} ${bridge}` : levels}
        {...editAction}
      />
    );
  }
  if (gap?.requiredStartSocPct) {
    const startSocPct = gap.requiredStartSocPct;
    const percent = formatPercent(startSocPct);
    return (
      <StateMessage
        icon="battery"
        tone="warning"
        title={t("failure.gapTitle")}
        message={`${describeGap(gap)} ${t("failure.gapBridged", { percent })}`}
        actionLabel={t("failure.planWithCharge", { percent })}
        actionIcon="battery-charging"
        onAction={() =>
          onRequestChange({ startSocPct, chosenStops: undefined })
        }
      />
    );
  }
  if (gap) {
    const message = `${describeGap(gap)} ${t("failure.gapNotBridged")}`;
    return (
      <StateMessage
        icon="battery"
        tone="warning"
        title={t("failure.gapTitle")}
        message={message}
        {...editAction}
      />
    );
  }
  if (code === "chosen_stops_unusable") {
    return (
      <StateMessage
        icon="zap-off"
        tone="warning"
        title={t("failure.stopsTitle")}
        message={errorMessage}
        actionLabel={t("failure.replan")}
        actionIcon="refresh-cw"
        onAction={() => onRequestChange({ chosenStops: undefined })}
      />
    );
  }
  if (INPUT_ERROR_CODES.includes(code)) {
    return (
      <StateMessage
        icon="map"
        tone="warning"
        title={t("failure.title")}
        message={describeInputError()}
        {...editAction}
      />
    );
  }
  return <ErrorState error={error} onRetry={onRetry} />;
}
