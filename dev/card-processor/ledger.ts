import { randomBytes } from "node:crypto";
import { EventEmitter } from "node:events";

import type {
  OffSessionRequest,
  RefundRequest,
  SetupRequest,
} from "./requests";
import type { TestCard } from "./test-cards";

export type PaymentStatus =
  | "requires_payment_method"
  | "requires_customer_action"
  | "requires_capture"
  | "succeeded"
  | "partially_captured"
  | "failed"
  | "cancelled";

export interface Payment {
  id: string;
  kind: "setup" | "preauthorisation" | "charge";
  customerId: string;
  status: PaymentStatus;
  amountCents: number;
  capturedCents: number;
  refundedCents: number;
  metadata?: Record<string, string>;
  card?: TestCard;
  paymentMethodId?: string;
  link?: { id: string; returnUrl: string; expiresAt: number };
}

export interface Refund {
  id: string;
  paymentId: string;
  amountCents: number;
}

interface PaymentMethod {
  id: string;
  customerId: string;
  card: TestCard;
}

export interface LedgerSnapshot {
  payments: Payment[];
  refunds: Refund[];
  paymentMethods: PaymentMethod[];
}

/** An error response of the Hyperswitch API. */
export class ProcessorError extends Error {
  constructor(
    readonly httpStatus: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

function createId(prefix: string): string {
  return `${prefix}_${randomBytes(13).toString("hex")}`;
}

function indexById<T extends { id: string }>(items: T[] = []): Map<string, T> {
  return new Map(items.map((item) => [item.id, item]));
}

function getOrThrow<T>(items: Map<string, T>, id: string): T {
  const item = items.get(id);
  if (!item)
    throw new ProcessorError(
      404,
      "HE_02",
      `${id} does not exist in our records`,
    );
  return item;
}

function requireUnusedId(items: Map<string, unknown>, id: string): void {
  if (items.has(id))
    throw new ProcessorError(
      400,
      "HE_01",
      `${id} already exists in our records`,
    );
}

function isApproved({ behaviour }: TestCard, kind: Payment["kind"]): boolean {
  return (
    behaviour === "approve" ||
    (behaviour === "decline_charges" && kind !== "charge")
  );
}

/** The processor's payments, refunds and saved cards, with the state rules of Hyperswitch. */
export class Ledger extends EventEmitter<{
  payment: [Payment];
  refund: [Refund];
  card: [];
}> {
  private readonly payments: Map<string, Payment>;
  private readonly refunds: Map<string, Refund>;
  private readonly paymentMethods: Map<string, PaymentMethod>;

  constructor(snapshot?: LedgerSnapshot) {
    super();
    this.payments = indexById(snapshot?.payments);
    this.refunds = indexById(snapshot?.refunds);
    this.paymentMethods = indexById(snapshot?.paymentMethods);
  }

  getSnapshot(): LedgerSnapshot {
    return {
      payments: [...this.payments.values()],
      refunds: [...this.refunds.values()],
      paymentMethods: [...this.paymentMethods.values()],
    };
  }

  getPayment(id: string): Payment {
    return getOrThrow(this.payments, id);
  }

  getRefund(id: string): Refund {
    return getOrThrow(this.refunds, id);
  }

  createSetup(request: SetupRequest): Payment {
    requireUnusedId(this.payments, request.payment_id);
    return this.savePayment({
      id: request.payment_id,
      kind: "setup",
      customerId: request.customer.id,
      status: "requires_payment_method",
      amountCents: 0,
      capturedCents: 0,
      refundedCents: 0,
      link: {
        id: createId("plink"),
        returnUrl: request.return_url,
        expiresAt: Date.now() + request.session_expiry * 1000,
      },
    });
  }

  enterCard(setup: Payment, card: TestCard): Payment {
    return this.savePayment({
      ...setup,
      card,
      status: "requires_customer_action",
    });
  }

  completeAuthentication(setup: Payment, isAuthenticated: boolean): Payment {
    const { card, customerId } = setup;
    if (!isAuthenticated || !card || card.behaviour === "decline_setup") {
      return this.savePayment({ ...setup, status: "failed" });
    }
    const paymentMethodId = createId("pm");
    this.paymentMethods.set(paymentMethodId, {
      id: paymentMethodId,
      customerId,
      card,
    });
    return this.savePayment({ ...setup, paymentMethodId, status: "succeeded" });
  }

  createOffSessionPayment(request: OffSessionRequest): Payment {
    const method = getOrThrow(
      this.paymentMethods,
      request.recurring_details.data,
    );
    if (method.customerId !== request.customer.id) {
      throw new ProcessorError(
        400,
        "IR_16",
        "The payment method belongs to another customer",
      );
    }
    requireUnusedId(this.payments, request.payment_id);
    const kind =
      request.capture_method === "manual" ? "preauthorisation" : "charge";
    const approvedStatus = kind === "charge" ? "succeeded" : "requires_capture";
    const status = isApproved(method.card, kind) ? approvedStatus : "failed";
    return this.savePayment({
      id: request.payment_id,
      kind,
      customerId: method.customerId,
      status,
      amountCents: request.amount,
      capturedCents: status === "succeeded" ? request.amount : 0,
      refundedCents: 0,
      metadata: request.metadata,
      card: method.card,
      paymentMethodId: method.id,
    });
  }

  capturePayment(id: string, amountCents?: number): Payment {
    const payment = this.getPayment(id);
    if (payment.status !== "requires_capture") {
      throw new ProcessorError(
        400,
        "IR_14",
        `Cannot capture a payment that is ${payment.status}`,
      );
    }
    const capturedCents = amountCents ?? payment.amountCents;
    if (capturedCents > payment.amountCents) {
      throw new ProcessorError(
        422,
        "IR_06",
        "amount_to_capture is greater than amount",
      );
    }
    const status =
      capturedCents === payment.amountCents
        ? "succeeded"
        : "partially_captured";
    return this.savePayment({ ...payment, capturedCents, status });
  }

  cancelPayment(id: string): Payment {
    const payment = this.getPayment(id);
    if (!payment.status.startsWith("requires_")) {
      throw new ProcessorError(
        400,
        "IR_16",
        `Cannot cancel a payment that is ${payment.status}`,
      );
    }
    return this.savePayment({ ...payment, status: "cancelled" });
  }

  createRefund(request: RefundRequest): Refund {
    const payment = this.getPayment(request.payment_id);
    if (payment.capturedCents === 0) {
      throw new ProcessorError(
        400,
        "IR_14",
        `Cannot refund a payment that is ${payment.status}`,
      );
    }
    if (payment.refundedCents + request.amount > payment.capturedCents) {
      throw new ProcessorError(
        400,
        "IR_13",
        "The refund amount exceeds the amount captured",
      );
    }
    requireUnusedId(this.refunds, request.refund_id);
    payment.refundedCents += request.amount;
    const refund = {
      id: request.refund_id,
      paymentId: payment.id,
      amountCents: request.amount,
    };
    this.refunds.set(refund.id, refund);
    this.emit("refund", refund);
    return refund;
  }

  deletePaymentMethod(id: string): void {
    this.paymentMethods.delete(getOrThrow(this.paymentMethods, id).id);
    this.emit("card");
  }

  deleteCustomer(customerId: string): void {
    for (const method of this.paymentMethods.values()) {
      if (method.customerId === customerId) this.deletePaymentMethod(method.id);
    }
  }

  private savePayment(payment: Payment): Payment {
    this.payments.set(payment.id, payment);
    this.emit("payment", payment);
    return payment;
  }
}
