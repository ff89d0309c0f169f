import type { Devices } from "@/lib/devices";
import { joinDetails } from "@/lib/format";
import { t } from "@/lib/i18n";
import { type Block, createCenteredText, createPrintout, DIVIDER } from "@/lib/pos/printout";

import { TrialFile } from "./handler";
import type { TrialState } from "./state";

interface SamplePdfContent {
  title: string;
  blocks: readonly (Block | false | "" | null | undefined)[];
}

/** Prints `blocks` on the receipt's template, under the company's details and a notice that it is a sample. */
export async function renderSamplePdf(devices: Devices, { company }: TrialState, { title, blocks }: SamplePdfContent) {
  const notice = createCenteredText(t("trialBooks.sampleNotice"), { isStrong: true });
  const { street, number, city } = company.address;
  const { html, pageSize } = createPrintout([
    notice,
    DIVIDER,
    createCenteredText(company.name, { isStrong: true }),
    createCenteredText(joinDetails(`${street} ${number}`, city, t("trialBooks.taxId", { taxId: company.tax_id }))),
    DIVIDER,
    createCenteredText(title, { isStrong: true }),
    ...blocks,
    DIVIDER,
    createCenteredText(t("trialBooks.sampleFootnote")),
  ]);
  const file = await devices.printing.convertHtmlToPdf(html, "sample.pdf", pageSize);
  return new TrialFile(file.mimeType, new Uint8Array(await devices.files.readBytes(file)));
}
