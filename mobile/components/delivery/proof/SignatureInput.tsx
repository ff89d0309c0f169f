import { useTranslation } from "react-i18next";

import { Button, VStack } from "@/components/ui";
import type { LocalFile } from "@/lib/devices";
import { useDisclosure } from "@/lib/hooks/use-disclosure";

import { ProofImage } from "./ProofImage";
import { SignatureSheet } from "./SignatureSheet";

interface SignatureInputProps {
  value: LocalFile | null;
  onChange: (signature: LocalFile) => void;
}

/** The pad opens in a sheet, where a stroke cannot scroll the form or swipe back from it. */
export function SignatureInput({ value, onChange }: SignatureInputProps) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  return (
    <VStack gap="sm">
      {value && <ProofImage kind="signature" uri={value.uri} label={t("delivery.proof.signature")} />}
      <Button
        variant="secondary"
        icon="pencil"
        label={t(value ? "delivery.proof.signAgain" : "delivery.proof.sign")}
        onPress={sheet.open}
      />
      {sheet.isOpen && <SignatureSheet onClose={sheet.close} onSign={onChange} />}
    </VStack>
  );
}
