import { z } from "zod";

const identifier = z.string().regex(/^[\w-]{1,64}$/);

const paymentFields = {
  payment_id: identifier,
  currency: z.literal("EUR"),
  customer: z.strictObject({ id: identifier }),
  profile_id: z.string().optional(),
};

const setupRequestSchema = z.strictObject({
  ...paymentFields,
  amount: z.literal(0),
  setup_future_usage: z.literal("off_session"),
  payment_type: z.literal("setup_mandate"),
  authentication_type: z.literal("three_ds"),
  payment_link: z.literal(true),
  return_url: z.url(),
  session_expiry: z.int().min(60).default(900),
  allowed_payment_method_types: z.array(z.string()).optional(),
  payment_link_config: z.object({}).optional(),
});

const offSessionRequestSchema = z.strictObject({
  ...paymentFields,
  amount: z.int().positive(),
  confirm: z.literal(true),
  off_session: z.literal(true),
  capture_method: z.enum(["manual", "automatic"]),
  mit_category: z.enum(["unscheduled", "recurring"]).optional(),
  description: z.string().optional(),
  metadata: z.record(z.string(), z.string()).optional(),
  recurring_details: z.strictObject({
    type: z.literal("payment_method_id"),
    data: z.string(),
  }),
});

/** Like Hyperswitch, `POST /payments` rejects unknown fields. */
export const paymentRequestSchema = z.union([
  setupRequestSchema,
  offSessionRequestSchema,
]);

export const captureRequestSchema = z.strictObject({
  amount_to_capture: z.int().positive().optional(),
});

export const refundRequestSchema = z.strictObject({
  payment_id: identifier,
  refund_id: identifier,
  amount: z.int().positive(),
  reason: z.string().optional(),
});

export type SetupRequest = z.infer<typeof setupRequestSchema>;
export type OffSessionRequest = z.infer<typeof offSessionRequestSchema>;
export type RefundRequest = z.infer<typeof refundRequestSchema>;
