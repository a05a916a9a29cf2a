export const home = {
  title: 'Cuttings',
  add: 'Add a cutting',
  segments: { all: 'All', due: 'Due', rooted: 'Rooted', finished: 'Finished' },
  sections: {
    needsWater: 'Needs water',
    comingUp: 'Coming up',
    growing: 'Growing',
    finished: 'Finished',
  },
  search: {
    open: 'Search',
    label: 'Search cuttings',
    placeholder: 'Name, jar or note',
  },
  filters: {
    title: 'Filters',
    openActive: 'Filters, {{count}} on',
    stage: 'Stage',
    method: 'Method',
    clear: 'Clear filters',
    reset: 'Clear all',
    show_zero: 'No cuttings match',
    show_one: 'Show {{count}} cutting',
    show_other: 'Show {{count, number}} cuttings',
  },
  location: {
    label: 'Location',
    placeholder: 'A windowsill, shelf or room',
  },
  water: {
    changeOne: 'Changed water for {{nickname}} #{{jarNumber}}',
    changeAll: 'Changed all',
    changedOne: '{{nickname}} has fresh water.',
  },
  reminders: {
    title: 'Reminders are off',
    message: 'Allow notifications, and we’ll tell you when water needs changing.',
    allow: 'Allow notifications',
  },
  empty: {
    all: {
      title: 'No cuttings yet',
      message:
        'Snip just below a node, add it here, and we’ll tell you when its water needs changing.',
    },
    due: {
      title: 'Nothing needs water',
      message: 'You’re all caught up. A cutting shows here on the day its water is due.',
    },
    rooted: {
      title: 'Waiting for roots',
      message: 'When you spot the first root, open that cutting and advance it to Rooting.',
    },
    finished: {
      title: 'Nothing finished yet',
      message: 'Cuttings that establish, fail or go to a new home are kept here.',
    },
    restore: 'Restore from a backup',
  },
  noMatch: {
    title: 'No matches',
    search: 'Try another name, species, jar number, location or word from your notes.',
    filters: 'None of your cuttings match. Try removing a filter.',
    segment: 'Nothing in “{{segment}}” matches. It may be among your other cuttings.',
    showAll: 'Show all cuttings',
    searchAll: 'Look in all cuttings',
  },
  selection: {
    start: 'Select cuttings',
    select: 'Select',
    count: '{{count, number}} selected',
    selectAll: 'Select all',
    deselectAll: 'Deselect all',
  },
  bulk: {
    actions: {
      water: { shortLabel: 'Water', label: 'Changed water' },
      advance: { shortLabel: 'Advance', label: 'Advance stage' },
      location: { shortLabel: 'Location', label: 'Set location' },
      fail: { shortLabel: 'Failed', label: 'Mark failed' },
      delete: { shortLabel: 'Delete', label: 'Delete' },
    },
    water: {
      done_one: '{{count}} cutting has fresh water.',
      done_other: '{{count, number}} cuttings have fresh water.',
    },
    advance: {
      title_one: 'Advance {{count}} cutting',
      title_other: 'Advance {{count, number}} cuttings',
      message_one: 'It moves on to its next stage.',
      message_other: 'Each one moves on to its own next stage.',
      date: 'When did it happen?',
      confirm: 'Move to next stage',
      done_one: '{{count}} cutting reached its next stage.',
      done_other: '{{count, number}} cuttings reached their next stage.',
    },
    location: {
      title_one: 'Set location for {{count}} cutting',
      title_other: 'Set location for {{count, number}} cuttings',
      confirm: 'Save location',
      remove: 'Remove location',
      done_one: '{{count}} cutting moved to {{location}}.',
      done_other: '{{count, number}} cuttings moved to {{location}}.',
      removed_one: 'Location removed from {{count}} cutting.',
      removed_other: 'Location removed from {{count, number}} cuttings.',
    },
    fail: {
      title_one: 'Mark {{count}} cutting as failed',
      title_other: 'Mark {{count, number}} cuttings as failed',
      done_one: '{{count}} cutting marked as failed.',
      done_other: '{{count, number}} cuttings marked as failed.',
    },
    delete: {
      title_one: 'Delete {{count}} cutting?',
      title_other: 'Delete {{count, number}} cuttings?',
      message_one:
        'Its photos and history go with it, and your Stats will change. A plant grown from it stays. This can’t be undone.',
      message_other:
        'Their photos and history go with them, and your Stats will change. Plants grown from them stay. This can’t be undone.',
      confirm_one: 'Delete cutting',
      confirm_other: 'Delete cuttings',
      done_one: '{{count}} cutting deleted.',
      done_other: '{{count, number}} cuttings deleted.',
    },
    nothingChanged: 'Nothing changed.',
    skipped: {
      noWaterSchedule: 'Skipped {{count, number}} with no water to change.',
      alreadyChanged: 'Skipped {{count, number}} already changed today.',
      finished: 'Skipped {{count, number}} already finished.',
      dateConflict: 'Skipped {{count, number}} whose current stage began after that day.',
    },
  },
} as const;
