import { createFakeDevices } from "@/__tests__/support/fake-devices";
import { startTestSession } from "@/__tests__/support/session";
import { setApiAdapter, setServerUrl } from "@/lib/api/client";
import { getErrorMessage } from "@/lib/api/errors";
import { downloadFile } from "@/lib/api/files";
import { getArchiveRequest } from "@/lib/api/privacy";
import { t } from "@/lib/i18n";
import { useSessionStore } from "@/lib/store/session";

const ARCHIVE_REQUEST = getArchiveRequest({ id: "company-2", tax_id: "700000023" }, "export-1");
const { files } = createFakeDevices();

function downloadWithFailure(errorStatus: number | null): Promise<unknown> {
  jest.mocked(files.downloadTemporaryFile).mockResolvedValueOnce({ errorStatus });
  return downloadFile(files, ARCHIVE_REQUEST).catch((error: unknown) => error);
}

beforeEach(() => {
  startTestSession({});
  setApiAdapter(null);
  setServerUrl("https://api.example.test");
});

test("an export archive is streamed to a file, as the user and for the exported company", async () => {
  const file = await downloadFile(files, ARCHIVE_REQUEST);

  expect(file.uri).toBe("file:///cache/tefteri-700000023.zip");
  expect(files.downloadTemporaryFile).toHaveBeenLastCalledWith({
    url: "https://api.example.test/api/v1/exports/export-1/archive",
    headers: expect.objectContaining({ Authorization: "Bearer test-token", "X-Company-Id": "company-2" }),
    name: "tefteri-700000023.zip",
    mimeType: "application/zip",
  });
});

test("a streamed download with a refused token ends the session", async () => {
  await downloadWithFailure(401);

  expect(useSessionStore.getState().hasExpired).toBe(true);
});

test("an interrupted download is reported as a network error", async () => {
  expect(getErrorMessage(await downloadWithFailure(null))).toBe(t("errors.network"));
});
