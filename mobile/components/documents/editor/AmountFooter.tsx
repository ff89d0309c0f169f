import { StyleSheet, View } from "react-native";

import { Button, HStack, Text, VStack, type ButtonProps } from "@/components/ui";

interface AmountFooterProps {
  label: string;
  amountText: string;
  action: ButtonProps;
}

/** A running amount beside the primary action. */
export function AmountFooter({ label, amountText, action }: AmountFooterProps) {
  return (
    <HStack gap="md">
      <VStack accessible role="group" aria-label={`${label}: ${amountText}`} flex={1} gap="xxs">
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text variant="heading" numberOfLines={1} adjustsFontSizeToFit>
          {amountText}
        </Text>
      </VStack>
      <View style={styles.action}>
        <Button {...action} />
      </View>
    </HStack>
  );
}

// A long label widens the button, since the amount can shrink to fit.
const styles = StyleSheet.create({ action: { minWidth: "48%" } });
