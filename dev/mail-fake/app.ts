import express, { type Express } from "express";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

import { escapeHtml } from "../stand-in/escape-html";

interface Message {
  to: string[];
  subject: string;
  text: string;
  attachments: string[];
}

function renderInbox(messages: Message[]): string {
  const articles = messages.map(
    (message) => `<article><h2>${escapeHtml(message.subject)}</h2>
<p>To: ${escapeHtml(message.to.join(", "))}</p><pre>${escapeHtml(message.text)}</pre>
<p>${escapeHtml(message.attachments.join(", "))}</p></article><hr>`,
  );
  return `<!doctype html><meta charset="utf-8"><title>Inbox</title>
<body style="font: 16px system-ui; margin: 2rem"><h1>Inbox (${messages.length})</h1>${articles.join("")}`;
}

/** Creates an SMTP server that keeps messages in memory, and the HTTP inbox that lists them, newest first. */
export function createMailFake(): { smtpServer: SMTPServer; inboxApp: Express } {
  const messages: Message[] = [];

  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then((parsedMail) => {
        const message: Message = {
          to: session.envelope.rcptTo.map((recipient) => recipient.address.toLowerCase()),
          subject: parsedMail.subject ?? "",
          text: parsedMail.text ?? "",
          attachments: parsedMail.attachments.map((attachment) => attachment.filename ?? ""),
        };
        messages.unshift(message);
        const signInCode = message.attachments.length === 0 ? message.text.match(/\b\d{6}\b/)?.[0] : undefined;
        console.log(`Mail to ${message.to.join(", ")}: ${signInCode ? `code ${signInCode}` : message.subject}`);
        callback();
      }, callback);
    },
  });

  const inboxApp = express();
  inboxApp.get("/", (_request, response) => {
    response.send(renderInbox(messages));
  });
  inboxApp.get("/messages", (request, response) => {
    const recipient = request.query.to;
    response.json(
      typeof recipient === "string" ? messages.filter(({ to }) => to.includes(recipient.toLowerCase())) : messages,
    );
  });

  return { smtpServer, inboxApp };
}
