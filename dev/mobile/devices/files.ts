import type { FilePicker, FileStorage, LocalFile } from "@/lib/devices";

const DATABASE_NAME = "files";

function awaitRequest<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

let database: Promise<IDBDatabase> | undefined;

async function openStore(): Promise<IDBObjectStore> {
  if (database === undefined) {
    const request = indexedDB.open(DATABASE_NAME);
    request.onupgradeneeded = () => request.result.createObjectStore(DATABASE_NAME);
    database = awaitRequest(request);
  }
  return (await database).transaction(DATABASE_NAME, "readwrite").objectStore(DATABASE_NAME);
}

async function readPath(path: string): Promise<Blob | undefined> {
  return awaitRequest((await openStore()).get(path));
}

async function writePath(path: string, blob: Blob): Promise<void> {
  await awaitRequest((await openStore()).put(blob, path));
}

async function readBlob({ uri, mimeType }: LocalFile): Promise<Blob> {
  return new Blob([await (await fetch(uri)).blob()], { type: mimeType });
}

export function createLocalFile(blob: Blob, name: string): LocalFile {
  return { uri: URL.createObjectURL(blob), name, mimeType: blob.type };
}

/** Persistent files live in IndexedDB, and temporary ones are object URLs. */
export const files: FileStorage = {
  writeTemporaryFile: async ({ name, mimeType, content }) =>
    createLocalFile(new Blob([content], { type: mimeType }), name),
  async downloadTemporaryFile({ url, headers, name }) {
    const response = await fetch(url, { headers }).catch(() => null);
    if (!response?.ok) return { errorStatus: response?.status ?? null };
    return { file: createLocalFile(await response.blob(), name) };
  },
  deleteTemporaryFiles: async () => {},
  readBytes: async (file) => new Uint8Array(await (await readBlob(file)).arrayBuffer()),
  async readBase64(file) {
    return btoa(Array.from(await files.readBytes(file), (byte) => String.fromCharCode(byte)).join(""));
  },
  readText: async (path) => (await readPath(path))?.text() ?? null,
  writeText: (path, text) => writePath(path, new Blob([text])),
  copyToPath: async (file, path) => writePath(path, await readBlob(file)),
  async getFile(path, mimeType) {
    const blob = new Blob([(await readPath(path)) ?? ""], { type: mimeType });
    return createLocalFile(blob, path.replace(/.*\//, ""));
  },
  async deletePath(path) {
    const store = await openStore();
    store.delete(path);
    await awaitRequest(store.delete(IDBKeyRange.bound(`${path}/`, `${path}/\uffff`)));
  },
  async appendToFormData(formData, fieldName, file) {
    formData.append(fieldName, await readBlob(file), file.name);
  },
};

export const filePicker: FilePicker = {
  pickFile: (mimeTypes) =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement("input"), { type: "file", accept: mimeTypes.join(",") });
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { ...createLocalFile(file, file.name), sizeBytes: file.size } : null);
      };
      input.click();
    }),
};
