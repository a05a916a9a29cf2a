export const app = {
  tabs: { Home: 'Home', Plants: 'Plants', Stats: 'Stats', Settings: 'Settings' },
  crash: {
    title: 'Something went wrong',
    message: 'Rootkin couldn’t show this screen. Everything you saved is still on this phone.',
  },
  databaseFailed: {
    title: 'Your records won’t open',
    message:
      'Nothing has been deleted. Check that your phone has free storage, then try again. Don’t uninstall Rootkin: that would remove your records.',
  },
  databaseNewer: {
    title: 'Update Rootkin',
    message:
      'Your records were saved by a newer version of Rootkin. They are untouched, and will open once you update the app.',
  },
} as const;
