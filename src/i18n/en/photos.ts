export const photos = {
  beforeCutting: 'Before cutting',
  field: {
    label: 'Photo',
    add: 'Add photo',
    change: 'Change photo',
    remove: 'Remove photo',
  },
  sources: {
    camera: {
      label: 'Take a photo',
      deniedTitle: 'Rootkin can’t use the camera',
      deniedMessage:
        'To photograph your cuttings, allow camera access in your phone’s settings. You can still choose from your library.',
      unavailable: 'The camera isn’t available. Choose a photo from your library instead.',
    },
    library: {
      label: 'Choose from library',
      deniedTitle: 'Rootkin can’t see your photos',
      deniedMessage:
        'To choose from your library, allow photo access in your phone’s settings. Rootkin only reads the photos you pick.',
      unavailable: 'Your photo library didn’t open. Try again, or take a new photo.',
    },
  },
  add: {
    title: 'Add to the timeline',
    adding_one: 'Adding your photo',
    adding_other: 'Adding {{count}} photos',
    progress: '{{processedCount}} of {{totalCount}} done',
    added_one: 'Photo added',
    added_other: '{{count}} photos added',
    someAdded: '{{addedCount}} of {{totalCount}} photos added',
    noneAdded_one: 'The photo wasn’t added',
    noneAdded_other: 'The photos weren’t added',
    dismiss: 'OK',
  },
  limit: {
    title: 'This timeline is full',
    message: 'A cutting holds up to {{limit}} photos. Delete some to make room for new ones.',
    remaining: 'Room for {{remainingCount}} more ({{limit}} per cutting)',
  },
  viewer: {
    position: 'Photo {{number}} of {{total}}',
    previous: 'Previous photo',
    next: 'Next photo',
    addCaption: 'Add a caption',
    missingFile: 'It’s no longer on this phone. Restoring a backup may bring it back.',
  },
  edit: {
    title: 'Edit caption and date',
    caption: 'Caption',
    captionPlaceholder: 'What has changed?',
    takenDate: 'Date taken',
  },
  delete: {
    action: 'Delete photo',
    title: 'Delete this photo?',
    message: 'It will be removed from this cutting’s timeline. This can’t be undone.',
  },
  pair: {
    before: { label: 'Before', choose: 'Choose the before photo' },
    after: { label: 'After', choose: 'Choose the after photo' },
  },
  compare: {
    title: 'Compare',
    sameDay: 'Taken on the same day',
    daysApart_one: '{{count}} day apart',
    daysApart_other: '{{count, number}} days apart',
    divider: 'Divider between the two photos',
    dividerValue: '{{percent}}% of the earlier photo',
    tooFew: {
      title: 'It takes two photos',
      message: 'Add another photo to the timeline to see how this cutting has grown.',
    },
  },
  errors: {
    unreadable:
      'A photo couldn’t be read. If it’s kept in the cloud, open it in your photo library first, or choose another.',
    saveFailed: 'A photo couldn’t be saved. Check your free storage and try again.',
    deleted: 'This photo has been deleted.',
  },
} as const;
