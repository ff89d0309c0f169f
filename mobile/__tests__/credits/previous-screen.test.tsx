import { fireEvent, screen } from "@testing-library/react-native";

import { renderScreen } from "@/__tests__/support";
import PreviousDocumentScreen from "@/app/(app)/documents/previous";

test("requires the number, the date and the MARK before it sends anything", async () => {
  const { api } = await renderScreen(PreviousDocumentScreen);

  await fireEvent.press(screen.getByRole("button", { name: "Συνέχεια" }));

  expect(await screen.findAllByRole("alert")).toHaveLength(3);
  expect(api.getRequests("POST /documents/previous")).toEqual([]);
});

test("offers only the types that can be credited", async () => {
  await renderScreen(PreviousDocumentScreen);

  await fireEvent.press(screen.getByRole("button", { name: /^Τύπος παραστατικού/ }));

  expect(await screen.findByText("Τιμολόγιο υπηρεσιών")).toBeOnTheScreen();
  expect(screen.queryByText("Συμπληρωματικό πώλησης")).toBeNull();
});
