import { create as createQrCode } from "qrcode";

/** Returns the SVG path of the QR code of `value`, in a square whose side is `moduleCount` units. */
export function createQrCodePath(value: string): { path: string; moduleCount: number } {
  const { size, data } = createQrCode(value).modules;
  const squares = Array.from(data, (isDark, index) =>
    isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : "",
  );
  return { path: squares.join(""), moduleCount: size };
}
