import { act } from "@testing-library/react-native";

/**
 * Runs timer callbacks inside `act`. The tests use real timers, on which the tab view, FlashList
 * and LogBox update their state at moments that a test cannot wait for.
 */
export function wrapTimersInAct() {
  const { setTimeout } = globalThis;

  globalThis.setTimeout = (callback, delayMs, ...args) =>
    setTimeout(() => act(() => void callback(...args)), delayMs);
}
