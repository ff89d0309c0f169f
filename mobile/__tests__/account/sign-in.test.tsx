import { act, screen, waitFor } from "@testing-library/react-native";

import { createErrorReply, type FakeRoutes, NETWORK_FAILURE, renderScreen } from "@/__tests__/support";
import SignInScreen from "@/app/(auth)/sign-in";
import VerifyScreen from "@/app/(auth)/verify";
import { useSessionStore } from "@/lib/store/session";

import { pressButton, typeText } from "./fixtures";

const EMAIL = "eleni@example.gr";
const SIGN_IN_REPLY = { token: "new-token", user: { id: "user-2", email: EMAIL, display_name: "" } };

function renderVerifyScreen(api: FakeRoutes) {
  return renderScreen(VerifyScreen, { role: null, route: "verify", url: `/verify?email=${EMAIL}`, api });
}

test("the code is requested for the trimmed, lowercase address", async () => {
  const { api, getPathname } = await renderScreen(SignInScreen, { role: null, api: { "POST /auth/code": null } });

  await typeText("Email", " Eleni@Example.gr ");
  await pressButton("Αποστολή κωδικού");

  await waitFor(() => expect(getPathname()).toBe("/verify"));
  expect(api.getRequests("POST /auth/code")[0]?.body).toEqual({ email: EMAIL });
});

test("an invalid address is refused without a request", async () => {
  const { api } = await renderScreen(SignInScreen, { role: null });

  await typeText("Email", "eleni");
  await pressButton("Αποστολή κωδικού");

  expect(await screen.findByText("Γράψτε μια έγκυρη διεύθυνση email.")).toBeOnTheScreen();
  expect(api.getRequests("POST /auth/code")).toEqual([]);
});

test("an unreachable server offers a retry", async () => {
  await renderScreen(SignInScreen, { role: null, api: { "POST /auth/code": NETWORK_FAILURE } });

  await typeText("Email", EMAIL);
  await pressButton("Αποστολή κωδικού");

  expect(await screen.findByText(/Δεν υπάρχει σύνδεση με τον διακομιστή/)).toBeOnTheScreen();
  expect(await screen.findByRole("button", { name: "Δοκιμάστε ξανά" })).toBeOnTheScreen();
});

test("a pasted code signs in without a further tap", async () => {
  const { api } = await renderVerifyScreen({ "POST /auth/verify": SIGN_IN_REPLY });

  await typeText("Κωδικός σύνδεσης", "123 456");

  await waitFor(() => expect(useSessionStore.getState().token).toBe("new-token"));
  expect(api.getRequests("POST /auth/verify")[0]?.body).toEqual({
    email: EMAIL,
    code: "123456",
    device_name: "Test phone",
  });
});

test("an incorrect code is cleared, with the remaining attempts", async () => {
  const reply = createErrorReply(400, { code: "sign_in_code_incorrect", params: { remaining_attempts: 4 } });
  await renderVerifyScreen({ "POST /auth/verify": reply });

  await typeText("Κωδικός σύνδεσης", "123456");

  expect(await screen.findByText(/απομένουν: 4/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Κωδικός σύνδεσης")).toHaveDisplayValue("");
});

test("a code is kept for another attempt after a connection failure", async () => {
  const { api } = await renderVerifyScreen({ "POST /auth/verify": NETWORK_FAILURE });
  await typeText("Κωδικός σύνδεσης", "123456");
  await screen.findByText(/Δεν υπάρχει σύνδεση με τον διακομιστή/);

  api.routes["POST /auth/verify"] = SIGN_IN_REPLY;
  await pressButton("Σύνδεση");

  await waitFor(() => expect(useSessionStore.getState().token).toBe("new-token"));
});

test("a lock-out says how long it lasts", async () => {
  const reply = createErrorReply(429, { code: "sign_in_locked", params: { minutes: 15 } });
  await renderVerifyScreen({ "POST /auth/verify": reply });

  await typeText("Κωδικός σύνδεσης", "123456");

  expect(await screen.findByText(/σε 15 λεπτά\./)).toBeOnTheScreen();
});

test("a new code can be requested after thirty seconds", async () => {
  const { api } = await renderVerifyScreen({ "POST /auth/code": null });
  expect(screen.getByText("Νέος κωδικός σε 30 δευτ.")).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTime(30_000));
  await pressButton("Αποστολή νέου κωδικού");

  expect(await screen.findByText("Νέος κωδικός σε 30 δευτ.")).toBeOnTheScreen();
  expect(api.getRequests("POST /auth/code")).toHaveLength(1);
});
