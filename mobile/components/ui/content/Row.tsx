import type { ReactNode } from "react";
import { View } from "react-native";

import { useIsNarrow } from "@/lib/hooks/use-is-narrow";
import { createStyles, sizes, spacing, type ColorName } from "@/lib/theme";

import { Icon, type IconName } from "../base/Icon";
import { Text } from "../base/Text";
import { Touchable, type TouchableProps } from "../base/Touchable";
import { Tile, type TileProps } from "./Tile";

export interface RowProps extends Pick<TouchableProps, "role" | "aria-checked" | "disabled"> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** A strong figure at the end of the title's line. */
  value?: string;
  valueColor?: ColorName;
  /** A `Badge`, or caption text, at the end of the subtitle's line. */
  detail?: ReactNode;
  /** Secondary text before the chevron, such as a setting's current value. On a narrow screen it is the subtitle. */
  hint?: string;
  /** Shown in red under the text. */
  error?: string;
  icon?: IconName;
  tile?: TileProps;
  /** Omits `tile` on a narrow screen, to leave its width to the text. */
  isTileOptional?: boolean;
  /** Replaces `icon` and `tile`. */
  leading?: ReactNode;
  /** Replaces the chevron, inside the pressable area. */
  accessory?: ReactNode;
  /** A separate control at the end, outside the pressable area. */
  trailing?: ReactNode;
  /** For a `Stepper`: on a narrow screen `trailing` moves under the text. */
  isTrailingWide?: boolean;
  /** Further content under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  /** By default a pressable row has a chevron unless it ends in something else. */
  hasChevron?: boolean;
  isHighlighted?: boolean;
  /** Lines per text before truncation. The default is 2, and 3 on a narrow screen. */
  numberOfLines?: number;
  /** Defaults to the row's text. */
  accessibilityLabel?: string;
}

function RowValue({ value, valueColor }: RowProps) {
  if (!value) return null;
  return (
    <Text variant="bodyStrong" color={valueColor} isTabular>
      {value}
    </Text>
  );
}

function RowText(props: RowProps & { hasValue: boolean }) {
  const { title, titleColor, subtitle, detail, error, children, numberOfLines } = props;
  const styles = useStyles();
  return (
    <View style={styles.text}>
      <View style={styles.line}>
        <Text variant="bodyStrong" color={titleColor} numberOfLines={numberOfLines} style={styles.fill}>
          {title}
        </Text>
        {props.hasValue && <RowValue {...props} />}
      </View>
      {subtitle || detail ? (
        <View style={styles.line}>
          <Text variant="caption" color="textSecondary" numberOfLines={numberOfLines} style={styles.fill}>
            {subtitle}
          </Text>
          {typeof detail === "string" ? (
            <Text variant="caption" color="textSecondary" isTabular>
              {detail}
            </Text>
          ) : (
            detail
          )}
        </View>
      ) : null}
      {children}
      {error ? (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

/** One entry of a `RowGroup` or a `QueryList`. */
export function Row(props: RowProps) {
  const { icon, tile, leading, accessory, trailing, onPress, value, detail } = props;
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const hasChevron =
    !(isNarrow && value) && (props.hasChevron ?? Boolean(onPress && !value && !detail && !accessory && !trailing));
  const isValueBesideTitle = Boolean(detail) || isNarrow;
  const hasTile = !(isNarrow && props.isTileOptional);
  const isStacked = isNarrow && props.isTrailingWide;
  const { subtitle, hint } = isNarrow && !props.subtitle ? { subtitle: props.hint, hint: undefined } : props;
  const contentStyle = [styles.content, !isStacked && styles.fill];

  const content = (
    <>
      {leading ?? (tile ? hasTile && <Tile {...tile} /> : icon && <Icon name={icon} color={props.titleColor} />)}
      <RowText
        {...props}
        hasValue={isValueBesideTitle}
        subtitle={subtitle}
        numberOfLines={props.numberOfLines ?? (isNarrow ? 3 : 2)}
      />
      {!isValueBesideTitle && <RowValue {...props} />}
      {hint ? (
        <Text variant="caption" color="textSecondary" align="right" numberOfLines={2} style={styles.hint}>
          {hint}
        </Text>
      ) : null}
      {accessory}
      {hasChevron && <Icon name="chevron-forward" size={sizes.iconSmall} />}
    </>
  );

  return (
    <View style={[styles.row, !isStacked && styles.horizontal, props.isHighlighted && styles.highlighted]}>
      {onPress ? (
        <Touchable
          role={props.role ?? "button"}
          aria-label={props.accessibilityLabel}
          aria-checked={props["aria-checked"]}
          disabled={props.disabled}
          onPress={onPress}
          style={contentStyle}
          pressedStyle={styles.pressed}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {trailing ? <View style={isStacked ? styles.stackedTrailing : styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { backgroundColor: colors.surface },
  horizontal: { flexDirection: "row", alignItems: "center" },
  highlighted: { backgroundColor: colors.accentTint },
  content: {
    minHeight: sizes.row,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  pressed: { backgroundColor: colors.neutralTint },
  text: { flex: 1, gap: spacing.xxs },
  line: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  fill: { flex: 1 },
  hint: { maxWidth: "50%" },
  trailing: { paddingRight: spacing.md },
  stackedTrailing: { alignItems: "flex-end", paddingHorizontal: spacing.md, paddingBottom: spacing.md },
}));
