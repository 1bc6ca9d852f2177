import type { Payment, Refund } from "./ledger";

export const MERCHANT_ID = "merchant_ohmward";

const DECLINE_FIELDS = {
  error_code: "card_declined",
  error_message: "The card was declined",
  unified_code: "UE_1000",
  unified_message: "Issue with the payment method",
};

/** The Hyperswitch representation of `payment`. Its hosted page is served at `pageUrl`. */
export function serializePayment(payment: Payment, pageUrl: string): object {
  const { card, link, status } = payment;
  return {
    payment_id: payment.id,
    merchant_id: MERCHANT_ID,
    processor_merchant_id: MERCHANT_ID,
    status,
    amount: payment.amountCents,
    net_amount: payment.amountCents,
    amount_capturable: status === "requires_capture" ? payment.amountCents : 0,
    amount_received: payment.capturedCents || null,
    currency: "EUR",
    attempt_count: 1,
    metadata: payment.metadata,
    payment_method: "card",
    payment_method_id: payment.paymentMethodId ?? null,
    payment_method_data: card && {
      card: { last4: card.number.slice(-4), card_network: card.network },
    },
    payment_link: link && {
      link: `${pageUrl}/pay/${payment.id}`,
      payment_link_id: link.id,
    },
    ...(status === "failed" && DECLINE_FIELDS),
  };
}

export function serializeRefund(refund: Refund): object {
  return {
    refund_id: refund.id,
    payment_id: refund.paymentId,
    amount: refund.amountCents,
    currency: "EUR",
    status: "succeeded",
    connector: "stand_in",
  };
}
