import type { ChargePoint, Connector, ConnectorType } from "@/api/generated";

const MAX_READING_AGE_MS = 10 * 60_000;
const OLD_STATUS_AGE_MS = 24 * 60 * 60_000;
const SHORT_EVSE_ID_LENGTH = 6;
const RANK_BY_STATUS = {
  available: 0,
  unknown: 1,
  occupied: 2,
  out_of_service: 3,
};

export interface BatteryReading {
  socPct: number;
  readAt: string;
  /** When the car should reach 80%, if that is known and still ahead. */
  doneAt: string | undefined;
}

/** Returns the battery level of the car on an occupied point, while it is under 10 minutes old. */
export function getBatteryReading(
  point: ChargePoint,
  now: number,
): BatteryReading | undefined {
  const { status, currentSocPct, socReadAt, expectedDoneAt } = point;
  if (status !== "occupied" || currentSocPct === null || socReadAt === null)
    return undefined;
  if (now - Date.parse(socReadAt) >= MAX_READING_AGE_MS) return undefined;
  const doneAt =
    expectedDoneAt !== null && Date.parse(expectedDoneAt) > now
      ? expectedDoneAt
      : undefined;
  return { socPct: currentSocPct, readAt: socReadAt, doneAt };
}

/** Returns the time of the point's status if the driver should see it: unknown, or a day old. */
export function getOldStatusTime(
  { status, statusUpdatedAt }: ChargePoint,
  now: number,
): string | undefined {
  if (statusUpdatedAt === null) return undefined;
  const isOld =
    status === "unknown" ||
    now - Date.parse(statusUpdatedAt) >= OLD_STATUS_AGE_MS;
  return isOld ? statusUpdatedAt : undefined;
}

function findFastest(connectors: Connector[]): Connector | undefined {
  return connectors.sort(
    (left, right) => (right.powerKw ?? 0) - (left.powerKw ?? 0),
  )[0];
}

export function findFastestConnector(
  points: readonly ChargePoint[],
): Connector | undefined {
  return findFastest(points.flatMap((point) => point.connectors));
}

/** Returns the driver's own price per kWh at the most powerful connector that has a price. */
export function findHeadlinePrice(
  points: readonly ChargePoint[],
): number | undefined {
  const connectors = points.flatMap((point) => point.connectors);
  return (
    findFastest(
      connectors.filter(({ ownPricePerKwh }) => ownPricePerKwh !== null),
    )?.ownPricePerKwh ?? undefined
  );
}

/** Returns the ids of `points`, with `firstPointId` first and then the most usable status. */
export function rankPointIds(
  points: readonly ChargePoint[],
  firstPointId: string | undefined,
): string[] {
  const getRank = ({ id, status }: ChargePoint): number =>
    id === firstPointId ? -1 : RANK_BY_STATUS[status];
  return [...points]
    .sort((left, right) => getRank(left) - getRank(right))
    .map((point) => point.id);
}

/** Returns what is printed on the point: its label, or else the end of its EVSE id. */
export function getPointLabel({
  label,
  evseId,
}: ChargePoint): string | undefined {
  if (label !== null || evseId === null) return label ?? undefined;
  // The first two segments are the country and the operator, which all the station's points share.
  const localId = evseId.split("*").slice(2).join("*") || evseId;
  return localId.length > SHORT_EVSE_ID_LENGTH
    ? `…${localId.slice(-SHORT_EVSE_ID_LENGTH)}`
    : localId;
}

/** Whether a point with one of `connectorTypes` (any, if empty) is occupied and none is free. */
export function isWaitingRequired(
  points: readonly ChargePoint[],
  connectorTypes: readonly ConnectorType[],
): boolean {
  const isMatch = ({ type }: Connector): boolean =>
    connectorTypes.length === 0 ||
    (type !== null && connectorTypes.includes(type));
  const statuses = points
    .filter(({ connectors }) => connectors.some(isMatch))
    .map(({ status }) => status);
  return statuses.includes("occupied") && !statuses.includes("available");
}
