const BASE_PORTS = {
  api: 8000,
  provider: 8011,
  card: 8012,
  model: 8013,
  inbox: 8014,
  smtp: 8015,
  app: 8081,
};

export type Ports = typeof BASE_PORTS;

export const LOOPBACK_HOST = "127.0.0.1";

/** Moves every port of `npm run dev`, so that two checkouts can run side by side. */
export const DEV_PORT_OFFSET = Number(process.env.PORT_OFFSET ?? 0);

export const TEST_PORT_OFFSET = DEV_PORT_OFFSET + 100;

export function getPorts(portOffset: number): Ports {
  return Object.fromEntries(Object.entries(BASE_PORTS).map(([name, port]) => [name, port + portOffset])) as Ports;
}

export function getLoopbackUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}
