import * as Sentry from "@sentry/react-native";
import { AxiosError } from "axios";

import { reportError } from "@/lib/reportError";
import { startCrashReports } from "@/platform/crashReports";

jest.mock("@sentry/react-native", () => ({
  init: jest.fn(),
  captureException: jest.fn(),
}));

const DSN = "https://key@sentry.example.com/1";

function prepareEvent(event) {
  startCrashReports(DSN);
  return Sentry.init.mock.calls[0][0].beforeSend(event);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(console, "warn").mockImplementation(() => undefined);
});

test("stays off without a DSN", () => {
  startCrashReports(undefined);

  expect(Sentry.init).not.toHaveBeenCalled();
});

test.each([
  "4242 4242 4242 4242",
  "eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiIxIn0.c2lnbmF0dXJl",
  "52.0886",
  "mara@example.com",
])("removes %s from an exception", (secret) => {
  const event = prepareEvent({
    exception: { values: [{ value: `failed for ${secret}` }] },
  });

  expect(event.exception.values[0].value).toBe("failed for [removed]");
});

test("removes the request and the user", () => {
  const event = prepareEvent({
    request: { url: "/stations?bbox=5,52,6,53" },
    user: { id: "1" },
  });

  expect(JSON.stringify(event)).toBe("{}");
});

test("reports a defect but not a failed request", () => {
  const defect = new TypeError("undefined is not a function");
  startCrashReports(DSN);

  reportError(new AxiosError("Network Error"));
  reportError(defect);

  expect(Sentry.captureException.mock.calls).toEqual([[defect]]);
});
