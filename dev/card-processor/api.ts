import express, {
  type ErrorRequestHandler,
  type Request,
  type RequestHandler,
  type Router,
} from "express";
import { z } from "zod";

import type { FaultInjector } from "./faults";
import { type Ledger, type Payment, ProcessorError } from "./ledger";
import {
  captureRequestSchema,
  paymentRequestSchema,
  refundRequestSchema,
} from "./requests";
import { serializePayment, serializeRefund } from "./responses";

interface ApiOptions {
  ledger: Ledger;
  faults: FaultInjector;
  apiKey: string;
  pageUrl: string;
}

type IdRequest = Request<{ id: string }>;

export const handleError: ErrorRequestHandler = (
  error: unknown,
  _request,
  response,
  next,
) => {
  const failure =
    error instanceof z.ZodError
      ? new ProcessorError(400, "IR_06", z.prettifyError(error))
      : error;
  if (!(failure instanceof ProcessorError)) return next(error);
  const { httpStatus, code, message } = failure;
  response
    .status(httpStatus)
    .json({ error: { type: "invalid_request", code, message } });
};

/** The part of the Hyperswitch API that the server uses. */
export function createApiRouter({
  ledger,
  faults,
  apiKey,
  pageUrl,
}: ApiOptions): Router {
  function createHandler(
    operation: (request: IdRequest) => object,
  ): RequestHandler<{ id: string }> {
    return (request, response) => {
      if (request.get("api-key") !== apiKey) {
        throw new ProcessorError(
          401,
          "IR_01",
          "API key not provided or invalid API key used",
        );
      }
      faults.runOperation(() => operation(request), response);
    };
  }

  function createPaymentHandler(
    operation: (request: IdRequest) => Payment,
  ): RequestHandler<{ id: string }> {
    return createHandler((request) =>
      serializePayment(operation(request), pageUrl),
    );
  }

  function createPayment({ body }: IdRequest): Payment {
    const request = paymentRequestSchema.parse(body);
    return "payment_link" in request
      ? ledger.createSetup(request)
      : ledger.createOffSessionPayment(request);
  }

  function capturePayment({ params, body }: IdRequest): Payment {
    return ledger.capturePayment(
      params.id,
      captureRequestSchema.parse(body).amount_to_capture,
    );
  }

  function createRefund({ body }: IdRequest): object {
    return serializeRefund(
      ledger.createRefund(refundRequestSchema.parse(body)),
    );
  }

  function deletePaymentMethod({ params }: IdRequest): object {
    ledger.deletePaymentMethod(params.id);
    return { payment_method_id: params.id, deleted: true };
  }

  function deleteCustomer({ params }: IdRequest): object {
    ledger.deleteCustomer(params.id);
    return {
      customer_id: params.id,
      customer_deleted: true,
      address_deleted: true,
      payment_methods_deleted: true,
    };
  }

  return express
    .Router()
    .post("/payments", createPaymentHandler(createPayment))
    .get(
      "/payments/:id",
      createPaymentHandler(({ params }) => ledger.getPayment(params.id)),
    )
    .post("/payments/:id/capture", createPaymentHandler(capturePayment))
    .post(
      "/payments/:id/cancel",
      createPaymentHandler(({ params }) => ledger.cancelPayment(params.id)),
    )
    .post("/refunds", createHandler(createRefund))
    .get(
      "/refunds/:id",
      createHandler(({ params }) =>
        serializeRefund(ledger.getRefund(params.id)),
      ),
    )
    .delete("/payment_methods/:id", createHandler(deletePaymentMethod))
    .delete("/customers/:id", createHandler(deleteCustomer));
}
