/** `npm run lint`: runs every static check, then names those that failed. */
import { spawnSync } from "node:child_process";
import { globSync, readFileSync } from "node:fs";
import path from "node:path";

import { DEV_STACK, getServerEnvironment } from "./environment";
import { exitWithMessage, getServerProgram, ROOT_DIRECTORY, SERVER_DIRECTORY } from "./processes";

const env = { ...process.env, ...getServerEnvironment(DEV_STACK) };

function runCheck(program: string, args: string, cwd = ROOT_DIRECTORY): boolean {
  return spawnSync(program, args.split(" "), { cwd, env, stdio: "inherit" }).status === 0;
}

function runServerCheck(program: string, args: string): boolean {
  return runCheck(getServerProgram(program), args, SERVER_DIRECTORY);
}

function readGeneratedFiles(): string {
  return globSync(["server/openapi.yaml", "mobile/lib/**/*.generated.ts"], { cwd: ROOT_DIRECTORY })
    .sort()
    .map((filePath) => readFileSync(path.join(ROOT_DIRECTORY, filePath), "utf8"))
    .join();
}

function checkGeneratedFiles(): boolean {
  const contentBefore = readGeneratedFiles();
  return runCheck("tsx", "dev/scripts/generate.ts") && readGeneratedFiles() === contentBefore;
}

const checks: Record<string, () => boolean> = {
  "ruff check": () => runServerCheck("ruff", "check .."),
  "ruff format": () => runServerCheck("ruff", "format --check .."),
  "import rules": () => runServerCheck("lint-imports", "--no-cache --no-logo"),
  "OpenAPI schema": () => runServerCheck("python", "manage.py spectacular --validate --fail-on-warn --file /dev/null"),
  "stale generated files": checkGeneratedFiles,
  mypy: () => runServerCheck("mypy", "config tefteri manage.py ../dev/server/tefteri_dev"),
  Prettier: () => runCheck("prettier", "--check --log-level warn ."),
  ESLint: () => runCheck("eslint", "--max-warnings 0 ."),
  "tsc (app and its dev entry)": () => runCheck("tsc", "--project dev/mobile"),
  "tsc (app)": () => runCheck("tsc", "--project mobile"),
  "tsc (tools)": () => runCheck("tsc", "--project ."),
};

const failedNames: string[] = [];
for (const [name, check] of Object.entries(checks)) {
  console.log(`\n> ${name}`);
  if (!check()) failedNames.push(name);
}
if (failedNames.length > 0) exitWithMessage(`\nFailed checks: ${failedNames.join(", ")}`);
