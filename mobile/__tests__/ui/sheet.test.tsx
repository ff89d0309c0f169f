import { act, fireEvent, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { useReducedMotion } from "react-native-reanimated";

import { SelectSheet, Sheet, type SheetProps, Text } from "@/components/ui";
import { CLOSE_TIMING } from "@/components/ui/overlays/use-sheet-transition";

import { renderScreen } from "../support";

const waitForClosingAnimation = () => act(() => jest.advanceTimersByTimeAsync(2 * CLOSE_TIMING.duration));

async function renderSheet(props: Partial<SheetProps> = {}) {
  const onClose = jest.fn();
  await renderScreen(() => (
    <Sheet isOpen title="Γραμμή" onClose={onClose} {...props}>
      <Text>Περιεχόμενο</Text>
    </Sheet>
  ));
  return onClose;
}

async function dragDown(translationY: number, velocityY = 0) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId("sheet-drag"), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationY },
      { state: State.END, translationY, velocityY },
    ]),
  );
  await waitForClosingAnimation();
}

beforeEach(() => jest.mocked(useReducedMotion).mockReturnValue(false));

test("a sheet closes after its animation", async () => {
  const onClose = await renderSheet();

  await fireEvent.press(screen.getByRole("button", { name: "Κλείσιμο" }));

  expect(onClose).not.toHaveBeenCalled();
  await waitForClosingAnimation();
  expect(onClose).toHaveBeenCalledTimes(1);
});

test("with reduced motion a sheet closes at once", async () => {
  jest.mocked(useReducedMotion).mockReturnValue(true);
  const onClose = await renderSheet();

  await fireEvent.press(screen.getByRole("button", { name: "Κλείσιμο" }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

test.each([
  { name: "a long drag closes the sheet", distance: 150, velocity: 0, expectedCallCount: 1 },
  { name: "a fast swipe closes the sheet", distance: 30, velocity: 1500, expectedCallCount: 1 },
  { name: "a short, slow drag leaves the sheet open", distance: 30, velocity: 0, expectedCallCount: 0 },
])("$name", async ({ distance, velocity, expectedCallCount }) => {
  const onClose = await renderSheet();

  await dragDown(distance, velocity);

  expect(onClose).toHaveBeenCalledTimes(expectedCallCount);
});

test("a swipe asks before it discards unsaved changes", async () => {
  const onClose = await renderSheet({ hasUnsavedChanges: true });

  await dragDown(150);
  await fireEvent.press(screen.getByRole("button", { name: "Συνέχεια επεξεργασίας" }));
  await waitForClosingAnimation();

  expect(onClose).not.toHaveBeenCalled();
});

test("a second tap during the closing animation selects nothing", async () => {
  const onSelect = jest.fn();
  const options = [
    { value: "cash", label: "Μετρητά" },
    { value: "card", label: "Κάρτα" },
  ];
  await renderScreen(() => (
    <SelectSheet isOpen title="Πληρωμή" options={options} onSelect={onSelect} onClose={jest.fn()} />
  ));

  await fireEvent.press(screen.getByRole("radio", { name: "Μετρητά" }));
  await fireEvent.press(screen.getByRole("radio", { name: "Κάρτα" }));
  await waitForClosingAnimation();

  expect(onSelect.mock.calls).toEqual([["cash"]]);
});
