import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import type { TestContext } from './createTestContext';

/** The file that was last offered in the share sheet. */
export function getSharedFile({ shareSheet }: TestContext) {
  const file = shareSheet.offeredFiles.at(-1);
  if (!file) {
    throw new Error('shareSheet.offeredFiles is empty');
  }
  return file;
}

export function parseSharedCsv(context: TestContext) {
  const { data, meta } = Papa.parse<Record<string, string>>(
    strFromU8(getSharedFile(context).bytes),
    { header: true },
  );
  return { columns: meta.fields, rows: data };
}

/** Returns the content of each entry, by entry name. */
export function unzipSharedFile(context: TestContext) {
  return unzipSync(getSharedFile(context).bytes);
}
