export interface DocumentPicker {
  /** Copies the file that the user picks to a new file. Returns false when the user cancels. */
  pickFile: (outputPath: string) => Promise<boolean>;
}
