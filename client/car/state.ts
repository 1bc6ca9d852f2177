import type {
  ChargeQuote,
  ConnectorType,
  PaymentMethod,
  Session,
  StationDetail,
  StationSummary,
  Vehicle,
} from "@/api/generated";
import type { Coordinates } from "@/lib/geography";

export type CarMessage =
  "signedOut" | "noCard" | "refused" | "offline" | "noNavigator";

export interface ConfirmationView {
  kind: "confirmation";
  quote: ChargeQuote;
  card: PaymentMethod;
  vehicle: Vehicle | undefined;
  phase: "ready" | "priceChanged" | "starting";
}

export type CarView =
  | { kind: "station" }
  /** A station whose details cannot be loaded. */
  | { kind: "stationSummary"; station: StationSummary }
  /** `connectorTypes` are the default vehicle's. Without one, any plug matches. */
  | { kind: "points"; connectorTypes: ConnectorType[] | undefined }
  | ConfirmationView
  | { kind: "session" }
  | { kind: "stopConfirmation" }
  | { kind: "message"; message: CarMessage }
  | { kind: "error"; error: unknown };

export interface CarState {
  isOnline: boolean;
  /** Undefined until the first fix. */
  position: Coordinates | "unavailable" | undefined;
  stations: StationSummary[] | undefined;
  hasStationsRequestFailed: boolean;
  /** The station that the `station` and `points` views show. */
  station: StationDetail | undefined;
  /** The driver's running session, or the last one that ended during this connection. */
  session: Session | undefined;
  isSessionLive: boolean;
  /** The views above the list of stations, topmost last. */
  views: CarView[];
}

export interface CarStore {
  getState: () => CarState;
  update: (changes: Partial<CarState>) => void;
}

export function createCarStore(
  isOnline: boolean,
  onChange: (state: CarState) => void,
): CarStore {
  let state: CarState = {
    isOnline,
    position: undefined,
    stations: undefined,
    hasStationsRequestFailed: false,
    station: undefined,
    session: undefined,
    isSessionLive: false,
    views: [],
  };

  return {
    getState: () => state,
    update(changes) {
      state = { ...state, ...changes };
      onChange(state);
    },
  };
}
