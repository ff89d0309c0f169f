import express, { type Express } from "express";

import { createStandIn } from "../../dev/stand-in/create-stand-in";

export const UNGROUNDED_AMOUNT = "98.765,43 €";

interface Facts {
  summary: string;
}

function readFacts(body: { messages: { role: string; content: string }[] }): Facts | undefined {
  const userMessage = body.messages.find((message) => message.role === "user");
  return userMessage && JSON.parse(userMessage.content).facts;
}

/** A chat-completions server that composes its reply from the facts in the request. */
export function createApp(): Express {
  const { app, getMode } = createStandIn("Language model stand-in", ["answer", "offline", "ungrounded_numbers"]);

  app.post("/v1/chat/completions", express.json(), (request, response) => {
    if (getMode() === "offline") {
      request.socket.destroy();
      return;
    }
    const facts = readFacts(request.body);
    if (!facts) {
      response.status(400).json({ error: { message: "messages must hold a user message with facts" } });
      return;
    }
    const ungroundedText = getMode() === "ungrounded_numbers" ? ` Προβλέπω άλλα ${UNGROUNDED_AMOUNT}.` : "";
    const content = `Κοίταξα τα στοιχεία σας. ${facts.summary}${ungroundedText}`;
    response.json({
      object: "chat.completion",
      model: request.body.model,
      choices: [{ index: 0, finish_reason: "stop", message: { role: "assistant", content } }],
    });
  });

  return app;
}
