import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, EmptyState, Sheet } from "@/components/ui";
import { useDevices } from "@/lib/devices";
import { useCameraPermission } from "@/lib/hooks/use-camera-permission";
import { createStyles, sizes } from "@/lib/theme";

/** A barcode counts again only after it has been out of view for this long. */
const RESCAN_DELAY_MS = 1_200;
const VIEWFINDER_HEIGHT = 240;

interface BarcodeScannerSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** The sheet stays open for the next barcode unless this closes it. */
  onScan: (barcode: string) => void;
  footer?: ReactNode;
}

function Viewfinder({ onScan }: Pick<BarcodeScannerSheetProps, "onScan">) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { camera, haptics } = useDevices();
  const { status, requestAgain } = useCameraPermission();
  const [isTorchEnabled, setIsTorchEnabled] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const lastSeenTimes = useRef(new Map<string, number>());

  function handleScan(barcode: string) {
    const lastSeenTime = lastSeenTimes.current.get(barcode) ?? 0;
    lastSeenTimes.current.set(barcode, Date.now());
    if (Date.now() - lastSeenTime > RESCAN_DELAY_MS) {
      haptics.notifySelection();
      onScan(barcode);
    }
  }

  if (hasFailed) return <EmptyState icon="camera-outline" tone="danger" title={t("scanner.failed")} />;
  if (status === null) return <View style={styles.viewfinder} />;
  if (status !== "granted") {
    return (
      <EmptyState
        icon="camera-outline"
        title={t("scanner.permissionTitle")}
        message={t("scanner.permissionMessage")}
        action={{ label: t(status === "blocked" ? "scanner.openSettings" : "scanner.allow"), onPress: requestAgain }}
      />
    );
  }
  return (
    <>
      <View style={styles.viewfinder}>
        <camera.BarcodeView
          style={styles.camera}
          isTorchEnabled={isTorchEnabled}
          onScan={handleScan}
          onError={() => setHasFailed(true)}
        />
        <View style={styles.frame} />
      </View>
      <Button
        variant="secondary"
        size="small"
        icon={isTorchEnabled ? "flashlight" : "flashlight-outline"}
        label={t(isTorchEnabled ? "scanner.torchOff" : "scanner.torchOn")}
        onPress={() => setIsTorchEnabled(!isTorchEnabled)}
      />
    </>
  );
}

export function BarcodeScannerSheet({ onScan, ...sheetProps }: BarcodeScannerSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps} title={t("scanner.title")} subtitle={t("scanner.hint")}>
      <Viewfinder onScan={onScan} />
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({
  viewfinder: { height: VIEWFINDER_HEIGHT, backgroundColor: colors.ink },
  camera: { flex: 1 },
  frame: {
    position: "absolute",
    top: "25%",
    bottom: "25%",
    left: "12%",
    right: "12%",
    borderWidth: sizes.stripe,
    borderColor: colors.accent,
    pointerEvents: "none",
  },
}));
