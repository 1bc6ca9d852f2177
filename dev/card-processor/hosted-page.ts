import express, { type Router } from "express";
import { z } from "zod";

import type { Ledger, Payment } from "./ledger";
import {
  renderAuthenticationPage,
  renderCardPage,
  renderExpiredPage,
} from "./page-templates";
import { findTestCard } from "./test-cards";

function isFutureExpiry(expiry: string): boolean {
  const match = /^(0[1-9]|1[0-2])\s*\/?\s*(\d\d)$/.exec(expiry.trim());
  return (
    match !== null &&
    new Date(2000 + Number(match[2]), Number(match[1])) > new Date()
  );
}

const cardFormSchema = z.object({
  number: z.string().refine(findTestCard, "Use one of the test cards below."),
  expiry: z.string().refine(isFutureExpiry, "Enter a future date as MM/YY."),
  securityCode: z.string().regex(/^\d{3}$/, "Enter the 3 digits."),
});

function getReturnUrl(setup: Payment, baseUrl: string): string {
  const url = new URL(baseUrl);
  url.searchParams.set("payment_id", setup.id);
  url.searchParams.set("status", setup.status);
  return url.href;
}

/** The page on which a driver enters a card and completes 3-D Secure. */
export function createHostedPageRouter(ledger: Ledger): Router {
  const router = express.Router().use(express.urlencoded());

  router.use("/pay/:id", (request, response, next) => {
    const setup = ledger.getPayment(request.params.id);
    if (!setup.link || setup.link.expiresAt < Date.now()) {
      response.status(410).send(renderExpiredPage());
    } else if (!setup.status.startsWith("requires_")) {
      response.redirect(303, getReturnUrl(setup, setup.link.returnUrl));
    } else {
      next();
    }
  });

  router.get("/pay/:id", (request, response) => {
    const { id, card } = ledger.getPayment(request.params.id);
    response.send(card ? renderAuthenticationPage(id, card) : renderCardPage());
  });

  router.post("/pay/:id", (request, response) => {
    const form = cardFormSchema.safeParse(request.body ?? {});
    const card = form.data && findTestCard(form.data.number);
    if (!card) {
      const errors = form.error && z.flattenError(form.error).fieldErrors;
      response.status(422).send(renderCardPage(request.body, errors));
      return;
    }
    const setup = ledger.enterCard(ledger.getPayment(request.params.id), card);
    response.redirect(303, `/pay/${setup.id}`);
  });

  router.post("/pay/:id/authentication", (request, response) => {
    const setup = ledger.getPayment(request.params.id);
    ledger.completeAuthentication(setup, request.body?.decision === "approve");
    response.redirect(303, `/pay/${setup.id}`);
  });

  return router;
}
