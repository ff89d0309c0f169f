import { files } from "@/lib/devices/native/files";

jest.mock("expo-crypto", () => ({ randomUUID: () => "unique" }));

test("a missing file reads as null", async () => {
  expect(await files.readText("missing/catalog.json")).toBeNull();
});

test("writeText replaces the previous content", async () => {
  await files.writeText("pos/catalog.json", "first");
  await files.writeText("pos/catalog.json", "second");

  expect(await files.readText("pos/catalog.json")).toBe("second");
});

test("deletePath removes a directory with its files", async () => {
  await files.writeText("proofs/1/signature.txt", "content");

  await files.deletePath("proofs/1");

  expect(await files.readText("proofs/1/signature.txt")).toBeNull();
});

test("a temporary file's name cannot leave its directory", async () => {
  const file = await files.writeTemporaryFile({ name: "../A/1 #2.pdf", mimeType: "application/pdf", content: "" });

  expect(file.uri).toMatch(/\/temporary-files\/unique\/\.\._A_1_2\.pdf$/);
});
