import { type BarcodeSettings, Camera as ExpoCamera, CameraView, type PermissionResponse } from "expo-camera";
import { useImperativeHandle, useRef } from "react";
import { Platform } from "react-native";

import type { BarcodeCameraProps, Camera, PermissionStatus, PhotoCameraProps } from "../types";

const JPEG_QUALITY = 0.5;
/** Android defaults to the camera's largest size, which can exceed the server's 50 megapixels. iOS has no such preset. */
const PICTURE_SIZE = Platform.select({ android: "2048x1536" });
const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: ["ean13", "ean8", "upc_a", "upc_e", "code128", "code39", "itf14", "qr"],
};

function getPermissionStatus({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) {
    return "granted";
  }
  return canAskAgain ? "denied" : "blocked";
}

function PhotoView({ ref, style, onReady, onError }: PhotoCameraProps) {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await cameraRef.current?.takePictureAsync({ quality: JPEG_QUALITY });
      if (picture === undefined) {
        throw new Error("takePhoto was called while the camera was not mounted.");
      }
      return { uri: picture.uri, name: "photo.jpg", mimeType: "image/jpeg" };
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={style}
      facing="back"
      pictureSize={PICTURE_SIZE}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

function BarcodeView({ style, isTorchEnabled, onScan, onError }: BarcodeCameraProps) {
  return (
    <CameraView
      style={style}
      facing="back"
      enableTorch={isTorchEnabled}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
    />
  );
}

export const camera: Camera = {
  getPermission: async () => getPermissionStatus(await ExpoCamera.getCameraPermissionsAsync()),
  requestPermission: async () => getPermissionStatus(await ExpoCamera.requestCameraPermissionsAsync()),
  PhotoView,
  BarcodeView,
};
