import { explainProviderError } from "@/lib/tax";

test("a known error code is explained in Greek", () => {
  expect(explainProviderError("217")).toBe("Μια γραμμή χωρίς ΦΠΑ δεν έχει αιτία απαλλαγής.");
});

test.each(["999", "http_400", "", null])("error code %s has no explanation", (code) => {
  expect(explainProviderError(code)).toBeNull();
});
