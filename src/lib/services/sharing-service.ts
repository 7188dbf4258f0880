export interface PickedFile {
  sizeBytes: number;
  readText(): Promise<string>;
}

/** The system share sheet and document picker. */
export interface SharingService {
  shareText(text: string): Promise<void>;
  shareFile(uri: string, mimeType: "image/png" | "application/json"): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
