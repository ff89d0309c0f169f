import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";

export default defineConfig([
  globalIgnores(["build", "server", "**/.expo", "**/*.generated.ts", "mobile/assets"]),
  expoConfig,
  {
    settings: { "import/resolver": { typescript: { project: "mobile/tsconfig.json" } } },
    rules: {
      // TypeScript checks imported names, and these rules parse every dependency to repeat that.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    rules: { "@typescript-eslint/no-explicit-any": "error" },
  },
  {
    files: ["mobile/**"],
    ignores: ["mobile/__tests__/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          paths: [{ name: "date-fns", message: "Import by subpath, or the whole library is bundled." }],
          patterns: [{ regex: "^(\\.\\./)+(dev|test)/", message: "The app must not import from dev/ or test/." }],
        },
      ],
    },
  },
  {
    files: ["test/**"],
    // Playwright names its fixture callback `use`, which this rule takes for the React hook.
    rules: { "react-hooks/rules-of-hooks": "off" },
  },
]);
