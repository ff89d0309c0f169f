import "@/lib/i18n";

import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { closeDialog, confirmAction } from "@/components/ui/overlays/dialog-store";
import { DISMISSAL_DURATION_MS, trackPresentedModal } from "@/components/ui/overlays/modal-dismissal";
import { OverlayModal } from "@/components/ui/overlays/OverlayModal";

const waitForDismissal = () => act(() => jest.advanceTimersByTimeAsync(DISMISSAL_DURATION_MS));

function NamedModal({ name }: { name: string }) {
  return (
    <OverlayModal key={name} aria-label={name}>
      <Text>{name}</Text>
    </OverlayModal>
  );
}

beforeAll(() => jest.useFakeTimers());
afterEach(waitForDismissal);

test("on iOS a modal that replaces another is presented after the dismissal", async () => {
  await render(<NamedModal name="first" />);
  await fireEvent(screen.getByLabelText("first"), "show");

  await screen.rerender(<NamedModal name="second" />);

  expect(screen.queryByText("second")).toBeNull();
  await waitForDismissal();
  expect(screen.getByText("second")).toBeOnTheScreen();
});

test("on iOS a dialog resolves after its dismissal", async () => {
  const onAnswer = jest.fn();
  void confirmAction({ title: "Διαγραφή;", confirmLabel: "Διαγραφή" }).then(onAnswer);
  const stopTracking = trackPresentedModal();

  closeDialog(true);
  await act(async () => stopTracking());

  expect(onAnswer).not.toHaveBeenCalled();
  await waitForDismissal();
  expect(onAnswer).toHaveBeenCalledWith(true);
});
