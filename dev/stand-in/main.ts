/** Serves every stand-in on loopback, each on its own port. */
import { existsSync } from "node:fs";

import { createMailFake } from "../mail-fake/app";
import { DEV_PORT_OFFSET, getPorts, LOOPBACK_HOST } from "../scripts/ports";

const ports = getPorts(DEV_PORT_OFFSET);
const { smtpServer, inboxApp } = createMailFake();

smtpServer.listen(ports.smtp, LOOPBACK_HOST);
inboxApp.listen(ports.inbox, LOOPBACK_HOST);

for (const [path, port] of [
  ["../provider-fake/app.ts", ports.provider],
  ["../card-fake/app.ts", ports.card],
  ["../../test/model-fake/app.ts", ports.model],
] as const) {
  if (existsSync(new URL(path, import.meta.url))) {
    (await import(path)).createApp().listen(port, LOOPBACK_HOST);
  }
}
