import { Asset } from "expo-asset";
import { useEffect, useState } from "react";
import { View } from "react-native";

import type { PdfViewProps } from "@/lib/devices";
import { embedPdf } from "@/lib/devices/pdf-viewer";

import { files } from "./files";

/** Shows the page that Android uses, in an iframe. */
export function PdfView({ file, accessibilityLabel, style, onLoad, onError }: PdfViewProps) {
  const [html, setHtml] = useState<string>();

  useEffect(() => {
    // A browser cannot convert HTML to PDF, so the printing stand-in returns the HTML itself.
    if (file.mimeType === "text/html") {
      void files.readBytes(file).then((bytes) => {
        setHtml(`${new TextDecoder().decode(bytes)}<script>parent.postMessage("loaded", "*")</script>`);
      });
      return;
    }
    const viewerUri = Asset.fromModule(require("../../../mobile/assets/generated/pdf-viewer.html")).uri;
    void Promise.all([fetch(viewerUri).then((response) => response.text()), files.readBase64(file)]).then(
      ([viewerHtml, pdfBase64]) => setHtml(embedPdf(viewerHtml, pdfBase64)),
    );
  }, [file]);

  useEffect(() => {
    function handleMessage({ data }: MessageEvent): void {
      if (data === "loaded") {
        onLoad?.();
      } else if (data === "failed") {
        onError?.();
      }
    }
    window.addEventListener("message", handleMessage);
    return () => window.removeEventListener("message", handleMessage);
  }, [onLoad, onError]);

  return (
    <View style={[{ flex: 1 }, style]}>
      {html && <iframe title={accessibilityLabel} srcDoc={html} style={{ flex: 1, border: 0 }} />}
    </View>
  );
}
