/** `npm run benchmark` and `npm run test:faults`: run a Python package of test/ with the production settings. */
import path from "node:path";

import { createSeparateStack, getServerEnvironment } from "./environment";
import { TEST_PORT_OFFSET } from "./ports";
import { getServerProgram, ROOT_DIRECTORY, runCommand } from "./processes";

const [suiteName = "", ...args] = process.argv.slice(2);
const environment = getServerEnvironment(createSeparateStack(suiteName, TEST_PORT_OFFSET + 20, 2));

runCommand(getServerProgram("python"), ["-m", suiteName, ...args], {
  env: {
    ...environment,
    DJANGO_SETTINGS_MODULE: "config.settings",
    // The benchmark times the assistant without its model.
    LANGUAGE_MODEL_URL: "",
    PYTHONPATH: ["test", "server", "dev/server"].map((name) => path.join(ROOT_DIRECTORY, name)).join(path.delimiter),
    C_FORCE_ROOT: "true",
  },
});
