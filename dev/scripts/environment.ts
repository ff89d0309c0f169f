import { userInfo } from "node:os";
import path from "node:path";

import { DEV_PORT_OFFSET, getLoopbackUrl, getPorts, LOOPBACK_HOST } from "./ports";
import { BUILD_DIRECTORY, ROOT_DIRECTORY } from "./processes";

/** What keeps one running copy of the server apart from another. */
export interface Stack {
  name: string;
  portOffset: number;
  databaseUrl: string;
  redisUrl: string;
}

export const DATABASE_URL = process.env.DATABASE_URL ?? `postgres://${userInfo().username}@localhost:5432/tefteri`;
export const REDIS_URL = process.env.REDIS_URL ?? "redis://localhost:6379/0";

const REDIS_DATABASE_COUNT = 16;

/** Returns a stack on the same PostgreSQL and Redis servers, with a database of its own on each. */
export function createSeparateStack(name: string, portOffset: number, redisDatabaseOffset: number): Stack {
  const databaseUrl = new URL(DATABASE_URL);
  databaseUrl.pathname += `_${name}`;
  const redisUrl = new URL(REDIS_URL);
  redisUrl.pathname = `/${(Number(redisUrl.pathname.slice(1)) + redisDatabaseOffset) % REDIS_DATABASE_COUNT}`;
  return { name, portOffset, databaseUrl: databaseUrl.href, redisUrl: redisUrl.href };
}

/** Returns the server's environment variables, with development secrets and the stand-ins' addresses. */
export function getServerEnvironment(stack: Stack): Record<string, string> {
  const ports = getPorts(stack.portOffset);
  return {
    DJANGO_SETTINGS_MODULE: "tefteri_dev.settings",
    PYTHONPATH: path.join(ROOT_DIRECTORY, "dev", "server"),
    PYTHONUNBUFFERED: "1",
    PORT_OFFSET: String(stack.portOffset),
    DATABASE_URL: stack.databaseUrl,
    DATABASE_SSL_MODE: "prefer",
    DATABASE_POOL_SIZE: "10",
    REDIS_URL: stack.redisUrl,
    SECRET_KEY: "development-secret-key",
    CREDENTIAL_KEYS: Buffer.from("development-credential-key-00000").toString("base64"),
    ALLOWED_HOSTS: "*",
    HTTPS_ONLY: "false",
    LOG_LEVEL: "WARNING",
    MEDIA_ROOT: path.join(BUILD_DIRECTORY, stack.name, "media"),
    EMAIL_HOST: LOOPBACK_HOST,
    EMAIL_PORT: String(ports.smtp),
    EMAIL_USE_TLS: "false",
    DEFAULT_FROM_EMAIL: "Tefteri <no-reply@example.test>",
    PROVIDER_URL: getLoopbackUrl(ports.provider),
    PROVIDER_NAME: "Δοκιμαστικός Πάροχος",
    PROVIDER_WEBSITE: "https://provider.example.test",
    PROVIDER_LICENSE: "TEST-0001",
    CARD_GATEWAY_URL: getLoopbackUrl(ports.card),
    CARD_GATEWAY_KEY: "development-gateway-key",
    LANGUAGE_MODEL_URL: `${getLoopbackUrl(ports.model)}/v1`,
    LANGUAGE_MODEL_NAME: "stand-in",
    SIGN_IN_CODES_PER_EMAIL_PER_HOUR: "1000",
    SIGN_IN_CODES_PER_IP_PER_HOUR: "10000",
    REQUESTS_PER_USER_PER_MINUTE: "1000000",
  };
}

export const DEV_STACK: Stack = {
  name: "dev",
  portOffset: DEV_PORT_OFFSET,
  databaseUrl: DATABASE_URL,
  redisUrl: REDIS_URL,
};
