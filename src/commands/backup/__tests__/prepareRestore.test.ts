import { strFromU8, strToU8, type Unzipped, unzipSync, zipSync } from 'fflate';
import { createBackupBytes, prepareBackupBytes } from '../../../../test/backups';
import { createSeededContext } from '../../../../test/createSeededContext';
import { requireValue } from '../../../../test/requireValue';
import { getSharedFile } from '../../../../test/sharedFiles';
import { readStoredState } from '../../../../test/storedState';
import { exportPhotos } from '../../export/exportPhotos';
import { prepareRestore } from '../prepareRestore';
import { moveDatabaseAside } from '../unreadableDatabase';

type Corruption = (files: Unzipped) => Uint8Array;

const PROPAGATIONS = 'records/propagations-1.json';

function replaceText(path: string, searchValue: string, replacement: string): Corruption {
  return (files) => {
    const text = strFromU8(requireValue(files[path]));
    return zipSync({ ...files, [path]: strToU8(text.replaceAll(searchValue, replacement)) });
  };
}

function removeFile(removedPath: string): Corruption {
  return (files) =>
    zipSync(Object.fromEntries(Object.entries(files).filter(([path]) => path !== removedPath)));
}

async function createUnzippedBackup() {
  const context = await createSeededContext();
  return { context, files: unzipSync(await createBackupBytes(context)) };
}

it('returns null when the user cancels the picker', async () => {
  expect(await prepareRestore(await createSeededContext())).toBeNull();
});

it('returns null and leaves no unpacked file when it is aborted', async () => {
  const context = await createSeededContext();
  context.documentPicker.selectedBytes = await createBackupBytes(context);
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  expect(await prepareRestore(context, options)).toBeNull();
  expect(context.fileStorage.listFilePaths('/documents/restore')).toEqual([]);
});

it('summarizes a database that an earlier attempt left moved aside', async () => {
  const context = await createSeededContext();
  const backupBytes = await createBackupBytes(context);
  await moveDatabaseAside(context);

  const restore = await prepareBackupBytes(context, backupBytes);

  expect(restore.currentSummary).toMatchObject({ propagationCount: 6 });
});

it.each([
  [
    'macOS',
    'Zoë’s backup/',
    ['__MACOSX/Zoë’s backup/._manifest.json', 'Zoë’s backup/photos/.DS_Store'],
  ],
  ['Windows', 'rootkin-backup (1)/rootkin-backup/', ['rootkin-backup (1)/desktop.ini']],
])('reads a backup that %s has zipped again', async (_system, prefix, extraPaths) => {
  const { context, files } = await createUnzippedBackup();
  const entries = [
    ...extraPaths.map((path) => [path, strToU8('metadata')] as const),
    ...Object.entries(files).map(([path, bytes]) => [prefix + path, bytes] as const),
  ];

  const restore = await prepareBackupBytes(context, zipSync(Object.fromEntries(entries)));

  const { records } = await readStoredState(context);
  expect(restore).toMatchObject({ collection: { records }, missingPhotoCount: 0 });
});

it('counts a photo that is neither in the file nor on the phone', async () => {
  const { context, files } = await createUnzippedBackup();
  await context.fileStorage.deletePath('/documents/photos');

  const restore = await prepareBackupBytes(context, removeFile('photos/child-photo.jpg')(files));

  expect(restore.missingPhotoCount).toBe(1);
});

describe.each<[string, Corruption, string]>([
  ['an empty file', () => new Uint8Array(), 'isn’t a ZIP'],
  ['a CSV file', () => strToU8('id,nickname'), 'isn’t a ZIP'],
  ['a truncated ZIP', (files) => zipSync(files).slice(0, 900), 'incomplete or damaged'],
  ['a ZIP without a manifest', removeFile('manifest.json'), 'isn’t a Rootkin backup'],
  [
    'another manifest',
    replaceText('manifest.json', 'rootkin-backup', 'other'),
    'isn’t a Rootkin backup',
  ],
  ['a newer format', replaceText('manifest.json', '"version": 1', '"version": 2'), 'newer Rootkin'],
  [
    'too many records',
    replaceText('manifest.json', '"photos": 3', '"photos": 1000000'),
    'a million records',
  ],
  ['a missing record file', removeFile('records/waterLogs-1.json'), 'missing or damaged'],
  ['malformed JSON', replaceText(PROPAGATIONS, '}]', ''), 'missing or damaged'],
  [
    'an impossible date',
    replaceText(PROPAGATIONS, '"2027-03-01"', '"2027-02-30"'),
    'missing or damaged',
  ],
  [
    'dates out of order',
    replaceText(PROPAGATIONS, '"2027-03-01"', '"2027-03-09"'),
    'missing or damaged',
  ],
  [
    'a duplicate id',
    replaceText(PROPAGATIONS, '"id":"failed"', '"id":"active"'),
    'missing or damaged',
  ],
  ['a dangling reference', replaceText(PROPAGATIONS, '"parent"', '"unknown"'), 'that isn’t in it'],
  ['a parent cycle', replaceText(PROPAGATIONS, '"parent"', '"child"'), 'its own ancestor'],
  [
    'a localUri outside the archive',
    replaceText('records/photos-1.json', 'photos/', '../'),
    'outside itself',
  ],
  [
    'an entry outside the archive',
    (files) => zipSync({ ...files, '../a.jpg': strToU8('a') }),
    'outside itself',
  ],
])('%s', (_name, corruptBackup, expectedMessage) => {
  it('is refused with its cause', async () => {
    const { context, files } = await createUnzippedBackup();

    await expect(prepareBackupBytes(context, corruptBackup(files))).rejects.toHaveProperty(
      'userMessage',
      expect.stringContaining(expectedMessage),
    );
  });

  it('changes no record or file', async () => {
    const { context, files } = await createUnzippedBackup();
    const readState = async () => ({
      ...(await readStoredState(context)),
      paths: ['/documents', '/cache', '/databases'].flatMap(context.fileStorage.listFilePaths),
    });
    const expected = await readState();

    await Promise.allSettled([prepareBackupBytes(context, corruptBackup(files))]);

    expect(await readState()).toEqual(expected);
  });
});

it('names the photo export when it is chosen by mistake', async () => {
  const context = await createSeededContext();
  await exportPhotos(context, {});
  const { bytes } = getSharedFile(context);

  await expect(prepareBackupBytes(context, bytes)).rejects.toHaveProperty(
    'userMessage',
    expect.stringContaining('photo export'),
  );
});

it('refuses a declared size above the limit before unpacking', async () => {
  const { context, files } = await createUnzippedBackup();
  const extractArchive = jest.spyOn(context.archiver, 'extractArchive');
  jest.spyOn(context.archiver, 'listEntries').mockResolvedValue([
    { path: 'manifest.json', byteCount: 300, isDirectory: false },
    { path: 'photos/a.jpg', byteCount: 201e9, isDirectory: false },
  ]);

  await expect(prepareBackupBytes(context, zipSync(files))).rejects.toThrow('exceed a limit');

  expect(extractArchive).not.toHaveBeenCalled();
});

it('refuses a backup that needs more than the free space before unpacking', async () => {
  const { context, files } = await createUnzippedBackup();
  const extractArchive = jest.spyOn(context.archiver, 'extractArchive');
  jest.spyOn(context.fileStorage, 'getFreeByteCount').mockResolvedValue(100);

  await expect(prepareBackupBytes(context, zipSync(files))).rejects.toThrow('freeByteCount 100');

  expect(extractArchive).not.toHaveBeenCalled();
});
