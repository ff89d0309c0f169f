import { format } from "date-fns/format";
import { parse } from "date-fns/parse";
import { useState } from "react";
import { Button, Modal, View } from "react-native";

import type { DatePickerProps } from "@/lib/devices";
import { t } from "@/lib/i18n";

export function DatePicker({ mode, value, minimumDate, maximumDate, onSelect, onCancel }: DatePickerProps) {
  const pattern = mode === "date" ? "yyyy-MM-dd" : "HH:mm";
  const [text, setText] = useState(format(value, pattern));

  return (
    <Modal transparent onRequestClose={onCancel}>
      <View style={{ flex: 1, alignItems: "center", justifyContent: "center", backgroundColor: "#0008" }}>
        <View style={{ gap: 12, padding: 24, backgroundColor: "#fff" }}>
          <input
            aria-label="Date picker stand-in"
            type={mode}
            value={text}
            min={minimumDate && format(minimumDate, pattern)}
            max={maximumDate && format(maximumDate, pattern)}
            onChange={({ target }) => setText(target.value)}
            style={{ fontSize: 18, padding: 8 }}
          />
          <Button title={t("common.done")} disabled={!text} onPress={() => onSelect(parse(text, pattern, value))} />
          <Button title={t("common.cancel")} onPress={onCancel} />
        </View>
      </View>
    </Modal>
  );
}
