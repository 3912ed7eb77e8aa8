export interface ExportRequest {
  fileName: string;
  mimeType: string;
  /** Writes the file's UTF-8 content in pieces, so that it is never in memory whole. */
  writeContent: (appendText: (text: string) => Promise<void>) => Promise<void>;
}

export interface PickedFile {
  sizeBytes: number;
  /**
   * Passes the file's UTF-8 text to `onText` in order, in pieces that can end
   * inside a line, and awaits each call. Rejects if `onText` rejects.
   */
  readContent(onText: (text: string) => Promise<void>): Promise<void>;
}

export interface FileTransfer {
  /** Lets the trainee choose where the file goes. Leaves no temporary copy. */
  exportFile(request: ExportRequest): Promise<'saved' | 'cancelled'>;
  /** Resolves to `null` on a cancel. Reads no content. */
  pickFile(): Promise<PickedFile | null>;
}
