import { DEV_PORT_OFFSET, getLoopbackUrl, getPorts, TEST_PORT_OFFSET } from "../../dev/scripts/ports";

/** With USE_DEV_STACK=1 the tests drive a running `npm run dev` and skip the web export. */
export const USES_DEV_STACK = process.env.USE_DEV_STACK === "1";

const ports = getPorts(USES_DEV_STACK ? DEV_PORT_OFFSET : TEST_PORT_OFFSET);

export const APP_URL = getLoopbackUrl(ports.app);
export const API_URL = `${getLoopbackUrl(ports.api)}/api/v1`;
export const INBOX_URL = getLoopbackUrl(ports.inbox);
export const STAND_IN_URLS = {
  provider: getLoopbackUrl(ports.provider),
  card: getLoopbackUrl(ports.card),
  model: getLoopbackUrl(ports.model),
};
