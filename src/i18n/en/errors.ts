export const errors = {
  saveFailed: 'That couldn’t be saved, so nothing changed. Check your free storage and try again.',
  notEnoughSpace: 'Your phone is too full. Free up {{megabytes, number}} MB, then try again.',
  tooLong: 'Use {{maxLength, number}} characters or fewer.',
  invalidDate: 'Choose a date.',
  futureDate: 'That day hasn’t come yet. Choose today or earlier.',
  beforeStart: 'That’s before the cutting was taken ({{date}}).',
  cuttingDeleted: 'This cutting has been deleted.',
  finished: 'This cutting has already finished.',
  noWaterSchedule: 'This cutting no longer needs water changes.',
  waterAlreadyChanged: 'That day already has a water change.',
  stageUndoExpired:
    'A step can only be undone on the day you recorded it. Use Edit to change its date.',
  plantRemovalUnconfirmed:
    'This cutting is now one of your plants. Undo the step from More actions.',
  plantHasCuttings_one:
    '{{name}} has a cutting of its own, so it has to stay a plant. Give that cutting another parent first.',
  plantHasCuttings_other:
    '{{name}} has {{count, number}} cuttings of its own, so it has to stay a plant. Give them another parent first.',
  beforePreviousMove: 'That’s before its previous move ({{date}}).',
  notLatestMove: 'Only the latest move can be removed.',
  emptyNote: 'Write a few words first.',
  premiumOnly: 'This needs Rootkin Premium.',
  dateOrder: {
    before: '{{refusal}} before {{event}} ({{date}}).',
    after: '{{refusal}} after {{event}} ({{date}}).',
    refusals: {
      startDate: 'The start can’t be',
      rootDate: 'Roots can’t appear',
      pottedDate: 'It can’t be potted',
      establishedDate: 'It can’t be established',
      failedDate: 'It can’t fail',
      transferredDate: 'It can’t be given away or sold',
    },
    events: {
      startDate: 'the cutting was taken',
      rootDate: 'roots appeared',
      pottedDate: 'it was potted',
      establishedDate: 'it was established',
      failedDate: 'it failed',
      transferredDate: 'it was given away or sold',
    },
  },
} as const;
