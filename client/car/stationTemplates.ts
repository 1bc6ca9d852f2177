import type {
  ConnectorType,
  Session,
  StationDetail,
  StationSummary,
} from "@/api/generated";
import { listConnectorChoices } from "@/car/connectorChoices";
import type { CarState } from "@/car/state";
import {
  describeAvailability,
  describeConnector,
  describePrice,
  getCarFormatter,
  t,
} from "@/car/texts";
import { getDisplayStatus } from "@/lib/availability";
import { findFastestConnector, getPointLabel } from "@/lib/chargePoints";
import { type Coordinates, getDistanceKm } from "@/lib/geography";
import { joinDetails } from "@/lib/joinDetails";
import { isRunning } from "@/lib/sessionCache";
import type { CarAction, CarListRow, CarTemplate } from "@/platform/car/types";

type Notice =
  "noLocation" | "offline" | "loadFailed" | "loading" | "noStations";

function describeDistance(
  position: CarState["position"],
  station: Coordinates,
): string | undefined {
  return typeof position === "object"
    ? getCarFormatter().formatDistance(getDistanceKm(position, station))
    : undefined;
}

function createSessionRow({ location, kwh, costEur }: Session): CarListRow {
  const { formatEnergy, formatMoney } = getCarFormatter();
  return {
    title: t("charging:active.title"),
    detail: joinDetails([
      location.stationName,
      formatEnergy(kwh),
      formatMoney(costEur),
    ]),
    icon: "available",
    command: { type: "openSession" },
  };
}

function getNotice({
  isOnline,
  position,
  stations,
  hasStationsRequestFailed,
}: CarState): Notice | undefined {
  if (position === "unavailable") return "noLocation";
  if (!isOnline) return "offline";
  if (hasStationsRequestFailed) return "loadFailed";
  if (!stations) return "loading";
  return stations.length === 0 ? "noStations" : undefined;
}

/** Without stations there is no status that could be outdated. */
function describeNotice(notice: Notice, hasStations: boolean): string {
  if (!hasStations && notice === "offline") return t("common:offline.message");
  if (!hasStations && notice === "loadFailed")
    return t("common:errors.unknown");
  return t(`notices.${notice}.detail`);
}

function createStationRow(
  station: StationSummary,
  state: CarState,
): CarListRow {
  const isOutdated = !state.isOnline || state.hasStationsRequestFailed;
  return {
    title: station.name,
    detail: joinDetails([
      describeAvailability(station),
      station.maxPowerKw !== null &&
        getCarFormatter().formatPower(station.maxPowerKw),
      describeDistance(state.position, station),
    ]),
    icon: isOutdated ? "unknown" : getDisplayStatus(station),
    command: { type: "openStation", stationId: station.id },
  };
}

export function createNearbyTemplate(state: CarState): CarTemplate {
  const { session, stations = [] } = state;
  const notice = getNotice(state);
  const rows: CarListRow[] = [];

  if (session && isRunning(session)) rows.push(createSessionRow(session));
  if (notice) {
    rows.push({
      title: t(`notices.${notice}.title`),
      detail: describeNotice(notice, stations.length > 0),
      icon: "notice",
    });
  }
  if (notice === "noLocation" || notice === "loadFailed") {
    rows.push({
      title: t("common:actions.retry"),
      icon: "retry",
      command: { type: "refresh" },
    });
  }
  rows.push(...stations.map((station) => createStationRow(station, state)));
  return { kind: "list", title: t("nearbyTitle"), rows };
}

function createNavigateAction({ lat, lon }: Coordinates): CarAction {
  return {
    label: t("station:navigate"),
    command: { type: "navigate", destination: { lat, lon } },
  };
}

export function createSummaryTemplate(station: StationSummary): CarTemplate {
  return {
    kind: "information",
    title: station.name,
    rows: [
      {
        title: t("notices.offline.title"),
        detail: t("notices.offline.detail"),
      },
      { title: t("rows.status"), detail: describeAvailability(station) },
    ],
    actions: [createNavigateAction(station)],
  };
}

export function createStationTemplate(
  station: StationDetail,
  position: CarState["position"],
): CarTemplate {
  const connector = findFastestConnector(station.chargePoints);
  const isStartable = station.chargePoints.some(({ connectors }) =>
    connectors.some(({ isStartable }) => isStartable),
  );
  const navigateAction = createNavigateAction(station);
  const startAction: CarAction = {
    label: t("charging:start.title"),
    command: { type: "choosePoint" },
    isPrimary: true,
  };
  const price =
    connector && connector.ownPricePerKwh !== null
      ? describePrice(
          connector.ownPricePerKwh,
          connector.ownPricePerMin,
          getCarFormatter().formatMoney,
        )
      : t("station:points.priceUnknown");

  return {
    kind: "information",
    title: station.name,
    rows: [
      { title: t("rows.status"), detail: describeAvailability(station) },
      {
        title: describeConnector(
          connector?.type ?? null,
          connector?.powerKw ?? null,
        ),
        detail: t("rows.fastestPlug"),
      },
      {
        title: price,
        detail: joinDetails([
          t("charging:start.priceTitle"),
          !isStartable && t("station:points.payAtStation"),
        ]),
      },
      {
        title: station.address ?? station.name,
        detail: describeDistance(position, station),
      },
    ],
    actions:
      listConnectorChoices(station).length > 0
        ? [navigateAction, startAction]
        : [navigateAction],
  };
}

export function createPointsTemplate(
  station: StationDetail,
  connectorTypes: ConnectorType[] | undefined,
): CarTemplate {
  const rows = listConnectorChoices(station, connectorTypes).map(
    ({ point, connector }): CarListRow => ({
      title: t("charging:active.point", {
        pointLabel:
          getPointLabel(point) ?? station.chargePoints.indexOf(point) + 1,
      }),
      detail: joinDetails([
        t(`station:status.${point.status}`),
        describeConnector(connector.type, connector.powerKw),
      ]),
      icon: point.status,
      command: { type: "openConfirmation", connectorId: connector.id },
    }),
  );
  return { kind: "list", title: t("pointsTitle"), rows };
}
