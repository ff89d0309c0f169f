import type { ComponentType, Ref } from "react";
import type { StyleProp, ViewStyle } from "react-native";

/** A file on this device. The value is serializable, so it can be stored in the outbox. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

/** Encrypted values that device backups exclude. A key may contain letters, digits, `.`, `-` and `_`. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** `denied` can be requested again; `blocked` can be changed only in the system settings. */
export type PermissionStatus = "granted" | "denied" | "blocked";

export interface PhotoCameraHandle {
  takePhoto(): Promise<LocalFile>;
}

export interface PhotoCameraProps {
  ref: Ref<PhotoCameraHandle>;
  style?: StyleProp<ViewStyle>;
  /** `takePhoto` may be called only after this event. */
  onReady?(): void;
  onError?(): void;
}

export interface BarcodeCameraProps {
  style?: StyleProp<ViewStyle>;
  isTorchEnabled?: boolean;
  /** Called repeatedly while a barcode stays in view. */
  onScan(barcode: string): void;
  onError?(): void;
}

export interface Camera {
  /** Reads the status without showing the system prompt. */
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  PhotoView: ComponentType<PhotoCameraProps>;
  BarcodeView: ComponentType<BarcodeCameraProps>;
}

export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface LocationService {
  /** Requests permission if needed. Resolves to null when it is refused or no position arrives in time. */
  getCoordinates(): Promise<Coordinates | null>;
}

interface FileContent {
  name: string;
  mimeType: string;
  content: string | Uint8Array<ArrayBuffer>;
}

interface RemoteFile {
  url: string;
  headers: Record<string, string>;
  name: string;
  mimeType: string;
}

/** `errorStatus` is the HTTP status of the reply, or null when the transfer failed. */
type DownloadResult = { file: LocalFile } | { errorStatus: number | null };

/** A `path` is relative to the app's persistent storage, such as `pos/<company id>/catalog.json`. */
export interface FileStorage {
  /** Writes a file that the system may delete later, for viewing or sharing. */
  writeTemporaryFile(file: FileContent): Promise<LocalFile>;
  /** Streams a reply into a temporary file, so its size is not limited by the app's memory. */
  downloadTemporaryFile(source: RemoteFile): Promise<DownloadResult>;
  deleteTemporaryFiles(): Promise<void>;
  readBytes(file: LocalFile): Promise<Uint8Array<ArrayBuffer>>;
  readBase64(file: LocalFile): Promise<string>;
  /** Resolves to null when no file exists at `path`. */
  readText(path: string): Promise<string | null>;
  writeText(path: string, text: string): Promise<void>;
  copyToPath(file: LocalFile, path: string): Promise<void>;
  /** Store `path` and not the returned URI: iOS moves the app's container on update. */
  getFile(path: string, mimeType: string): Promise<LocalFile>;
  /** Deletes a file or a directory. A missing `path` is not an error. */
  deletePath(path: string): Promise<void>;
  appendToFormData(formData: FormData, fieldName: string, file: LocalFile): Promise<void>;
}

export interface PickedFile extends LocalFile {
  sizeBytes: number | null;
}

export interface FilePicker {
  /** Resolves to null when the user cancels. */
  pickFile(mimeTypes: string[]): Promise<PickedFile | null>;
}

export interface Sharing {
  shareFile(file: LocalFile): Promise<void>;
  shareText(text: string): Promise<void>;
}

/** Page size in points, 72 to the inch. */
export interface PageSize {
  width: number;
  height: number;
}

/** The print functions resolve normally when the user cancels the system dialog. */
export interface Printing {
  printHtml(html: string, pageSize?: PageSize): Promise<void>;
  printPdf(file: LocalFile): Promise<void>;
  convertHtmlToPdf(html: string, name: string, pageSize?: PageSize): Promise<LocalFile>;
}

export interface PdfViewProps {
  file: LocalFile;
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
  onLoad?(): void;
  onError?(): void;
}

/** Mount the picker to open it, and unmount it in `onSelect` and `onCancel`. */
export interface DatePickerProps {
  mode: "date" | "time";
  /** In the device's time zone. */
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onSelect(value: Date): void;
  onCancel(): void;
}

export interface Haptics {
  notifySuccess(): void;
  notifyError(): void;
  notifySelection(): void;
}

export interface Clipboard {
  copyText(text: string): Promise<void>;
}

export interface Links {
  openUrl(url: string): Promise<void>;
  openMaps(address: string): Promise<void>;
  openSettings(): Promise<void>;
}

export interface Network {
  /** Calls `listener` with the current state and on each change. Returns the function that unsubscribes. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export interface Devices {
  secureStorage: SecureStorage;
  camera: Camera;
  location: LocationService;
  files: FileStorage;
  filePicker: FilePicker;
  sharing: Sharing;
  printing: Printing;
  PdfView: ComponentType<PdfViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  haptics: Haptics;
  clipboard: Clipboard;
  links: Links;
  network: Network;
  /** The model name, such as "iPhone 17". */
  deviceName: string;
  createUuid(): string;
}
