import type { ReactNode } from "react";
import { Image, StyleSheet, View } from "react-native";

import { createStyles, sizes } from "@/lib/theme";

const MAX_PHOTO_HEIGHT = 320;
const SIGNATURE_HEIGHT = 120;

type ImageKind = "photo" | "signature";

/** The box that holds a proof's image, its live camera view or its loading state. */
export function ProofFrame({ kind, children }: { kind: ImageKind; children?: ReactNode }) {
  const styles = useStyles();
  return <View style={[styles.frame, styles[kind]]}>{children}</View>;
}

export function ProofImage({ kind, uri, label }: { kind: ImageKind; uri: string; label: string }) {
  return (
    <ProofFrame kind={kind}>
      <Image accessible aria-label={label} source={{ uri }} resizeMode="contain" style={StyleSheet.absoluteFill} />
    </ProofFrame>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    width: "100%",
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
  photo: { aspectRatio: 4 / 3, maxHeight: MAX_PHOTO_HEIGHT, backgroundColor: colors.neutralTint },
  signature: { height: SIGNATURE_HEIGHT, backgroundColor: colors.paper },
}));
