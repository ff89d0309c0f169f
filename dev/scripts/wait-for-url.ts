import { setTimeout } from "node:timers/promises";

const POLL_INTERVAL_MS = 200;

/** Resolves once a GET of `url` succeeds. */
export async function waitForUrl(url: string, timeoutMs = 120_000): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) return;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`${url} did not answer within ${timeoutMs} ms.`);
}
