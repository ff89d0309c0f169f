import { useQuery } from "@tanstack/react-query";
import { Asset } from "expo-asset";
import { File } from "expo-file-system";
import { useEffect } from "react";
import { Platform, View } from "react-native";
import { WebView } from "react-native-webview";

import { embedPdf } from "../pdf-viewer";
import type { PdfViewProps } from "../types";

async function buildViewerHtml(pdfUri: string): Promise<string> {
  const asset = await Asset.fromModule(require("../../../assets/generated/pdf-viewer.html")).downloadAsync();
  const [viewerHtml, pdfBase64] = await Promise.all([
    new File(asset.localUri ?? asset.uri).text(),
    new File(pdfUri).base64(),
  ]);
  return embedPdf(viewerHtml, pdfBase64);
}

/** WKWebView renders PDF files itself. */
function IosPdfView({ file, accessibilityLabel, style, onLoad, onError }: PdfViewProps) {
  return (
    <WebView
      accessibilityLabel={accessibilityLabel}
      containerStyle={style}
      source={{ uri: file.uri }}
      originWhitelist={["file://*"]}
      allowingReadAccessToURL={file.uri}
      onLoad={onLoad}
      onError={onError}
    />
  );
}

/** Android's WebView cannot render PDF files, so the bundled pdf.js page draws them. */
function AndroidPdfView({ file, accessibilityLabel, style, onLoad, onError }: PdfViewProps) {
  const { data: html, isError } = useQuery({
    queryKey: ["pdf-viewer", file.uri],
    queryFn: () => buildViewerHtml(file.uri),
    networkMode: "always",
    staleTime: "static",
    gcTime: 0,
    meta: { isPersisted: false },
  });

  useEffect(() => {
    if (isError) {
      onError?.();
    }
  }, [isError, onError]);

  if (html === undefined) {
    return <View style={style} />;
  }
  return (
    <WebView
      accessibilityLabel={accessibilityLabel}
      containerStyle={style}
      source={{ html }}
      originWhitelist={["about:*"]}
      setBuiltInZoomControls
      onMessage={({ nativeEvent }) => (nativeEvent.data === "loaded" ? onLoad?.() : onError?.())}
      onError={onError}
    />
  );
}

export const PdfView = Platform.OS === "ios" ? IosPdfView : AndroidPdfView;
