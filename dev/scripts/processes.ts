import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import path from "node:path";

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, "../..");
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, "server");
export const DEV_APP_DIRECTORY = path.join(ROOT_DIRECTORY, "dev", "mobile");
export const BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, "build");

export function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Returns the path of a program in the server's virtual environment. */
export function getServerProgram(name: string): string {
  const programPath = path.join(SERVER_DIRECTORY, ".venv", "bin", name);
  if (!existsSync(programPath)) {
    exitWithMessage(`The server's packages are missing (no ${name} in server/.venv). Run: poetry -C server install`);
  }
  return programPath;
}

interface RunOptions {
  cwd?: string;
  env?: NodeJS.ProcessEnv;
}

/** Runs a command to completion, and exits with its status if it fails. */
export function runCommand(program: string, args: string[], { cwd = ROOT_DIRECTORY, env }: RunOptions = {}): void {
  const { status, error } = spawnSync(program, args, { cwd, env: { ...process.env, ...env }, stdio: "inherit" });
  if (error) exitWithMessage(`Cannot run ${program}: ${error.message}`);
  if (status !== 0) process.exit(status ?? 1);
}

export function runManagementCommand(args: string[], env: NodeJS.ProcessEnv): void {
  runCommand(getServerProgram("python"), ["manage.py", ...args], { cwd: SERVER_DIRECTORY, env });
}
