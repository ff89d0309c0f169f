/** The scenarios that the server's tests run too, so that both give the same figures. */
import axios from "axios";

import { createFakeDevices } from "@/__tests__/support/fake-devices";
import { getToday } from "@/lib/format";
import { createTrialAdapter } from "@/lib/trial/adapter";
import { createEmptyState } from "@/lib/trial/state";

import vectors from "../../../test/vectors/scenarios.json";

interface Step {
  request: string;
  query?: object;
  body?: object;
  saveAs?: string;
  expected?: object;
  expectedError?: string;
}

function getChild(value: unknown, key: string): unknown {
  return Object(value)[key];
}

function resolveReferences(step: Step, replies: object): Step {
  const resolve = (_reference: string, path: string) => String(path.split(".").reduce(getChild, replies));
  return JSON.parse(JSON.stringify(step).replace(/\{([\w.]+)\}/g, resolve));
}

function parseQuantities(reply: unknown): unknown {
  return JSON.parse(JSON.stringify(reply), (key, value) => (key.endsWith("quantity") ? Number(value) : value));
}

test.each(vectors.scenarios)("$name", async ({ steps }) => {
  const storage = { loadState: async () => createEmptyState(), saveState: async () => {} };
  const client = axios.create({ adapter: createTrialAdapter({ devices: createFakeDevices(), ...storage }) });
  const replies: Record<string, unknown> = { today: getToday() };

  for (const rawStep of [...vectors.setup, ...steps]) {
    const { request, query, body, saveAs, expected = {}, expectedError } = resolveReferences(rawStep, replies);
    const [method, url] = request.split(" ");

    const { data } = await client.request({ method, url, params: query, data: body }).catch((error) => {
      if (!axios.isAxiosError(error) || !error.response) throw error;
      return error.response;
    });

    expect({ request, errorCode: data.errors?.[0].code, reply: parseQuantities(data) }).toMatchObject({
      request,
      errorCode: expectedError,
      reply: expected,
    });
    if (saveAs) replies[saveAs] = data;
  }
});
