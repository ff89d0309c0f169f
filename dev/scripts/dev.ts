/** `npm run dev`: starts the server, the stand-ins and Expo. `--reset` rebuilds the development database first. */
import { parseArgs } from "node:util";

import { DEV_STACK } from "./environment";
import { getLoopbackUrl, getPorts } from "./ports";
import { DEV_APP_DIRECTORY } from "./processes";
import { getServerCommands, prepareDatabase, runUntilStopped, seedDemoCompany } from "./stack";

const { values: options } = parseArgs({ options: { reset: { type: "boolean", default: false } } });
const ports = getPorts(DEV_STACK.portOffset);

prepareDatabase(DEV_STACK, { shouldReset: options.reset });
seedDemoCompany(DEV_STACK);

console.log(`
App in a browser    ${getLoopbackUrl(ports.app)}  (on a phone, scan Expo's QR code)
API                 ${getLoopbackUrl(ports.api)}/api/v1
Inbox               ${getLoopbackUrl(ports.inbox)}
Provider stand-in   ${getLoopbackUrl(ports.provider)}
Card stand-in       ${getLoopbackUrl(ports.card)}
Model stand-in      ${getLoopbackUrl(ports.model)}
`);

await runUntilStopped([
  // The API listens on every interface so that a phone on the same network reaches it.
  ...getServerCommands(DEV_STACK, "--host 0.0.0.0 --reload --reload-dir tefteri --reload-dir config"),
  { name: "expo", command: `expo start --port ${ports.app}`, cwd: DEV_APP_DIRECTORY, raw: true },
]);
