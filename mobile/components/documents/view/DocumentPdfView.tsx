import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button, EmptyState, IconButton, QueryView, Screen, Skeleton, VStack } from "@/components/ui";
import { getDocumentPdfRequest, type Document } from "@/lib/api/documents";
import { useFileQuery } from "@/lib/api/files";
import { useDevices } from "@/lib/devices";
import { getDocumentLabel } from "@/lib/documents/labels";
import { spacing } from "@/lib/theme";

import { useDocumentPdfActions } from "../use-document-pdf-actions";

const SKELETON_PAGE_HEIGHT = 480;

export function DocumentPdfView({ document }: { document: Document }) {
  const { t } = useTranslation();
  const { PdfView } = useDevices();
  const { sharePdf, printPdf } = useDocumentPdfActions(document);
  const [hasRenderFailed, setHasRenderFailed] = useState(false);
  const label = getDocumentLabel(document);
  // The key holds what changes the PDF, so that events about other documents do not download it again.
  const version = [document.status, document.mark, document.listed_at, document.history.length];
  const pdfQuery = useFileQuery(["document-pdf", ...version], getDocumentPdfRequest(document.id, label));

  const skeleton = (
    <VStack role="progressbar" aria-label={t("common.loading")} style={styles.skeleton}>
      <Skeleton height={SKELETON_PAGE_HEIGHT} />
    </VStack>
  );

  return (
    <Screen
      title={label}
      isWide
      isScrollable={false}
      actions={<IconButton icon="print-outline" label={t("common.print")} onPress={printPdf} />}
      footer={<Button icon="share-outline" label={t("common.share")} onPress={sharePdf} />}
    >
      <QueryView query={pdfQuery} skeleton={skeleton}>
        {(file) =>
          hasRenderFailed ? (
            <EmptyState
              icon="document-outline"
              title={t("documents.pdf.renderFailedTitle")}
              message={t("documents.pdf.renderFailedMessage")}
              secondaryAction={{ label: t("common.retry"), onPress: () => setHasRenderFailed(false) }}
            />
          ) : (
            <PdfView
              file={file}
              accessibilityLabel={t("documents.pdf.label")}
              onError={() => setHasRenderFailed(true)}
              style={styles.viewer}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ viewer: { flex: 1 }, skeleton: { padding: spacing.lg } });
