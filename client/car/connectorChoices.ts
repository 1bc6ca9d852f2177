import type {
  ChargePoint,
  Connector,
  ConnectorType,
  StationDetail,
} from "@/api/generated";
import { rankPointIds } from "@/lib/chargePoints";

interface ConnectorChoice {
  point: ChargePoint;
  connector: Connector;
}

/**
 * Returns the connectors that the app can start, available ones first. An occupied point is
 * included, because the driver's own car may occupy it. If none has one of `connectorTypes`,
 * all are returned, because the driver may be in another car.
 */
export function listConnectorChoices(
  { chargePoints }: StationDetail,
  connectorTypes?: readonly ConnectorType[],
): ConnectorChoice[] {
  const choices = rankPointIds(chargePoints, undefined)
    .flatMap((pointId) => chargePoints.filter(({ id }) => id === pointId))
    .filter(({ status }) => status !== "out_of_service")
    .flatMap((point) =>
      point.connectors.map((connector) => ({ point, connector })),
    )
    .filter(({ connector }) => connector.isStartable);
  const matchingChoices = choices.filter(
    ({ connector: { type } }) =>
      type === null || connectorTypes?.includes(type),
  );
  return connectorTypes && matchingChoices.length > 0
    ? matchingChoices
    : choices;
}
