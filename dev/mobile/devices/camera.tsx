import { useEffect, useImperativeHandle, useRef } from "react";
import { TextInput, View } from "react-native";

import type { BarcodeCameraProps, Camera, PermissionStatus, PhotoCameraProps } from "@/lib/devices";

import { createLocalFile } from "./files";

/** Set this localStorage key to `denied` or `blocked` to refuse the camera permission. */
const PERMISSION_STORAGE_KEY = "dev.camera-permission";

async function getPermission(): Promise<PermissionStatus> {
  const status = localStorage.getItem(PERMISSION_STORAGE_KEY);
  return status === "denied" || status === "blocked" ? status : "granted";
}

function drawParcel(canvas: HTMLCanvasElement | null): void {
  const context = canvas?.getContext("2d");
  const rectangles = [
    ["#cfd6dc", 0, 0, 960, 480],
    ["#8d8578", 0, 480, 960, 240],
    ["#c99a5b", 290, 270, 380, 300],
    ["#e6cfa3", 450, 270, 60, 300],
    ["#ffffff", 540, 450, 100, 80],
  ] as const;
  for (const [color, x, y, width, height] of rectangles) {
    Object.assign(context ?? {}, { fillStyle: color });
    context?.fillRect(x, y, width, height);
  }
}

function PhotoView({ ref, style, onReady }: PhotoCameraProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);

  useEffect(() => {
    drawParcel(canvasRef.current);
    onReady?.();
  }, [onReady]);

  useImperativeHandle(ref, () => ({
    takePhoto: () =>
      new Promise((resolve) =>
        canvasRef.current?.toBlob((blob) => resolve(createLocalFile(blob ?? new Blob(), "photo.jpg")), "image/jpeg"),
      ),
  }));

  return (
    <View style={style}>
      <canvas
        ref={canvasRef}
        width={960}
        height={720}
        style={{ position: "absolute", width: "100%", height: "100%", objectFit: "cover" }}
      />
    </View>
  );
}

/** A barcode typed here, followed by Enter, counts as scanned. */
function BarcodeView({ style, onScan }: BarcodeCameraProps) {
  return (
    <View style={[{ backgroundColor: "#30363d" }, style]}>
      <TextInput
        aria-label="Camera stand-in"
        placeholder="Barcode + Enter"
        placeholderTextColor="#b4c2d0"
        style={{ padding: 12, color: "#ffffff" }}
        onSubmitEditing={({ nativeEvent }) => onScan(nativeEvent.text)}
      />
    </View>
  );
}

export const camera: Camera = { getPermission, requestPermission: getPermission, PhotoView, BarcodeView };
