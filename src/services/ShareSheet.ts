export interface ShareSheet {
  /**
   * Opens the system share sheet for a file in the cache directory. The receiving app can read the
   * file after the promise settles, so the file must remain until the next share or launch.
   */
  shareFile: (path: string, mimeType: string) => Promise<'shared' | 'cancelled'>;
}
