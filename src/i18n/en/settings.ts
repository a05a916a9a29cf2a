import { legal } from './legal';

export const settings = {
  title: 'Settings',
  preferences: 'Preferences',
  yourData: 'Your data',
  subscription: {
    free: 'Free plan',
    used: '{{count}} of {{limit}} cuttings used',
    overLimit: '$t(common.cuttingCount). Upgrade to add more.',
    unlimited: '$t(common.cuttingCount), no limit',
    upgrade: 'Upgrade',
    manage: 'Manage',
  },
  reminderTime: {
    label: 'Reminder time',
    invalid: 'Choose a time of day.',
    denied: 'Notifications are off',
    deniedHint: 'Allow them in your phone’s settings to get water reminders.',
  },
  appearance: {
    label: 'Appearance',
    dark: 'Dark',
    light: 'Light',
    system: 'System',
  },
  backup: {
    undoRestore: 'Undo restore',
    undoRestoreHint: 'Go back to the records you had before',
  },
  diagnostics: {
    label: 'Send crash reports',
    hint: 'Never your photos or notes',
  },
  deleteAll: {
    label: 'Delete all data',
    title: 'Delete all data?',
    warning:
      'Every cutting, plant, photo, note and reminder will be deleted from this phone, and your settings reset. This can’t be undone.',
    subscriptionNote: 'This doesn’t cancel a subscription. You can do that in the store.',
    confirmationWord: 'DELETE',
    confirmationLabel: 'Type DELETE to confirm',
    confirm: 'Delete everything',
    deleting: 'Deleting your data',
    failureTitle: 'Deleting didn’t finish',
    failed: 'Nothing was deleted, because your records couldn’t be changed. Try again.',
    incomplete:
      'Your records are deleted, but some photos or other files couldn’t be removed from this phone. Try again to finish.',
    done: 'All your data has been deleted',
  },
  about: {
    title: 'About and privacy',
    tagline: 'From first cut to established plant',
    version: 'Version {{version}}',
    summary: 'No account, no ads, no analytics. Your cuttings and photos are kept on this phone.',
  },
  legal,
} as const;
