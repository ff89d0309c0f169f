import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { TextInputInstance } from "react-native";

/** The code of a payment or refund that was made outside the gateway. Spread `inputProps` on an `Input`. */
export function useApprovalCode() {
  const { t } = useTranslation();
  const ref = useRef<TextInputInstance>(null);
  const [text, setText] = useState("");
  const [wasValidated, setWasValidated] = useState(false);
  const code = text.trim();

  /** Returns false, shows the error and focuses the input if the code is empty. */
  function validateCode(): boolean {
    setWasValidated(true);
    if (code === "") ref.current?.focus();
    return code !== "";
  }

  const inputProps = {
    ref,
    label: t("pos.payment.approvalCode"),
    value: text,
    error: wasValidated && code === "" ? t("errors.approval_code_required") : undefined,
    onChangeText: setText,
    autoCapitalize: "characters",
    autoCorrect: false,
    maxLength: 100,
  } as const;
  return { code, validateCode, inputProps };
}
