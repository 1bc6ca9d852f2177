// What the OCPI and OCPP tests share: the operator's commands, and an RFID token.
import { randomBytes } from "node:crypto";

import { execa } from "execa";

import type { RfidOrder } from "../../client/api/generated";
import type { Driver } from "../../dev/drivers";
import { buildServer } from "../../dev/stack/server-binary";
import { DATABASE_URL } from "./addresses";

export async function runServerCommand(...args: string[]): Promise<void> {
  await execa(await buildServer(), args, { env: { DATABASE_URL } });
}

/** Orders, ships and activates a token for `driver`, and returns its UID. */
export async function issueRfidToken(driver: Driver): Promise<string> {
  const uid = randomBytes(7).toString("hex").toUpperCase();
  const order = await driver.callApi<RfidOrder>("POST", "/rfid-orders", {
    format: "keyfob",
    address: {
      name: "Test Driver",
      street: "Damrak 1",
      postalCode: "1012 LG",
      city: "Amsterdam",
      country: "NL",
    },
  });
  await runServerCommand("rfid-orders", "ship", order.id, `--uid=${uid}`);
  await driver.callApi("POST", `/rfid-orders/${order.id}/activation`, {
    tokenUid: uid,
  });
  return uid;
}
