export const legal = {
  privacy: {
    title: 'Privacy',
    sections: [
      {
        heading: 'Your records stay with you',
        body: 'Your cuttings, plants, notes and photos are stored on this phone. Rootkin has no account, no server, no ads and no analytics. A file leaves the app when you share it: a Root Reveal card, an export or a backup.',
      },
      {
        heading: 'Photos',
        body: 'Rootkin sees only the photos you take or choose. It keeps its own copy of each, without the location and camera details.',
      },
      {
        heading: 'Reminders and widgets',
        body: 'Both are made on this phone. They show a cutting’s nickname, so anyone who can see your lock screen or home screen may read it.',
      },
      {
        heading: 'Your phone’s own backup',
        body: 'If your phone backs up to iCloud or your Google account, that backup can include your Rootkin records. On iPhone it includes the photos too. On Android, photos are copied only in a direct transfer to a new phone. You control this in your phone’s settings.',
      },
      {
        heading: 'Purchases',
        body: 'The App Store or Google Play takes the payment, and collects your purchase history, payment details and account and device identifiers under its own privacy policy. It may also collect usage data, such as installs. Rootkin asks the store whether you have a subscription, and never sees your name or card.',
      },
      {
        heading: 'Crash reports',
        body: 'These are off until you turn on “Send crash reports”. Rootkin then sends crashes and errors to Firebase Crashlytics, a Google service. A report holds where the error happened in the app’s code, the time, the app version, your phone’s model, system version and state, and random identifiers for this installation and session. It never holds your photos, nicknames, captions or notes.\n\nTurning reports off deletes any that haven’t been sent. A change takes full effect the next time Rootkin starts.',
      },
      {
        heading: 'Deleting your data',
        body: '“Delete all data” in Settings removes your records, photos, reminders and settings from this phone. It can’t reach files you’ve shared, your phone’s own backups, or crash reports that were already sent.',
      },
    ],
  },
  terms: {
    title: 'Terms of use',
    sections: [
      {
        heading: 'Free and Premium',
        body: 'Rootkin is free for up to {{limit}} cuttings, finished ones included. Premium removes that limit and adds detailed stats, the home screen widget, exports and backups.',
      },
      {
        heading: 'Payment and renewal',
        body: 'Premium is a monthly or yearly subscription, charged to your App Store or Google Play account at the price shown before you confirm. It renews automatically for the same period until you cancel.',
      },
      {
        heading: 'Cancelling and refunds',
        body: 'Cancel in your store account at least 24 hours before the next renewal. You keep Premium until the end of the period you paid for. Deleting your data or the app doesn’t cancel it. Ask the store for refunds.',
      },
      {
        heading: 'If Premium ends',
        body: 'You can still read and edit every cutting, and restore a backup. You can add another once you have fewer than {{limit}}.',
      },
      {
        heading: 'Your records',
        body: 'What you write and photograph is yours. We hold no copy, so we can’t recover it if your phone is lost or the app is deleted.',
      },
      {
        heading: 'No guarantees',
        body: 'Rootkin is provided as it is. Your phone can delay or silence reminders, and stats describe your past cuttings without promising that the next one will root. The terms of the store you got Rootkin from also apply. Nothing here limits your rights as a consumer.',
      },
    ],
  },
  credits: {
    title: 'Credits',
    sections: [
      {
        heading: 'Plant names',
        body: 'The scientific names in Rootkin’s species list were checked against the World Checklist of Vascular Plants (WCVP), version 16, edited by R. Govaerts (2026) and facilitated by the Royal Botanic Gardens, Kew. doi:10.34885/egs6-cp24\n\nThe list and its common names are Rootkin’s own. Kew does not warrant the data or endorse this app.',
      },
      {
        heading: 'Icons',
        body: 'Material Design Icons by Pictogrammers, under the Apache License 2.0.',
      },
      {
        heading: 'Open source: MIT License',
        body: 'React, React Native, Hermes, Expo, React Navigation, React Native Paper, Reanimated, Worklets, Gesture Handler, Screens, Safe Area Context, Keyboard Controller, Bottom Sheet, FlashList, Awesome Gallery, Circular Progress, React Native SVG, Vector Icons, DateTimePicker, Document Picker, Image Picker, Image Resizer, View Shot, React Native Share, React Native FS, Zip Archive, SQLite Storage, Localize, Permissions, React Native UUID, TanStack Query, React Hook Form, React Error Boundary, Zod, i18next, MiniSearch, Papa Parse and async-mutex.',
      },
      {
        heading: 'Open source: other licences',
        body: 'Notifee and React Native Firebase, under the Apache License 2.0. d3-hierarchy, under the ISC License. SQLite is in the public domain.',
      },
    ],
  },
} as const;
