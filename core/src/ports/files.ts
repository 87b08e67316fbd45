export interface AudioStore {
  /** Moves a finished recording into permanent storage and returns its relative file name. */
  saveRecording(temporaryUri: string): Promise<string>
  /** Returns a playable URI, or undefined if the file is missing. */
  resolveUri(fileName: string): Promise<string | undefined>
  /** Succeeds if the file is already missing. */
  deleteRecording(fileName: string): Promise<void>
  deleteAllRecordings(): Promise<void>
}

export interface PrintableDocument {
  /** Safe on every file system, with the `.pdf` extension. */
  fileName: string
  html: string
  /** In PostScript points (1/72 inch). */
  pageSize: { width: number; height: number }
}

export interface ExportedFile {
  fileName: string
  mimeType: string
  bytes: Uint8Array
}

/** The system share sheet. It resolves in the same way whether the user shares or cancels. */
export interface Exporter {
  sharePdf(document: PrintableDocument): Promise<void>
  shareFile(file: ExportedFile): Promise<void>
  shareText(text: string): Promise<void>
  deleteCachedExports(): Promise<void>
}

export interface FilePicker {
  /**
   * Returns the chosen file's bytes, or undefined if the user cancels.
   * Rejects with `FileTooLargeError`, without reading the file, if it exceeds `maxByteCount`.
   */
  pickFile(maxByteCount: number): Promise<Uint8Array | undefined>
}
