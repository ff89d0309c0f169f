import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Svg, { Path, Rect } from "react-native-svg";

import { Button, Columns, Sheet } from "@/components/ui";
import { type LocalFile, useDevices } from "@/lib/devices";
import { createStyles, sizes, spacing, useTheme } from "@/lib/theme";

const PAD_HEIGHT = 240;
const STROKE_WIDTH = 2.5;
/** A tap or a slip of the finger is not a signature. */
const MIN_INK_LENGTH = 40;

interface Point {
  x: number;
  y: number;
}

/** Curves through the midpoints of successive points, which hides the corners of a fast stroke. */
function buildStrokePath(stroke: readonly Point[]): string {
  return stroke
    .map((point, index) => {
      const next = stroke[index + 1] ?? point;
      const curve = `Q${point.x} ${point.y} ${(point.x + next.x) / 2} ${(point.y + next.y) / 2}`;
      return index === 0 ? `M${point.x} ${point.y}${curve}` : curve;
    })
    .join("");
}

function measureStroke(stroke: readonly Point[]): number {
  return stroke.reduce((length, point, index) => {
    const previous = stroke[index - 1] ?? point;
    return length + Math.hypot(point.x - previous.x, point.y - previous.y);
  }, 0);
}

interface SignatureSheetProps {
  onClose: () => void;
  onSign: (signature: LocalFile) => void;
}

/** Mount it to open it. */
export function SignatureSheet({ onClose, onSign }: SignatureSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { files, createUuid } = useDevices();
  const svgRef = useRef<Svg>(null);
  const [strokes, setStrokes] = useState<Point[][]>([]);
  const inkLength = strokes.reduce((length, stroke) => length + measureStroke(stroke), 0);

  const drawGesture = usePanGesture({
    testID: "signature",
    runOnJS: true,
    minDistance: 0,
    maxPointers: 1,
    onBegin: ({ x, y }) => setStrokes((earlier) => [...earlier, [{ x, y }]]),
    onUpdate: ({ x, y }) => setStrokes((earlier) => [...earlier.slice(0, -1), [...(earlier.at(-1) ?? []), { x, y }]]),
  });

  async function saveSignature(): Promise<void> {
    const base64 = await new Promise<string>((resolve) => svgRef.current?.toDataURL(resolve));
    const content = Uint8Array.from(atob(base64.replace(/\s/g, "")), (character) => character.charCodeAt(0));
    // A new name each time, because images are cached by URI.
    onSign(await files.writeTemporaryFile({ name: `signature-${createUuid()}.png`, mimeType: "image/png", content }));
    onClose();
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t("delivery.proof.sign")}
      subtitle={t("delivery.proof.signatureInstruction")}
      footer={
        <Columns>
          <Button variant="secondary" label={t("common.clear")} onPress={() => setStrokes([])} />
          <Button label={t("common.done")} disabled={inkLength < MIN_INK_LENGTH} onPress={saveSignature} />
        </Columns>
      }
    >
      <GestureDetector gesture={drawGesture}>
        <View
          accessible
          role="img"
          aria-label={t("delivery.proof.signaturePad")}
          collapsable={false}
          style={styles.pad}
        >
          <Svg ref={svgRef} width="100%" height={PAD_HEIGHT}>
            <Rect width="100%" height="100%" fill={colors.paper} />
            <Path
              d={strokes.map(buildStrokePath).join("")}
              fill="none"
              stroke={colors.ink}
              strokeWidth={STROKE_WIDTH}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
          <View style={styles.baseline} />
        </View>
      </GestureDetector>
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({
  pad: { borderWidth: sizes.border, borderColor: colors.inputBorder },
  baseline: {
    position: "absolute",
    left: spacing.xl,
    right: spacing.xl,
    bottom: 2 * spacing.xl,
    height: sizes.border,
    backgroundColor: colors.inputBorder,
    pointerEvents: "none",
  },
}));
