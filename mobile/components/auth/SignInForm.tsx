import { zodResolver } from "@hookform/resolvers/zod";
import { useRouter } from "expo-router";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button, FormError, Text, TextField, VStack } from "@/components/ui";
import { useRequestSignInCode } from "@/lib/api/account";
import { applyErrorToForm, isNetworkError } from "@/lib/api/errors";
import { EMAIL_INPUT_PROPS, signInSchema } from "@/lib/forms/account";

export function SignInForm() {
  const { t } = useTranslation();
  const router = useRouter();
  const requestCode = useRequestSignInCode();
  const form = useForm({ resolver: zodResolver(signInSchema), defaultValues: { email: "" } });

  const sendCode = form.handleSubmit(async ({ email }) => {
    try {
      await requestCode.mutateAsync(email);
      router.push({ pathname: "/verify", params: { email } });
    } catch (error) {
      applyErrorToForm(error, form);
    }
  });

  return (
    <>
      <VStack gap="xs">
        <Text role="heading" variant="heading">
          {t("auth.title")}
        </Text>
        <Text color="textSecondary">{t("auth.subtitle")}</Text>
      </VStack>
      <FormError control={form.control} />
      <VStack>
        <TextField
          control={form.control}
          name="email"
          label={t("auth.email")}
          icon="mail-outline"
          {...EMAIL_INPUT_PROPS}
          autoComplete="email"
          returnKeyType="send"
          onSubmitEditing={requestCode.isPending ? undefined : () => sendCode()}
        />
        <Button
          label={isNetworkError(requestCode.error) ? t("common.retry") : t("auth.sendCode")}
          isLoading={requestCode.isPending}
          onPress={sendCode}
        />
      </VStack>
    </>
  );
}
