export const exporting = {
  title: 'Export',
  failed: 'The export couldn’t be made. Check your free storage and try again.',
  backupHint:
    'Moving to a new phone? Rootkin can’t read an export back in, so make a backup instead.',
  backupAction: 'Make a backup',
  csv: {
    title: 'Spreadsheet',
    summary: 'CSV file · $t(common.cuttingCount)',
    description:
      'One row for each cutting, with its method, dates, notes and number of water changes. Opens in Excel, Numbers or Google Sheets.',
    action: 'Export spreadsheet',
  },
  photos: {
    title: 'Photos',
    summary: 'ZIP file · every photo',
    description: 'A folder for each cutting, with every photo named by its cutting and date.',
    action: 'Export photos',
    progressTitle: 'Packing your photos',
    none: 'There are no photos to export yet. Add one from any cutting’s page.',
    allMissing: 'Your photos are no longer on this phone, so there are none to export.',
    skipped_one: '{{count}} photo is no longer on this phone and was left out.',
    skipped_other: '{{count, number}} photos are no longer on this phone and were left out.',
    plantsDirectory: 'Plants',
    fallbackName: 'Photo',
  },
  empty: {
    title: 'Nothing to export yet',
    message: 'Add a cutting, and you can take your records and photos anywhere from here.',
  },
  locked: {
    title: 'Export is part of Premium',
    message: 'Take your cuttings out as a spreadsheet, and all your photos in one file.',
    action: 'See Premium',
  },
} as const;
