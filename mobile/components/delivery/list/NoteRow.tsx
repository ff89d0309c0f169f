import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, Row, Text, Touchable } from "@/components/ui";
import { formatAddress, getNoteLabel, getRecipientLabel } from "@/lib/delivery/labels";
import { isOpen, type LocalNote } from "@/lib/delivery/status";
import type { NoteSelection } from "@/lib/delivery/use-note-selection";
import { joinDetails } from "@/lib/format";
import { createStyles, sizes, spacing } from "@/lib/theme";

import { DeliveryStatusBadge } from "../DeliveryStatusBadge";

interface NoteRowProps {
  note: LocalNote;
  /** Gives an open note a checkbox. */
  selection?: NoteSelection;
  isHighlighted: boolean;
  showsDriver?: boolean;
  trailing?: ReactNode;
  onPress: () => void;
}

export function NoteRow({ note, selection, isHighlighted, showsDriver, trailing, onPress }: NoteRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isChecked = selection?.isSelected(note.id) ?? false;
  const driverName = note.driver?.name ?? (isOpen(note) ? t("delivery.list.unassigned") : "");

  return (
    <View style={[styles.container, isHighlighted && styles.highlighted]}>
      {selection && isOpen(note) && (
        <Touchable
          role="checkbox"
          aria-checked={isChecked}
          aria-label={t("delivery.list.selectNote", { label: note.label })}
          onPress={() => selection.toggleNote(note.id)}
          style={styles.checkbox}
        >
          <Icon
            name={isChecked ? "checkbox-sharp" : "square-outline"}
            color={isChecked ? "selected" : "inputBorder"}
            size={sizes.iconLarge}
          />
        </Touchable>
      )}
      <View style={styles.row}>
        <Row
          title={getRecipientLabel(note)}
          subtitle={joinDetails(getNoteLabel(note), formatAddress({ ...note.delivery_address, postal_code: "" }))}
          isHighlighted={isHighlighted}
          trailing={trailing}
          onPress={onPress}
        >
          <View style={styles.statusLine}>
            <DeliveryStatusBadge note={note} />
            {showsDriver && driverName ? (
              <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.driver}>
                {driverName}
              </Text>
            ) : null}
          </View>
        </Row>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { flexDirection: "row", backgroundColor: colors.surface },
  highlighted: { backgroundColor: colors.accentTint },
  // The checkbox takes over the row's own leading padding.
  checkbox: {
    width: sizes.touchTarget,
    marginRight: -spacing.md,
    zIndex: 1,
    alignItems: "center",
    justifyContent: "center",
  },
  row: { flex: 1 },
  statusLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    marginTop: spacing.xs,
  },
  driver: { flexShrink: 1 },
}));
