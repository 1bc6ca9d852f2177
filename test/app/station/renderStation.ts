import { STATION_ID } from "../map/fixtures";
import { renderApp } from "../support/renderApp";

export function renderStation(options = {}) {
  return renderApp({
    route: "Station",
    params: { stationId: STATION_ID },
    ...options,
  });
}
