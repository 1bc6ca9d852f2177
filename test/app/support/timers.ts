import { act } from "@testing-library/react-native";

/**
 * Runs timer callbacks inside `act`. The tests use real timers, on which the tab view, FlashList
 * and LogBox update their state at moments that a test cannot wait for.
 */
export function wrapTimersInAct() {
  const { setTimeout } = globalThis;

  globalThis.setTimeout = (callback, delayMs, ...args) =>
    setTimeout(() => {
      // The flag is off inside `waitFor`, where updates need no `act`.
      if (globalThis.IS_REACT_ACT_ENVIRONMENT)
        act(() => void callback(...args));
      else callback(...args);
    }, delayMs);
}
