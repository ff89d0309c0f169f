import { matchesSearchText, toGreekUpperCase } from "@/lib/format";

test("toGreekUpperCase drops accents and keeps the diaeresis", () => {
  expect(toGreekUpperCase("Προϊόντα Μαΐου")).toBe("ΠΡΟΪΟΝΤΑ ΜΑΪΟΥ");
});

test.each(["παπαδοπουλοσ", "ΠΑΠΑΔΟΠΟΥΛΟΣ", "α.ε. παπα"])("matchesSearchText finds a name by %s", (searchText) => {
  expect(matchesSearchText("Παπαδόπουλος Α.Ε.", searchText)).toBe(true);
});

test("matchesSearchText requires every word", () => {
  expect(matchesSearchText("Παπαδόπουλος Α.Ε.", "παπα καφε")).toBe(false);
});
