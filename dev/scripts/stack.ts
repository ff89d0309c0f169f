import { mkdirSync } from "node:fs";
import path from "node:path";

import { concurrently, type ConcurrentlyCommandInput } from "concurrently";

import { getServerEnvironment, type Stack } from "./environment";
import { getPorts } from "./ports";
import { BUILD_DIRECTORY, getServerProgram, runCommand, runManagementCommand, SERVER_DIRECTORY } from "./processes";

/** Checks PostgreSQL and Redis, creates the stack's database if it is absent, and migrates it. */
export function prepareDatabase(stack: Stack, { shouldReset }: { shouldReset: boolean }): void {
  const env = getServerEnvironment(stack);
  mkdirSync(path.join(BUILD_DIRECTORY, stack.name), { recursive: true });
  runCommand(getServerProgram("python"), ["-m", "tefteri_dev.prepare_services", ...(shouldReset ? ["--reset"] : [])], {
    env,
  });
  runManagementCommand(["migrate", "--verbosity", "0"], env);
}

export function seedDemoCompany(stack: Stack): void {
  runManagementCommand(["seed_demo"], getServerEnvironment(stack));
}

/** Returns the commands of the API (HTTP and WebSocket), the worker, the scheduler and the stand-ins. */
export function getServerCommands(stack: Stack, apiOptions: string): ConcurrentlyCommandInput[] {
  const env = getServerEnvironment(stack);
  const apiPort = getPorts(stack.portOffset).api;
  const schedulePath = path.join(BUILD_DIRECTORY, stack.name, "celerybeat-schedule");
  const celery = ".venv/bin/celery --app config.celery --quiet";
  const serverCommands = {
    api: `.venv/bin/uvicorn config.asgi:application --port ${apiPort} --lifespan off --log-level warning ${apiOptions}`,
    worker: `${celery} worker --queues celery,bulk --pool threads --concurrency 8 --without-mingle --without-gossip`,
    scheduler: `${celery} beat --schedule "${schedulePath}"`,
  };
  return [
    ...Object.entries(serverCommands).map(([name, command]) => ({
      name,
      command,
      cwd: SERVER_DIRECTORY,
      env: { ...env, C_FORCE_ROOT: "true" },
    })),
    { name: "stand-ins", command: "tsx dev/stand-in/main.ts", env },
  ];
}

/** Runs `commands` until one exits or the user presses Ctrl-C, then stops the others. */
export async function runUntilStopped(commands: ConcurrentlyCommandInput[]): Promise<void> {
  const { result } = concurrently(commands, { killOthersOn: ["failure", "success"], killTimeout: 5000 });
  await result.catch(() => {
    process.exitCode = 1;
  });
}
