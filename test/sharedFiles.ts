import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import type { TestContext } from './createTestContext';
import { requireValue } from './requireValue';

/** The file that was last offered in the share sheet. */
export function getSharedFile({ shareSheet }: TestContext) {
  return requireValue(shareSheet.offeredFiles.at(-1));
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
