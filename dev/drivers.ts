// Creates drivers through the API, for the seed, end-to-end tests and benchmarks.
import { randomUUID } from "node:crypto";

import { saveTestCard } from "./card-processor/client";
import { callApi } from "./http";
import { TEST_LOGIN } from "./test-login";

export interface DriverOptions {
  email?: string;
  password?: string;
  hasCard?: boolean;
  hasVehicle?: boolean;
}

export interface Driver {
  id: string;
  email: string;
  password: string;
  token: string;
  /** Calls the API as this driver. Returns the JSON body, and throws for an error status. */
  callApi<T>(method: string, path: string, body?: unknown): Promise<T>;
}

const VEHICLE = {
  model: "Volkswagen ID.4",
  batteryKwh: 77,
  consumptionKwhPer100km: 18,
  connectorTypes: ["CCS", "Type2"],
  maxDcPowerKw: 175,
};

export async function createDriver(
  serverUrl: string,
  options: DriverOptions = {},
): Promise<Driver> {
  const {
    email = `driver-${randomUUID().slice(0, 8)}@example.com`,
    password = TEST_LOGIN.password,
  } = options;
  const { token, user } = await callApi<{
    token: string;
    user: { id: string };
  }>(`${serverUrl}/auth/signup`, {
    method: "POST",
    body: { email, password, displayName: "Test Driver" },
  });
  const driver: Driver = {
    id: user.id,
    email,
    password,
    token,
    callApi: (method, path, body) =>
      callApi(serverUrl + path, { method, token, body }),
  };

  if (options.hasCard) await saveTestCard(serverUrl, token);
  if (options.hasVehicle) await driver.callApi("POST", "/vehicles", VEHICLE);
  return driver;
}
