import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, Chip, Columns, FieldFrame, SegmentedControl, Sheet, showToast } from "@/components/ui";
import { useUpdateScaleSettings } from "@/lib/api/pos";

const IN_STORE_PREFIXES = [20, 21, 22, 23, 24];
/** GS1 Greece gives these to suppliers, whose labels encode a weight. Some shops' scales use them too. */
const SUPPLIER_PREFIXES = [25, 26, 27, 28, 29];

interface ScaleSettingsSheetProps {
  priceLabelPrefixes: number[];
  onClose: () => void;
}

export function ScaleSettingsSheet({ priceLabelPrefixes, onClose }: ScaleSettingsSheetProps) {
  const { t } = useTranslation();
  const updateScaleSettings = useUpdateScaleSettings();
  const [prefixes, setPrefixes] = useState(priceLabelPrefixes);
  const content = prefixes.length > 0 ? "price" : "weight";

  function togglePrefix(prefix: number) {
    setPrefixes(prefixes.includes(prefix) ? prefixes.filter((other) => other !== prefix) : [...prefixes, prefix]);
  }

  async function saveSettings() {
    await updateScaleSettings.mutateAsync({ price_label_prefixes: prefixes });
    showToast(t("common.saved"));
    onClose();
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t("pos.scale.title")}
      subtitle={t("pos.scale.subtitle")}
      footer={<Button label={t("common.save")} onPress={saveSettings} />}
    >
      <FieldFrame label={t("pos.scale.content")} hint={t(`pos.scale.${content}Example`)}>
        <SegmentedControl
          label={t("pos.scale.content")}
          value={content}
          onChange={(newContent) =>
            newContent !== content && setPrefixes(newContent === "price" ? IN_STORE_PREFIXES : [])
          }
          options={[
            { value: "weight", label: t("pos.scale.weight") },
            { value: "price", label: t("pos.scale.price") },
          ]}
        />
      </FieldFrame>
      {content === "price" && (
        <FieldFrame label={t("pos.scale.prefixes")} hint={t("pos.scale.prefixesHint")}>
          {[IN_STORE_PREFIXES, SUPPLIER_PREFIXES].map((rowPrefixes) => (
            <Columns key={rowPrefixes.join()}>
              {rowPrefixes.map((prefix) => (
                <Chip
                  key={prefix}
                  label={String(prefix)}
                  isSelected={prefixes.includes(prefix)}
                  onPress={() => togglePrefix(prefix)}
                />
              ))}
            </Columns>
          ))}
        </FieldFrame>
      )}
    </Sheet>
  );
}
