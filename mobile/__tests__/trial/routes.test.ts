import "@/lib/i18n";

import { DISABLED_ROUTES, TRIAL_HANDLERS } from "@/lib/trial/routes";

const { readFileSync } = jest.requireActual<{ readFileSync(path: string, encoding: "utf8"): string }>("node:fs");

/** Reads the operations from the `paths` section of the OpenAPI file, whose indentation the generator fixes. */
function readOperations(): string[] {
  const [pathsSection = ""] = readFileSync("../server/openapi.yaml", "utf8").split(/^components:/m);
  return pathsSection
    .split(/^ {2}(?=\/)/m)
    .slice(1)
    .flatMap((block) =>
      [...block.matchAll(/^ {4}(get|post|put|patch|delete):/gm)].map(
        ([, method]) => `${method?.toUpperCase()} ${block.slice(0, block.indexOf(":"))}`,
      ),
    );
}

test("every OpenAPI operation is either handled or disabled", () => {
  const routes = [...Object.keys(TRIAL_HANDLERS), ...DISABLED_ROUTES];

  expect(routes.sort()).toEqual(readOperations().sort());
});
