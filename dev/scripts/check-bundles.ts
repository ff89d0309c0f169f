/** `npm run check:bundles`: exports the iOS and Android bundles, and fails if one holds a file of dev/ or test/. */
import { globSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

import { BUILD_DIRECTORY, exitWithMessage, ROOT_DIRECTORY, runCommand } from "./processes";

const PLATFORMS = ["ios", "android"];
const DEVELOPMENT_SOURCE = /^(\/|(\.\.\/)*)(dev|test|mobile\/__tests__)\//;
const outputDirectory = path.join(BUILD_DIRECTORY, "bundles");

runCommand(
  "expo",
  [
    "export",
    ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
    "--source-maps",
    // The Hermes compiler has no Linux build for Arm.
    ...(process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : []),
    "--output-dir",
    outputDirectory,
  ],
  { cwd: path.join(ROOT_DIRECTORY, "mobile"), env: { EXPO_PUBLIC_API_URL: "https://api.example.test" } },
);

for (const platform of PLATFORMS) {
  const [sourceMapPath] = globSync(`${outputDirectory}/_expo/static/js/${platform}/*.map`);
  if (!sourceMapPath) exitWithMessage(`The ${platform} export has no source map.`);
  const { sources } = JSON.parse(readFileSync(sourceMapPath, "utf8")) as { sources: string[] };
  // The pattern assumes paths relative to the repository root.
  if (!sources.includes("/mobile/index.tsx")) exitWithMessage(`The ${platform} source map lacks /mobile/index.tsx.`);

  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    exitWithMessage(`The ${platform} bundle holds development files: ${developmentSources.join(", ")}`);
  }
  const sizeInMegabytes = statSync(sourceMapPath.replace(/\.map$/, "")).size / 1e6;
  console.log(`${platform}: ${sources.length} modules, ${sizeInMegabytes.toFixed(1)} MB, none from dev/ or test/`);
}
