import Papa from 'papaparse';
import { type ExportedPropagation, listExportedPropagations } from '../../database/exportQueries';
import type { AppContext } from '../AppContext';
import { getCurrentDate } from '../currentTime';
import { assertPremium } from '../premium/entitlement';
import { prepareShareDirectory } from '../shareDirectory';

/** Users' spreadsheets depend on this order, so append new columns. */
const CSV_COLUMNS: (keyof ExportedPropagation)[] = [
  'id',
  'nickname',
  'species',
  'speciesKey',
  'method',
  'stage',
  'outcome',
  'parentPlantId',
  'startDate',
  'rootDate',
  'pottedDate',
  'establishedDate',
  'failedDate',
  'waterIntervalDays',
  'lastWaterChange',
  'nextWaterDue',
  'notes',
  'createdAt',
  'updatedAt',
  'waterChanges',
  'jarNumber',
  'location',
  'failureReason',
  'transferredDate',
  'transferNote',
];

/** Papa Parse's default pattern does not match text that contains a line break. */
const FORMULA_PREFIX_PATTERN = /^[=+\-@＝＋－＠\t\r\n]/;

/** Offers one row per propagation in the share sheet. */
export async function exportCsv(context: AppContext): Promise<void> {
  const { clock, database, fileStorage, shareSheet } = context;
  await assertPremium(context);
  const csv = Papa.unparse(
    { fields: CSV_COLUMNS, data: await listExportedPropagations(database) },
    { escapeFormulae: FORMULA_PREFIX_PATTERN },
  );
  const outputDirectory = await prepareShareDirectory(fileStorage, 'csv');
  const csvPath = `${outputDirectory}/rootkin-cuttings-${getCurrentDate(clock)}.csv`;
  // Excel reads the file as UTF-8 only when it starts with a byte order mark.
  await fileStorage.writeTextFile(csvPath, Papa.BYTE_ORDER_MARK + csv);
  await shareSheet.shareFile(csvPath, 'text/csv');
}
