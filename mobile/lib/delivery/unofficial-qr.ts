import type { NoteSummary } from "@/lib/api/notes";
import { t } from "@/lib/i18n";

/** More notes than this make a code too dense to scan from a phone's screen. */
const MAX_NOTES_PER_CODE = 15;

export function describeMark({ mark }: NoteSummary): string {
  return mark ? t("delivery.groupQr.mark", { mark }) : t("delivery.groupQr.markPending");
}

/** Returns the text of each code that stands in for AADE's group QR: one line per note, with its number and MARK. */
export function buildUnofficialQrTexts(notes: readonly NoteSummary[]): string[] {
  const lines = notes.map((note) => `${note.label} ${describeMark(note)}`);
  return Array.from({ length: Math.ceil(lines.length / MAX_NOTES_PER_CODE) }, (_, index) =>
    lines.slice(index * MAX_NOTES_PER_CODE, (index + 1) * MAX_NOTES_PER_CODE).join("\n"),
  );
}
