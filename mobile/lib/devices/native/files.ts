import { randomUUID } from "expo-crypto";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";

import type { FilePicker, FileStorage } from "../types";

const TEMPORARY_DIRECTORY_NAME = "temporary-files";
/** A download task reports the reply's status only in its error message, in this form on both platforms. */
const HTTP_STATUS_PATTERN = /HTTP (\d{3})/;

function createParentDirectory(file: File): File {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** Each file gets its own directory, so the share sheet shows `name` and two files never collide. */
export function createTemporaryFile(name: string): File {
  const safeName = name.replace(/[\s/\\:*?"<>|%#[\]^]+/g, "_");
  return createParentDirectory(new File(Paths.cache, TEMPORARY_DIRECTORY_NAME, randomUUID(), safeName));
}

export const files: FileStorage = {
  async writeTemporaryFile({ name, mimeType, content }) {
    const file = createTemporaryFile(name);
    await file.write(content);
    return { uri: file.uri, name, mimeType };
  },

  async downloadTemporaryFile({ url, headers, name, mimeType }) {
    const file = createTemporaryFile(name);
    // Unlike `File.downloadFileAsync`, a task continues on iOS while the screen is locked.
    const task = File.createDownloadTask(url, file, { headers });
    try {
      await task.downloadAsync();
      return { file: { uri: file.uri, name, mimeType } };
    } catch (error) {
      file.parentDirectory.delete();
      const statusText = HTTP_STATUS_PATTERN.exec(String(error))?.[1];
      return { errorStatus: statusText === undefined ? null : Number(statusText) };
    } finally {
      task.release();
    }
  },

  async deleteTemporaryFiles() {
    const directory = new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME);
    if (directory.exists) {
      directory.delete();
    }
  },

  readBytes: ({ uri }) => new File(uri).bytes(),

  readBase64: ({ uri }) => new File(uri).base64(),

  async readText(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.text() : null;
  },

  async writeText(path, text) {
    // Writing first to another file leaves the previous content intact if the app stops halfway.
    const partialFile = createParentDirectory(new File(Paths.document, `${path}.partial`));
    await partialFile.write(text);
    await partialFile.move(new File(Paths.document, path), { overwrite: true });
  },

  copyToPath: ({ uri }, path) =>
    new File(uri).copy(createParentDirectory(new File(Paths.document, path)), { overwrite: true }),

  async getFile(path, mimeType) {
    const { uri, name } = new File(Paths.document, path);
    return { uri, name, mimeType };
  },

  async deletePath(path) {
    const { exists, isDirectory } = Paths.info(Paths.join(Paths.document, path));
    if (exists) {
      (isDirectory ? new Directory(Paths.document, path) : new File(Paths.document, path)).delete();
    }
  },

  async appendToFormData(formData, fieldName, { uri, name, mimeType }) {
    // React Native's XMLHttpRequest streams a part with `uri` from disk. The DOM types declare only Blob.
    formData.append(fieldName, { uri, name, type: mimeType } as unknown as Blob);
  },
};

export const filePicker: FilePicker = {
  async pickFile(mimeTypes) {
    const result = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    if (asset === undefined) {
      return null;
    }
    const { uri, name, mimeType = "application/octet-stream", size = null } = asset;
    return { uri, name, mimeType, sizeBytes: size };
  },
};
