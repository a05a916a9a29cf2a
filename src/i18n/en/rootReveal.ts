export const rootReveal = {
  title: 'Root Reveal',
  layouts: { single: 'One photo', pair: 'Before and after' },
  headline_one: 'Rooted in <accent>{{count}} day</accent>',
  headline_other: 'Rooted in <accent>{{count}} days</accent>',
  dateRange: '{{startDate}} – {{rootDate}}',
  addFirstPhoto: 'Add a photo of the roots',
  addSecondPhoto: 'Add a photo for a before and after',
  share: 'Share',
  shareFailed: 'The card couldn’t be shared. Check your free storage and try again.',
  noRoots: {
    title: 'No roots yet',
    message: 'When you see the first root, advance this cutting to Rooting to get its card.',
  },
} as const;
