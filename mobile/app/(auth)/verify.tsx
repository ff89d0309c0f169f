import { Redirect, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { CodeInput } from "@/components/auth/CodeInput";
import { ResendCodeButton } from "@/components/auth/ResendCodeButton";
import { Button, Notice, Screen, Text, VStack } from "@/components/ui";
import { useSignIn } from "@/lib/api/account";
import { getErrorMessage, hasErrorCode, isNetworkError } from "@/lib/api/errors";
import { SIGN_IN_CODE_LENGTH } from "@/lib/forms/account";
import { sizes } from "@/lib/theme";

export default function VerifyScreen() {
  const { t } = useTranslation();
  const { email } = useLocalSearchParams<{ email?: string }>();
  const [code, setCode] = useState("");
  const signIn = useSignIn();
  if (!email) return <Redirect href="/sign-in" />;

  const isLockedOut = hasErrorCode(signIn.error, "sign_in_locked");
  const errorMessage = signIn.error ? getErrorMessage(signIn.error) : undefined;

  // A refused code is cleared for the next attempt. After a connection failure it stays, to be sent again.
  const submitCode = (completeCode: string) =>
    signIn.mutate({ email, code: completeCode }, { onError: (error) => !isNetworkError(error) && setCode("") });

  function changeCode(newCode: string) {
    if (signIn.isPending || newCode === code) return;
    setCode(newCode);
    signIn.reset();
    if (newCode.length === SIGN_IN_CODE_LENGTH) submitCode(newCode);
  }

  return (
    <Screen
      title={t("auth.verifyTitle")}
      footer={
        <Button
          label={t("auth.signIn")}
          disabled={code.length < SIGN_IN_CODE_LENGTH}
          isLoading={signIn.isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <VStack gap="xl" style={styles.content}>
        <VStack gap="xs">
          <Text role="heading" variant="heading">
            {t("auth.checkEmail")}
          </Text>
          <Text color="textSecondary">{t("auth.codeSentTo")}</Text>
          <Text variant="bodyStrong">{email}</Text>
        </VStack>
        {isLockedOut && <Notice tone="danger" icon="lock-closed" title={t("auth.lockedOut")} message={errorMessage} />}
        <CodeInput value={code} onChange={changeCode} error={isLockedOut ? undefined : errorMessage} />
        <VStack>
          <ResendCodeButton email={email} onSent={() => changeCode("")} />
          <Text variant="caption" color="textSecondary" align="center">
            {t("auth.codeHint")}
          </Text>
        </VStack>
      </VStack>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { width: "100%", maxWidth: sizes.dialogWidth, alignSelf: "center" } });
