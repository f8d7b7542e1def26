export type PickerSource = 'photoCamera' | 'videoCamera' | 'library' | 'documents';
export type MediaPermission = 'camera' | 'library';

export interface NamedFile {
  uri: string;
  name: string;
  mime: string;
}

/** `name` is empty for a file that the camera has just recorded. */
export interface PickedFile extends NamedFile {
  durationMs: number | null;
}

export interface JpegFile {
  uri: string;
  width: number;
  height: number;
}

export interface TransferOptions {
  signal: AbortSignal;
  onProgress(transferredBytes: number): void;
}

/** A flat directory in the app's own storage. */
export interface FileDirectory {
  /** Resolves with null if the file does not exist. */
  getFileUri(fileName: string): Promise<string | null>;
  listFileNames(): Promise<string[]>;
  /** Copies `sourceUri` into the directory, or moves it if it is a temporary file. */
  storeFile(sourceUri: string, fileName: string): Promise<string>;
  /** Succeeds if the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
}

export interface MediaDevices {
  listDeniedPermissions(): Promise<MediaPermission[]>;
  openAppSettings(): Promise<void>;
  /** Resolves with no files if the user cancels or denies the permission. May exceed `maxCount`. */
  pickFiles(source: PickerSource, maxCount: number): Promise<PickedFile[]>;
  /**
   * Resolves, once, with the files that were picked after Android destroyed the app's activity. They
   * are lost if Android killed the process without calling `onDestroy`.
   */
  takeInterruptedFiles(): Promise<PickedFile[]>;
  /** Encodes a reduced JPEG copy, which has none of the original's metadata. */
  resizePhoto(uri: string): Promise<JpegFile>;
  /** Resolves with the URI of a file of the same size. May change a picker's copy in place. */
  removeVideoMetadata(uri: string): Promise<string>;
  createPoster(videoUri: string): Promise<JpegFile>;

  /** The operating system may clear a `cache` directory when the phone is short of space. */
  openDirectory(kind: 'persistent' | 'cache', name: string): FileDirectory;
  getFileSize(uri: string): Promise<number>;
  /** Removes partial downloads and the copies that were made for sharing. */
  deleteTemporaryFiles(): Promise<void>;
  /** Sends the file with PUT, and resolves with the HTTP status. */
  uploadFile(uri: string, url: string, options: TransferOptions): Promise<number>;
  /** Resolves with the URI of a temporary file, and rejects unless the HTTP status is 2xx. */
  downloadFile(url: string, options: TransferOptions): Promise<string>;

  /** Opens the file in the system's viewer, or in the share sheet if there is none for its type. */
  previewFile(file: NamedFile): Promise<void>;
  shareFile(file: NamedFile): Promise<void>;
  shareText(file: { name: string; mime: string; text: string }): Promise<void>;
  /** Lets the user pick one document. Resolves with null if they cancel. */
  readDocument(options: {
    mimeTypes: string[];
    maxSizeBytes: number;
  }): Promise<{ name: string; bytes: Uint8Array } | null>;
}
