import "@/lib/i18n";

import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { camera } from "@/lib/devices/native/camera";
import { DatePicker } from "@/lib/devices/native/DatePicker";
import { PdfView } from "@/lib/devices/native/PdfView";

jest.mock("@react-native-community/datetimepicker", () => {
  const { View } = jest.requireActual("react-native");
  return { __esModule: true, default: (props: object) => <View testID="picker" {...props} /> };
});
jest.mock("expo-camera", () => {
  const { View } = jest.requireActual("react-native");
  return { CameraView: (props: object) => <View testID="camera" {...props} /> };
});
jest.mock("react-native-webview", () => ({ WebView: jest.requireActual("react-native").View }));
jest.mock("expo-asset", () => ({ Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: "" }) }) } }));
jest.mock("expo-file-system", () => ({
  File: class {
    text = async () => "<script>__PDF_BASE64__</script>";
    base64 = async () => "JVBERg==";
  },
}));

test("iOS shows the PDF file and Android shows the bundled viewer with the PDF inside", async () => {
  const file = { uri: "file:///invoice.pdf", name: "invoice.pdf", mimeType: "application/pdf" };

  await render(
    <QueryClientProvider client={new QueryClient()}>
      <PdfView file={file} accessibilityLabel="PDF" />
    </QueryClientProvider>,
  );

  expect((await screen.findByLabelText("PDF")).props.source).toEqual(
    Platform.select<object>({ ios: { uri: "file:///invoice.pdf" }, android: { html: "<script>JVBERg==</script>" } }),
  );
});

test("the date picker reports the confirmed date once", async () => {
  const onSelect = jest.fn();
  await render(<DatePicker mode="date" value={new Date(2027, 0, 1)} onSelect={onSelect} onCancel={() => {}} />);

  await fireEvent(screen.getByTestId("picker"), "valueChange", {}, new Date(2027, 0, 9));
  if (Platform.OS === "ios") {
    await fireEvent.press(screen.getByText("Έτοιμο"));
  }

  expect(onSelect.mock.calls).toEqual([[new Date(2027, 0, 9)]]);
});

test("only Android limits the size of a photo", async () => {
  await render(<camera.PhotoView ref={null} />);

  expect(screen.getByTestId("camera").props.pictureSize).toBe(Platform.select({ android: "2048x1536" }));
});
