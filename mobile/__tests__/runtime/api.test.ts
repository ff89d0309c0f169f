import { onlineManager } from "@tanstack/react-query";
import { createFormControl } from "react-hook-form";

import { createErrorReply, FakeFailure, NETWORK_FAILURE } from "@/__tests__/support/fake-api";
import { startTestSession, TEST_USER } from "@/__tests__/support/session";
import { apiClient } from "@/lib/api/client";
import { applyErrorToForm, getErrorMessage } from "@/lib/api/errors";
import { monitorConnection } from "@/lib/api/online";
import { buildUrl } from "@/lib/api/request";
import { requireHttpsUrl } from "@/lib/api/server-url";
import { t } from "@/lib/i18n";
import { useSessionStore } from "@/lib/store/session";

function getRequestError(reply: FakeFailure): Promise<unknown> {
  startTestSession({ "GET /contacts": reply });
  return apiClient.get("/contacts").catch((error: unknown) => error);
}

afterEach(() => jest.useRealTimers());

test("a request names the user and the company", async () => {
  const api = startTestSession({ "GET /contacts": {} });

  await apiClient.get("/contacts");

  expect(api.getRequests("GET /contacts")[0]?.headers).toMatchObject({
    Authorization: "Bearer test-token",
    "X-Company-Id": "company-1",
  });
});

test("a refused token ends the session", async () => {
  await getRequestError(createErrorReply(401, { code: "authentication_failed" }));

  expect(useSessionStore.getState()).toMatchObject({ token: null, hasExpired: true });
});

test("a late refusal of the previous token keeps the new session", async () => {
  startTestSession({ "GET /contacts": createErrorReply(401, { code: "authentication_failed" }) });

  const request = apiClient.get("/contacts").catch(() => {});
  useSessionStore.getState().signIn({ token: "new-token", user: TEST_USER });
  await request;

  expect(useSessionStore.getState().token).toBe("new-token");
});

test("path values are URL-encoded", () => {
  expect(buildUrl("/contacts/{id}/statement", { id: "../1?" })).toBe("/contacts/..%2F1%3F/statement");
});

test.each([undefined, "", "http://api.example.gr", "api.example.gr"])("production refuses the address %s", (url) => {
  expect(() => requireHttpsUrl(url)).toThrow("must be an https:// address");
});

test.each([
  [NETWORK_FAILURE, t("errors.network")],
  [new FakeFailure(502, "<html>Bad Gateway</html>"), t("errors.server")],
  [createErrorReply(400, { code: "code_of_a_newer_server" }), t("errors.unknown")],
  [createErrorReply(403, { code: "permission_denied" }), t("errors.permission_denied")],
])("the reply %j has a Greek message", async (reply, expectedMessage) => {
  expect(getErrorMessage(await getRequestError(reply))).toBe(expectedMessage);
});

test("an error goes to its field, and one with no field is returned", async () => {
  const form = createFormControl({ defaultValues: { lines: [{ quantity: "" }] } });
  const error = await getRequestError(
    createErrorReply(400, { code: "required", attr: "lines.0.quantity" }, { code: "invalid", attr: "series_id" }),
  );

  const rootMessage = applyErrorToForm(error, form);

  expect(form.getFieldState("lines.0.quantity").error?.message).toBe(t("errors.required"));
  expect(rootMessage).toBe(t("errors.invalid"));
});

test("a connected device is offline until the server answers again", async () => {
  jest.useFakeTimers();
  const api = startTestSession({ "GET /contacts": NETWORK_FAILURE, "GET /health": NETWORK_FAILURE });
  const stopMonitoring = monitorConnection({ subscribe: () => () => {} });

  await apiClient.get("/contacts").catch(() => {});
  await jest.advanceTimersByTimeAsync(0);
  const wasOnline = onlineManager.isOnline();
  api.routes["GET /health"] = {};
  await jest.advanceTimersByTimeAsync(5_000);
  stopMonitoring();

  expect([wasOnline, onlineManager.isOnline()]).toEqual([false, true]);
});
