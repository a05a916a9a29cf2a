import { propagation } from './propagation';

export const plants = {
  title: 'Plants',
  add: 'Add a plant',
  search: 'Search plants',
  searchPlaceholder: 'Name or species',
  openSearch: 'Search',
  noCuttings: 'No cuttings',
  empty: {
    title: 'No plants yet',
    message: 'Add the plants you take cuttings from, and watch each one’s family tree grow.',
  },
  noMatch: {
    title: 'No plants match',
    message: 'Check the spelling, or try part of a name or species.',
    showAll: 'Show all plants',
  },
  deleted: {
    title: 'This plant is gone',
    message: 'It has been deleted from your records.',
  },
  form: {
    addTitle: 'New plant',
    editTitle: 'Edit plant',
    name: 'Name',
    namePlaceholder: 'Such as Hall pothos',
    save: 'Save plant',
    photoNotSaved:
      'The plant is saved, but the new photo couldn’t be. Edit the plant to try again.',
  },
  parent: {
    label: 'Parent plant',
    none: 'No parent',
    create: 'New plant',
    createHint: 'You can add its photo later, in Plants.',
    empty: 'Add the plant this cutting came from, and it starts a family tree.',
    noMatch: 'No plants match. Choose New plant to add it.',
  },
  page: {
    title: 'Plant',
    segments: { tree: 'Family tree', cuttings: 'Cuttings' },
    takeCutting: 'Take a cutting',
    noCuttings: {
      title: 'No cuttings yet',
      tree: 'Take the first cutting, and this plant’s family tree starts to grow.',
      cuttings: 'Every cutting you take from this plant will be listed here.',
    },
  },
  tree: {
    generations: 'Generations',
    descendants: 'Descendants',
    total: '{{total, number}}',
    summary_one: '{{generationCount}} generations · {{count}} descendant',
    summary_other: '{{generationCount}} generations · {{count, number}} descendants',
    parentLink: 'From {{name}}',
    historyLink: 'Cutting history',
    thisPlant: 'This plant',
    states: {
      ...propagation.stages,
      failed: propagation.failed,
      transferred: 'Given or sold',
      promoted: 'Now a plant',
    },
    nodeLabel: '{{name}}, {{state}}, generation {{generation}}, from {{parentName}}',
    expand_one: 'Show {{count}} cutting of {{name}}',
    expand_other: 'Show {{count, number}} cuttings of {{name}}',
    collapse: 'Hide the cuttings of {{name}}',
    controls: 'Move around the tree',
    actions: {
      panLeft: 'Move left',
      panUp: 'Move up',
      panDown: 'Move down',
      panRight: 'Move right',
      zoomOut: 'Zoom out',
      zoomIn: 'Zoom in',
      reset: 'Back to this plant',
    },
  },
  deletion: {
    action: 'Delete plant',
    title: 'Delete {{name}}?',
    message_zero: 'It has no cuttings to unlink. This can’t be undone.',
    message_one:
      'Its {{count}} cutting will be unlinked, and will stay in your records. This can’t be undone.',
    message_other:
      'Its {{count, number}} cuttings will be unlinked, and will stay in your records. This can’t be undone.',
    done: 'Plant deleted',
  },
  errors: {
    nameRequired: 'Give the plant a name.',
    deleted: 'This plant has been deleted.',
    parentDeleted: 'That plant has been deleted. Choose another, or No parent.',
    parentIsDescendant: 'That plant grew from this cutting, so it can’t be its parent.',
    notEstablished: 'A cutting can become a plant once it’s established.',
  },
} as const;
