import { DownloadTask } from "expo-file-system";

import { files } from "@/lib/devices/native/files";

jest.mock("expo-crypto", () => ({ randomUUID: () => "unique" }));

const ARCHIVE = { url: "https://api.example.test/archive", headers: {}, name: "a.zip", mimeType: "application/zip" };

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

test("a download is saved under the given name", async () => {
  const result = await files.downloadTemporaryFile(ARCHIVE);

  expect(result).toMatchObject({ file: { uri: expect.stringMatching(/\/temporary-files\/unique\/a\.zip$/) } });
});

test.each([
  ["Unable to download a file: server returned HTTP 401", 401],
  ["Unable to download a file: HTTP 404", 404],
  ["Unable to download a file: timeout", null],
])("the download error %j has the status %s", async (message, expectedStatus) => {
  jest.spyOn(DownloadTask.prototype, "downloadAsync").mockRejectedValueOnce(new Error(message));

  expect(await files.downloadTemporaryFile(ARCHIVE)).toEqual({ errorStatus: expectedStatus });
});
