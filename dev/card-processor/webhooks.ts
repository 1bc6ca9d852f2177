import { createHmac, randomUUID } from "node:crypto";
import { setTimeout } from "node:timers/promises";

import type { Ledger, PaymentStatus } from "./ledger";
import { MERCHANT_ID, serializePayment, serializeRefund } from "./responses";

const RETRY_DELAYS_MS = [1_000, 5_000, 30_000];

const EVENT_TYPES: Partial<Record<PaymentStatus, string>> = {
  requires_customer_action: "action_required",
  requires_capture: "payment_authorized",
  succeeded: "payment_succeeded",
  partially_captured: "payment_captured",
  failed: "payment_failed",
  cancelled: "payment_cancelled",
};

interface WebhookOptions {
  url: string;
  key: string;
  pageUrl: string;
}

async function sendEvent(
  { url, key }: WebhookOptions,
  eventType: string,
  content: object,
): Promise<void> {
  const body = JSON.stringify({
    merchant_id: MERCHANT_ID,
    event_id: `evt_${randomUUID()}`,
    event_type: eventType,
    content,
    timestamp: new Date().toISOString(),
  });
  const headers = {
    "Content-Type": "application/json",
    "X-Webhook-Signature-512": createHmac("sha512", key)
      .update(body)
      .digest("hex"),
  };
  for (const delayMs of [0, ...RETRY_DELAYS_MS]) {
    await setTimeout(delayMs);
    const isDelivered = await fetch(url, {
      method: "POST",
      headers,
      body,
    }).then(
      (response) => response.ok,
      () => false,
    );
    if (isDelivered) return;
  }
  console.warn(`Webhook ${eventType} was not accepted by ${url}`);
}

/** Posts a signed webhook for each change in `ledger`. */
export function registerWebhooks(
  ledger: Ledger,
  options: WebhookOptions,
): void {
  ledger.on("payment", (payment) => {
    const eventType = EVENT_TYPES[payment.status];
    const object = serializePayment(payment, options.pageUrl);
    if (eventType)
      void sendEvent(options, eventType, { type: "payment_details", object });
  });
  ledger.on("refund", (refund) => {
    const object = serializeRefund(refund);
    void sendEvent(options, "refund_succeeded", {
      type: "refund_details",
      object,
    });
  });
}
