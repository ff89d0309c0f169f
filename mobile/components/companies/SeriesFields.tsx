import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import {
  Button,
  Columns,
  HStack,
  IconButton,
  RowBlock,
  RowGroup,
  Section,
  SelectSheet,
  Text,
  TextField,
} from "@/components/ui";
import { createSeriesValues } from "@/lib/forms/company";
import { useDisclosure } from "@/lib/hooks/use-disclosure";
import { DOCUMENT_TYPES, getDocumentType } from "@/lib/tax";
import { sizes, spacing } from "@/lib/theme";

import type { CompanyControl } from "./CompanyFields";

export function SeriesFields({ control }: { control: CompanyControl }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: "series" });
  const typeSheet = useDisclosure();
  const remainingTypeOptions = Object.values(DOCUMENT_TYPES)
    .filter(({ code, isTransmitted }) => isTransmitted && !fields.some((field) => field.document_type === code))
    .map(({ code, name }) => ({ value: code, code, label: name }));

  return (
    <Section title={t("companies.form.series")} footnote={t("companies.form.seriesNote")}>
      {fields.length > 0 && (
        <RowGroup>
          {fields.map((field, index) => {
            const typeName = getDocumentType(field.document_type).name;
            return (
              <RowBlock key={field.id}>
                <HStack style={styles.heading}>
                  <Text variant="bodyStrong" style={styles.typeName}>
                    {typeName}
                  </Text>
                  <IconButton
                    icon="close"
                    size={sizes.icon}
                    label={`${t("common.remove")}: ${typeName}`}
                    onPress={() => remove(index)}
                  />
                </HStack>
                <Columns weights={[2, 3]}>
                  <TextField
                    control={control}
                    name={`series.${index}.code`}
                    label={t("companies.form.seriesCode")}
                    aria-label={`${t("companies.form.seriesCode")}: ${typeName}`}
                    autoCapitalize="characters"
                    autoCorrect={false}
                  />
                  <TextField
                    control={control}
                    name={`series.${index}.starting_number`}
                    label={t("companies.form.startingNumber")}
                    aria-label={`${t("companies.form.startingNumber")}: ${typeName}`}
                    keyboardType="number-pad"
                  />
                </Columns>
              </RowBlock>
            );
          })}
        </RowGroup>
      )}
      <Button variant="secondary" icon="add" label={t("companies.form.addSeries")} onPress={typeSheet.open} />
      <SelectSheet
        isOpen={typeSheet.isOpen}
        onClose={typeSheet.close}
        title={t("companies.form.documentType")}
        options={remainingTypeOptions}
        onSelect={(documentType) => append(createSeriesValues(documentType), { shouldFocus: false })}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  heading: { marginVertical: -spacing.sm, marginRight: -spacing.md },
  typeName: { flex: 1, paddingVertical: spacing.sm },
});
