/** `totalBytes` is null for a streamed response without a length. */
export type TransferProgress = { transferredBytes: number; totalBytes: number | null };

export type TransferOptions = {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: (progress: TransferProgress) => void;
};

/**
 * Persistent files are addressed by name, because the iOS container path changes across updates.
 * Temporary files are addressed by URI, and the system may delete them.
 */
export type FileStore = {
  /** Moves a temporary file into persistent storage. */
  persistFile(temporaryUri: string, fileName: string): Promise<void>;
  getFileUri(fileName: string): string;
  hasFile(uri: string): boolean;
  /** Succeeds when the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
  /** Writes UTF-8 text to a temporary file and returns its URI. */
  writeTemporaryFile(fileName: string, text: string): Promise<string>;
  /** Succeeds when the file does not exist. */
  deleteTemporaryFile(uri: string): Promise<void>;
  deleteTemporaryFiles(): Promise<void>;
  /** Streams a GET response to a temporary file and returns its URI. A failure, such as a 404, leaves no file. */
  downloadFile(fileName: string, options: TransferOptions): Promise<string>;
  /** Streams a file as the body of a POST request. Resolves for every HTTP status. */
  uploadFile(uri: string, options: TransferOptions): Promise<{ status: number; body: string }>;
};

/** An upright JPEG without metadata, at most 2048 px on its longest side, in a temporary file. */
export type PickedPhoto = { uri: string; width: number; height: number };

/** Each method resolves to null when the user cancels, and rejects when the chosen file cannot be decoded. */
export type PhotoPicker = {
  /** Requires the camera permission. */
  takePhoto(): Promise<PickedPhoto | null>;
  choosePhoto(): Promise<PickedPhoto | null>;
  /** Returns the photo of a capture during which Android destroyed the activity. */
  recoverPendingPhoto(): Promise<PickedPhoto | null>;
};

export type PickedDocument = { uri: string; fileName: string; sizeBytes: number | null };

export type DocumentPicker = {
  /** Resolves to an empty list when the user cancels. */
  pickDocuments(): Promise<PickedDocument[]>;
};

export type ShareSheet = {
  /** Resolves when the sheet closes. Android rejects a call while another is pending. */
  shareFile(uri: string, fileType: 'zip' | 'gpx'): Promise<void>;
  shareText(text: string): Promise<void>;
};
