import "@/lib/i18n";

import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { closeDialog, confirmAction } from "@/components/ui/overlays/dialog-store";
import { DISMISSAL_TIMEOUT_MS, ESTIMATED_DISMISSAL_MS } from "@/components/ui/overlays/modal-dismissal";
import { OverlayHost } from "@/components/ui/overlays/OverlayHost";
import { OverlayModal } from "@/components/ui/overlays/OverlayModal";

// The preset's mock renders nothing while hidden, whereas iOS keeps the view until it emits `onDismiss`.
jest.mock("react-native/Libraries/Modal/Modal", () => {
  const { View } = jest.requireActual("react-native");
  return { __esModule: true, default: (props: object) => <View testID="modal" {...props} /> };
});

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

function NamedModal({ name, isOpen }: { name: string; isOpen: boolean }) {
  return (
    <OverlayModal key={name} isOpen={isOpen} aria-label={name}>
      <Text>{name}</Text>
    </OverlayModal>
  );
}

function ModalPair({ openName }: { openName: "first" | "second" | null }) {
  return ["first", "second"].map((name) => <NamedModal key={name} name={name} isOpen={name === openName} />);
}

async function switchToSecondModal(): Promise<void> {
  await render(<ModalPair openName="first" />);
  await fireEvent(screen.getByLabelText("first"), "show");
  await screen.rerender(<ModalPair openName="second" />);
}

beforeAll(() => jest.useFakeTimers());
afterEach(() => advanceTime(ESTIMATED_DISMISSAL_MS));

test("on iOS a modal that follows another is presented when the dismissal ends", async () => {
  await switchToSecondModal();
  await advanceTime(DISMISSAL_TIMEOUT_MS - 1);
  expect(screen.queryByText("second")).toBeNull();

  await fireEvent(screen.getByLabelText("first"), "dismiss");

  expect(screen.getByText("second")).toBeOnTheScreen();
});

test("on iOS a modal is presented after the timeout when the earlier one never reports its dismissal", async () => {
  await switchToSecondModal();

  await advanceTime(DISMISSAL_TIMEOUT_MS);

  expect(screen.getByText("second")).toBeOnTheScreen();
});

test("on iOS a modal that is closed while it waits is never presented", async () => {
  await switchToSecondModal();
  await screen.rerender(<ModalPair openName={null} />);

  await fireEvent(screen.getByLabelText("first"), "dismiss");

  expect(screen.getByLabelText("second")).toHaveProp("visible", false);
});

test("on iOS a modal that replaces an unmounted one is presented after the estimated dismissal", async () => {
  await render(<NamedModal name="first" isOpen />);
  await fireEvent(screen.getByLabelText("first"), "show");
  await screen.rerender(<NamedModal name="second" isOpen />);
  expect(screen.queryByText("second")).toBeNull();

  await advanceTime(ESTIMATED_DISMISSAL_MS);

  expect(screen.getByText("second")).toBeOnTheScreen();
});

test("on iOS a dialog resolves after its dismissal", async () => {
  const onAnswer = jest.fn();
  void confirmAction({ title: "Διαγραφή;", confirmLabel: "Διαγραφή" }).then(onAnswer);
  await render(<OverlayHost />);
  await fireEvent(screen.getByTestId("modal"), "show");
  await act(async () => closeDialog(true));
  await advanceTime(DISMISSAL_TIMEOUT_MS - 1);
  expect(onAnswer).not.toHaveBeenCalled();

  await fireEvent(screen.getByTestId("modal"), "dismiss");

  expect(onAnswer).toHaveBeenCalledWith(true);
});
