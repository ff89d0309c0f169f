import { onlineManager } from "@tanstack/react-query";

import { setApiAdapter } from "@/lib/api/client";
import { useOutboxStore } from "@/lib/offline/outbox";
import { type Role, useSessionStore } from "@/lib/store/session";

import { createFakeApi, type FakeApi, type FakeRoutes } from "./fake-api";

export const TEST_USER = { id: "user-1", email: "maria@example.gr", displayName: "Μαρία Νικολάου" };
export const TEST_COMPANY = { id: "company-1", name: "Παντοπωλείο Αθηνά" };

/** Signs in to TEST_COMPANY with `role`, or signs out when it is null, and answers requests from `routes`. */
export function startTestSession(routes: FakeRoutes = {}, role: Role | null = "admin"): FakeApi {
  const api = createFakeApi(routes);
  setApiAdapter(api.adapter);
  useSessionStore.setState({
    ...useSessionStore.getInitialState(),
    isRestored: true,
    ...(role && { token: "test-token", user: TEST_USER, company: { ...TEST_COMPANY, role } }),
  });
  return api;
}

beforeEach(() => {
  onlineManager.setOnline(true);
  useOutboxStore.setState(useOutboxStore.getInitialState());
});
