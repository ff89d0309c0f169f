/** Started by Playwright: a fresh database with the demo company, the server, and one web export of the dev entry. */
import path from "node:path";

import express from "express";

import { createSeparateStack } from "./environment";
import { getLoopbackUrl, getPorts, LOOPBACK_HOST, TEST_PORT_OFFSET } from "./ports";
import { BUILD_DIRECTORY, DEV_APP_DIRECTORY, runCommand } from "./processes";
import { getServerCommands, prepareDatabase, runUntilStopped, seedDemoCompany } from "./stack";
import { waitForUrl } from "./wait-for-url";

const stack = createSeparateStack("e2e", TEST_PORT_OFFSET, 1);
const ports = getPorts(stack.portOffset);
const exportDirectory = path.join(BUILD_DIRECTORY, stack.name, "web");

prepareDatabase(stack, { shouldReset: true });
seedDemoCompany(stack);
runCommand("expo", ["export", "--platform", "web", "--no-minify", "--output-dir", exportDirectory], {
  cwd: DEV_APP_DIRECTORY,
});
const serverRun = runUntilStopped(getServerCommands(stack, `--host ${LOOPBACK_HOST}`));

// Playwright waits for the app's port, so it opens last.
await waitForUrl(`${getLoopbackUrl(ports.api)}/api/v1/health`);
await waitForUrl(getLoopbackUrl(ports.inbox));
const webServer = express()
  .use(express.static(exportDirectory))
  .use((_request, response) => response.sendFile("index.html", { root: exportDirectory }))
  .listen(ports.app, LOOPBACK_HOST);

await serverRun;
webServer.close();
