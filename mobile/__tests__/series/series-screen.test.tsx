import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createErrorReply, createPage, renderScreen } from "@/__tests__/support";
import SeriesScreen from "@/app/(app)/settings/series";
import type { Series } from "@/lib/api/series";

const USED_SERIES: Series = {
  id: "series",
  document_type: "1.1",
  code: "ΤΠ",
  kind: "standard",
  starting_number: 1,
  next_number: 145,
  is_default: true,
  is_archived: false,
  is_used: true,
};

function renderSeriesScreen(seriesList: Series[], createReply: object = USED_SERIES) {
  return renderScreen(SeriesScreen, { api: { "GET /series": createPage(seriesList), "POST /series": createReply } });
}

async function submitNewSeries(code: string) {
  await fireEvent.press(await screen.findByRole("button", { name: "Νέα σειρά" }));
  await fireEvent.press(screen.getByRole("button", { name: /^Τύπος παραστατικού/ }));
  await fireEvent.press(await screen.findByText("Τιμολόγιο πώλησης"));
  await fireEvent.changeText(screen.getByLabelText("Κωδικός σειράς"), code);
  await fireEvent.changeText(screen.getByLabelText("Πρώτος αριθμός"), "813");
  await fireEvent.press(screen.getByRole("button", { name: "Αποθήκευση" }));
}

test("creates a series with its starting number", async () => {
  const { api } = await renderSeriesScreen([]);

  await submitNewSeries("Α");

  await waitFor(() =>
    expect(api.getRequests("POST /series")[0]?.body).toMatchObject({
      document_type: "1.1",
      code: "Α",
      starting_number: 813,
    }),
  );
});

test("refuses a code with a space", async () => {
  await renderSeriesScreen([]);

  await submitNewSeries("Α Β");

  expect(await screen.findByText(/χωρίς κενά\.$/)).toBeOnTheScreen();
});

test("shows a taken code at its field", async () => {
  await renderSeriesScreen([], createErrorReply(400, { code: "series_code_taken", attr: "code" }));

  await submitNewSeries("Α");

  expect(await screen.findByText(/^Υπάρχει ήδη σειρά/)).toBeOnTheScreen();
});

test("a used series has no field for its starting number", async () => {
  await renderSeriesScreen([USED_SERIES]);

  await fireEvent.press(await screen.findByText(/^Σειρά ΤΠ/));

  expect(screen.getByText(/^Η σειρά έχει χρησιμοποιηθεί/)).toBeOnTheScreen();
  expect(screen.queryByLabelText("Πρώτος αριθμός")).toBeNull();
});

test("a register's series cannot be opened", async () => {
  await renderSeriesScreen([{ ...USED_SERIES, code: "Τ1", kind: "device", is_default: false }]);

  await screen.findByText(/^Σειρά Τ1/);

  expect(screen.queryByRole("button", { name: /Σειρά Τ1/ })).toBeNull();
});
