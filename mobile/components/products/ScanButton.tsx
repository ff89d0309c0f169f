import { useTranslation } from "react-i18next";

import { BarcodeScannerSheet } from "@/components/scanner/BarcodeScannerSheet";
import { IconButton } from "@/components/ui";
import { useDisclosure } from "@/lib/hooks/use-disclosure";

/** A field's trailing button that reads one barcode with the camera. */
export function ScanButton({ onScan }: { onScan: (barcode: string) => void }) {
  const { t } = useTranslation();
  const scanner = useDisclosure();

  function finishScan(barcode: string) {
    scanner.close();
    onScan(barcode);
  }

  return (
    <>
      <IconButton icon="barcode-outline" label={t("products.scanBarcode")} onPress={scanner.open} />
      <BarcodeScannerSheet isOpen={scanner.isOpen} onClose={scanner.close} onScan={finishScan} />
    </>
  );
}
