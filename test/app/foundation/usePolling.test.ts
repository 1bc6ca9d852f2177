import { focusManager } from "@tanstack/react-query";
import { renderHook } from "@testing-library/react-native";

import { usePolling } from "@/hooks/usePolling";

function renderPolling(isEnabled = true) {
  const refetch = jest.fn();
  const { rerender } = renderHook(() =>
    usePolling(() => refetch(), 1000, isEnabled),
  );
  return { refetch, rerender };
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  jest.useRealTimers();
  focusManager.setFocused(undefined);
});

test("a render does not postpone the next request", () => {
  const { refetch, rerender } = renderPolling();

  jest.advanceTimersByTime(600);
  rerender({});
  jest.advanceTimersByTime(600);

  expect(refetch).toHaveBeenCalledTimes(1);
});

test("sends no request while the app is in the background", () => {
  const { refetch } = renderPolling();

  focusManager.setFocused(false);
  jest.advanceTimersByTime(1000);

  expect(refetch).not.toHaveBeenCalled();
});

test("sends no request while it is disabled", () => {
  const { refetch } = renderPolling(false);

  jest.advanceTimersByTime(1000);

  expect(refetch).not.toHaveBeenCalled();
});
