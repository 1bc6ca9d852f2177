import { getErrorCode, isDefinitiveRefusal } from "@/api/errors";
import {
  getChargeQuote,
  listPaymentMethods,
  listVehicles,
  stopSession,
} from "@/api/generated";
import { listConnectorChoices } from "@/car/connectorChoices";
import { applySession } from "@/car/sessionFeed";
import type {
  CarMessage,
  CarStore,
  CarView,
  ConfirmationView,
} from "@/car/state";
import type { StationFeed } from "@/car/stationFeed";
import { loadNavigatorId } from "@/hooks/useNavigatorChoice";
import { createCarUrl } from "@/lib/externalNavigators";
import type { Coordinates } from "@/lib/geography";
import { reportError } from "@/lib/reportError";
import type { Runtime } from "@/lib/runtime";
import { isRunning } from "@/lib/sessionCache";
import { createIdempotencyKey, sendStartRequest } from "@/lib/startRequest";
import type { CarCommand, CarDisplay } from "@/platform/car/types";

type ViewCommand = Exclude<CarCommand, { type: "refresh" }>;

const SESSION_VIEWS: CarView[] = [{ kind: "session" }];

const MESSAGES_BY_ERROR_CODE: Record<string, CarMessage | undefined> = {
  payment_method_required: "noCard",
  payment_refused: "refused",
};

async function loadDefaults() {
  const [{ data: cards }, { data: vehicles }] = await Promise.all([
    listPaymentMethods({ throwOnError: true }),
    listVehicles({ throwOnError: true }),
  ]);
  return {
    card: cards.find(({ isDefault }) => isDefault),
    vehicle: vehicles.find(({ isDefault }) => isDefault),
  };
}

async function loadConfirmation(
  connectorId: string,
  phase: ConfirmationView["phase"],
): Promise<CarView> {
  const [{ data: quote }, { card, vehicle }] = await Promise.all([
    getChargeQuote({ path: { connectorId }, throwOnError: true }),
    loadDefaults(),
  ]);
  return card
    ? { kind: "confirmation", quote, card, vehicle, phase }
    : { kind: "message", message: "noCard" };
}

/** A message replaces the steps of a start, so that closing it returns to the station. */
function addMessageView(views: CarView[], view: CarView): CarView[] {
  return [...views.slice(0, 1), view];
}

function addMessage(views: CarView[], message: CarMessage): CarView[] {
  return addMessageView(views, { kind: "message", message });
}

/** Creates the function that carries out a command and then shows the views that result. */
export function createCommandHandler(
  { authStore, services: { links } }: Runtime,
  store: CarStore,
  display: CarDisplay,
  { loadStation }: StationFeed,
): (command: ViewCommand) => Promise<void> {
  const { getState, update } = store;
  let commandCount = 0;
  let isStarting = false;
  // Kept while the outcome of a start is unknown, so that a retry cannot start twice.
  let unresolvedStart:
    | { connectorId: string; heldSessionId?: string; idempotencyKey: string }
    | undefined;

  async function openStation(
    id: string,
    isLatest: () => boolean,
  ): Promise<CarView[]> {
    const { isOnline, stations } = getState();
    const summary = stations?.find((station) => station.id === id);
    if (summary && !isOnline)
      return [{ kind: "stationSummary", station: summary }];
    try {
      const station = await loadStation(id);
      if (isLatest()) update({ station });
      return [{ kind: "station" }];
    } catch (error) {
      if (!summary || isDefinitiveRefusal(error)) throw error;
      return [{ kind: "stationSummary", station: summary }];
    }
  }

  async function navigate(
    destination: Coordinates,
    views: CarView[],
  ): Promise<CarView[]> {
    try {
      const navigatorId = await loadNavigatorId(links);
      await display.openUrl(createCarUrl(navigatorId, destination));
      return views;
    } catch (error) {
      reportError(error);
      return addMessage(views, "noNavigator");
    }
  }

  async function choosePoint(views: CarView[]): Promise<CarView[]> {
    if (!(await authStore.loadToken())) return addMessage(views, "signedOut");
    const { station, session } = getState();
    if (session && isRunning(session)) return SESSION_VIEWS;
    if (!station) return views;

    const { card, vehicle } = await loadDefaults();
    if (!card) return addMessage(views, "noCard");
    const connectorTypes = vehicle?.connectorTypes;
    const [choice, ...others] = listConnectorChoices(station, connectorTypes);
    return [
      ...views,
      choice && others.length === 0
        ? await loadConfirmation(choice.connector.id, "ready")
        : { kind: "points", connectorTypes },
    ];
  }

  function getIdempotencyKey(connectorId: string): string {
    const heldSessionId = getState().session?.id;
    if (
      unresolvedStart?.connectorId !== connectorId ||
      unresolvedStart.heldSessionId !== heldSessionId
    ) {
      const idempotencyKey = createIdempotencyKey();
      unresolvedStart = { connectorId, heldSessionId, idempotencyKey };
    }
    return unresolvedStart.idempotencyKey;
  }

  async function startSession(views: CarView[]): Promise<CarView[]> {
    const confirmation = views.at(-1);
    if (confirmation?.kind !== "confirmation") return views;
    const earlierViews = views.slice(0, -1);
    const { quote, card, vehicle } = confirmation;
    const { connectorId } = quote;
    const { pricePerKwh, pricePerMin, discountPct } = quote.price;

    isStarting = true;
    update({
      views: [...earlierViews, { ...confirmation, phase: "starting" }],
    });
    try {
      const session = await sendStartRequest(
        {
          connectorId,
          paymentMethodId: card.id,
          vehicleId: vehicle?.id,
          confirmedPrice: { pricePerKwh, pricePerMin, discountPct },
        },
        getIdempotencyKey(connectorId),
      );
      unresolvedStart = undefined;
      // The start may have failed already, and the socket may have been faster.
      if (getState().session?.id !== session.id) update({ session });
      return SESSION_VIEWS;
    } catch (error) {
      if (isDefinitiveRefusal(error)) unresolvedStart = undefined;
      if (getErrorCode(error) !== "price_changed") throw error;
      return [
        ...earlierViews,
        await loadConfirmation(connectorId, "priceChanged"),
      ];
    } finally {
      isStarting = false;
    }
  }

  /** Closes the confirmation first, because a sent request cannot be withdrawn. */
  async function stopRunningSession(): Promise<void> {
    update({ views: SESSION_VIEWS });
    const id = getState().session?.id;
    if (id === undefined) return;
    try {
      const { data } = await stopSession({ path: { id }, throwOnError: true });
      applySession(store, data);
    } catch (error) {
      // The failure is shown even if a later command has superseded this one.
      update({ views: addMessageView(SESSION_VIEWS, createErrorView(error)) });
    }
  }

  function createErrorView(error: unknown): CarView {
    const message =
      authStore.getState().status === "signedOut" && isDefinitiveRefusal(error)
        ? "signedOut"
        : MESSAGES_BY_ERROR_CODE[getErrorCode(error) ?? ""];
    if (message) return { kind: "message", message };
    reportError(error);
    return { kind: "error", error };
  }

  async function runCommand(
    command: ViewCommand,
    isLatest: () => boolean,
  ): Promise<CarView[]> {
    const { views, isOnline } = getState();
    if (command.type === "back") return views.slice(0, -1);
    if (command.type === "openSession") return SESSION_VIEWS;
    if (command.type === "navigate")
      return navigate(command.destination, views);
    if (command.type === "openStation")
      return openStation(command.stationId, isLatest);
    if (!isOnline) return addMessage(views, "offline");

    switch (command.type) {
      case "choosePoint":
        return choosePoint(views);
      case "openConfirmation":
        return [...views, await loadConfirmation(command.connectorId, "ready")];
      case "startSession":
        return startSession(views);
      case "openStopConfirmation":
        return [...SESSION_VIEWS, { kind: "stopConfirmation" }];
      case "stopSession":
        await stopRunningSession();
        return getState().views;
    }
  }

  return async (command) => {
    // The driver must see the outcome of a start, so no other press may supersede it.
    if (isStarting) return;
    const commandNumber = ++commandCount;
    const isLatest = () => commandNumber === commandCount;
    const views = await runCommand(command, isLatest).catch((error: unknown) =>
      addMessageView(getState().views, createErrorView(error)),
    );
    if (isLatest()) update({ views });
  };
}
