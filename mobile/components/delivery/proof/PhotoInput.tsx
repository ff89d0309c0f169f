import { useCallback, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button, HStack, Notice, VStack } from "@/components/ui";
import { type LocalFile, type PhotoCameraHandle, useDevices } from "@/lib/devices";
import { useCameraPermission } from "@/lib/hooks/use-camera-permission";

import { ProofFrame, ProofImage } from "./ProofImage";

function Viewfinder({ onCapture }: { onCapture: (photo: LocalFile) => void }) {
  const { t } = useTranslation();
  const { camera } = useDevices();
  const cameraRef = useRef<PhotoCameraHandle>(null);
  const [state, setState] = useState<"starting" | "ready" | "failed">("starting");
  const markReady = useCallback(() => setState("ready"), []);

  async function takePhoto(): Promise<void> {
    const photo = await cameraRef.current?.takePhoto();
    if (photo) {
      onCapture(photo);
    }
  }

  if (state === "failed") {
    const retryAction = { label: t("common.retry"), onPress: () => setState("starting") };
    return <Notice tone="danger" message={t("delivery.proof.cameraFailed")} action={retryAction} />;
  }
  return (
    <VStack gap="sm">
      <ProofFrame kind="photo">
        <camera.PhotoView
          ref={cameraRef}
          style={StyleSheet.absoluteFill}
          onReady={markReady}
          onError={() => setState("failed")}
        />
      </ProofFrame>
      <Button
        variant="solid"
        icon="camera"
        label={t("delivery.proof.takePhoto")}
        disabled={state !== "ready"}
        onPress={takePhoto}
      />
    </VStack>
  );
}

interface PhotoInputProps {
  value: LocalFile | null;
  onChange: (photo: LocalFile | null) => void;
}

export function PhotoInput({ value, onChange }: PhotoInputProps) {
  const { t } = useTranslation();
  const { links } = useDevices();
  const { status, requestAgain } = useCameraPermission();

  if (value) {
    return (
      <VStack gap="sm">
        <ProofImage kind="photo" uri={value.uri} label={t("delivery.proof.photo")} />
        <Button
          variant="secondary"
          icon="refresh"
          label={t("delivery.proof.retakePhoto")}
          onPress={() => onChange(null)}
        />
      </VStack>
    );
  }
  if (status === null) {
    return <ProofFrame kind="photo" />;
  }
  if (status === "granted") {
    return <Viewfinder onCapture={onChange} />;
  }
  return (
    <Notice
      tone="warning"
      icon="camera"
      title={t("delivery.proof.permissionTitle")}
      message={t("delivery.proof.permissionMessage")}
    >
      <HStack style={{ flexWrap: "wrap" }}>
        {status === "denied" && (
          <Button variant="solid" size="small" label={t("delivery.proof.allowCamera")} onPress={requestAgain} />
        )}
        <Button
          variant="secondary"
          size="small"
          label={t("delivery.proof.openSettings")}
          onPress={() => links.openSettings()}
        />
      </HStack>
    </Notice>
  );
}
