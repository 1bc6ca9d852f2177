// A loopback SMTP server that keeps its mail in memory and lists it at GET /messages?to=ADDRESS.
import { once } from "node:events";

import express from "express";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { z } from "zod";

import { LOOPBACK_HOST } from "../stack/addresses";
import type { ReceivedMail } from "./client";

const settingsSchema = z.object({
  SMTP_PORT: z.coerce.number(),
  PORT: z.coerce.number(),
});

async function startMailServer(): Promise<void> {
  const settings = settingsSchema.parse(process.env);
  const messages: ReceivedMail[] = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = "", text = "" }) => {
        for (const { address } of session.envelope.rcptTo)
          messages.push({ to: address, subject, text });
        callback();
      }, callback);
    },
  });
  smtpServer.on("error", (error) =>
    console.error(`SMTP connection failed: ${error.message}`),
  );
  await once(smtpServer.listen(settings.SMTP_PORT, LOOPBACK_HOST), "listening");

  const inbox = express().get("/messages", ({ query }, response) => {
    response.json(
      messages.filter(({ to }) => query.to === undefined || to === query.to),
    );
  });
  await once(inbox.listen(settings.PORT, LOOPBACK_HOST), "listening");
}

void startMailServer();
