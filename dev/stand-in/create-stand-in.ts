import express, { type Express } from "express";

export interface StandIn<Mode extends string> {
  app: Express;
  getMode: () => Mode;
}

function renderModePage(title: string, modes: readonly string[], currentMode: string): string {
  const buttons = modes
    .map((mode) => `<button name="mode" value="${mode}" ${mode === currentMode ? "disabled" : ""}>${mode}</button>`)
    .join(" ");
  return `<!doctype html><meta charset="utf-8"><meta name="viewport" content="width=device-width">
<title>${title}</title>
<body style="font: 16px system-ui; margin: 2rem">
<h1>${title}</h1><p>Mode: <strong>${currentMode}</strong></p>
<form method="post" action="/mode">${buttons}</form>`;
}

/** Creates an Express app with `GET /mode`, `PUT /mode` and a mode page at `/`. The first of `modes` is the default. */
export function createStandIn<const Mode extends string>(
  title: string,
  modes: readonly [Mode, ...Mode[]],
): StandIn<Mode> {
  let currentMode = modes[0];
  const app = express();

  app.get("/", (_request, response) => {
    response.send(renderModePage(title, modes, currentMode));
  });
  app.get("/mode", (_request, response) => {
    response.json({ mode: currentMode });
  });

  const switchMode: express.RequestHandler = (request, response, next) => {
    const requestedMode = modes.find((mode) => mode === request.body?.mode);
    if (requestedMode === undefined) {
      response.status(400).json({ error: `mode must be one of: ${modes.join(", ")}` });
      return;
    }
    currentMode = requestedMode;
    next();
  };
  app.put("/mode", express.json({ type: () => true }), switchMode, (_request, response) => {
    response.json({ mode: currentMode });
  });
  app.post("/mode", express.urlencoded(), switchMode, (_request, response) => {
    response.redirect(303, "/");
  });

  return { app, getMode: () => currentMode };
}
