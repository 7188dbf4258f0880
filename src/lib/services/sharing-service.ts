export interface PickedFile {
  sizeBytes: number;
  /** Rejects on iOS when the file is not text. */
  readText(): Promise<string>;
  /** Deletes the copy that the picker made for the app. The user's file is not affected. */
  deleteCopy(): void;
}

/** The system share sheet and document picker. */
export interface SharingService {
  shareText(text: string): Promise<void>;
  shareFile(uri: string, mimeType: "image/png" | "application/json"): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
