import { EventEmitter } from "node:events";

import { act } from "@testing-library/react-native";

let sockets: FakeSocket[] = [];

class FakeSocket {
  connected = false;
  readonly incoming = new EventEmitter();
  readonly sentEvents: {
    eventName: string;
    payload: unknown;
    acknowledge?: () => void;
  }[] = [];

  constructor(readonly namespace: string) {}

  on(eventName: string, listener: (payload: unknown) => void) {
    this.incoming.on(eventName, listener);
    return this;
  }

  off(eventName: string, listener: (payload: unknown) => void) {
    this.incoming.off(eventName, listener);
    return this;
  }

  emit(eventName: string, payload: unknown, acknowledge?: () => void) {
    this.sentEvents.push({ eventName, payload, acknowledge });
    return this;
  }

  connect() {
    this.connected = true;
    this.incoming.emit("connect");
  }

  disconnect() {
    this.connected = false;
    this.incoming.emit("disconnect");
  }
}

export function createSocket(url: string) {
  const socket = new FakeSocket(new URL(url).pathname);
  sockets.push(socket);
  return socket;
}

function findSockets(namespace: string) {
  return sockets.filter((socket) => socket.namespace === namespace);
}

/** Delivers a server event to the connected sockets of `namespace`. */
export function emitSocketEvent(
  namespace: string,
  eventName: string,
  payload: unknown,
) {
  act(() => {
    for (const socket of findSockets(namespace)) {
      if (socket.connected) socket.incoming.emit(eventName, payload);
    }
  });
}

/** Returns the payloads that the app sent as `eventName`. */
export function getSentSocketEvents(namespace: string, eventName: string) {
  return findSockets(namespace)
    .flatMap((socket) => socket.sentEvents)
    .filter((event) => event.eventName === eventName)
    .map((event) => event.payload);
}

/** Acknowledges the newest `watch` of each connected socket, as the server does once it applies. */
export async function acknowledgeWatches() {
  await act(async () => {
    for (const { connected, sentEvents } of findSockets("/stations")) {
      if (connected) sentEvents.at(-1)?.acknowledge();
    }
  });
}

/** Drops or restores the newest connection to `namespace`. */
export function setSocketConnected(namespace: string, isConnected: boolean) {
  const socket = findSockets(namespace).at(-1);
  act(() => (isConnected ? socket?.connect() : socket?.disconnect()));
}

export function resetSockets() {
  sockets = [];
}
