/** Inlines pdf.js into one HTML asset, so that Android shows PDF files with no network. Runs on `npm ci`. */
import { mkdir, readFile, writeFile } from "node:fs/promises";

// Each module assigns a global. With `pdfjsWorker` defined, pdf.js parses on the main thread and fetches no worker.
const MODULE_NAMES = ["pdf.worker.min.mjs", "pdf.min.mjs"];
const outputDirectory = new URL("../assets/generated/", import.meta.url);

async function createScriptTag(moduleName) {
  const source = await readFile(new URL(import.meta.resolve(`pdfjs-dist/legacy/build/${moduleName}`)), "utf8");
  return `<script type="module">${source.replaceAll("</script", "<\\/script")}</script>`;
}

const template = await readFile(new URL("pdf-viewer.html", import.meta.url), "utf8");
const scriptTags = await Promise.all(MODULE_NAMES.map(createScriptTag));

await mkdir(outputDirectory, { recursive: true });
await writeFile(
  new URL("pdf-viewer.html", outputDirectory),
  template.replace("<!-- PDFJS_MODULES -->", () => scriptTags.join("\n")),
);
