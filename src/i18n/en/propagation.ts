export const propagation = {
  methods: {
    water: 'Water',
    soil: 'Soil',
    sphagnum: 'Sphagnum',
    perlite: 'Perlite',
    leca: 'LECA',
    air_layering: 'Air layering',
  },
  stages: {
    cutting: 'Cutting',
    rooting: 'Rooting',
    potting: 'Potting',
    established: 'Established',
  },
  failureReasons: {
    rot: 'Rot',
    dried_out: 'Dried out',
    pests: 'Pests',
    no_growth: 'No growth',
    other: 'Other',
  },
  failed: 'Failed',
  transferred: 'Given away or sold',
  overdue_one: '{{count}} day overdue',
  overdue_other: '{{count}} days overdue',
  dueToday: 'Due today',
  dueIn_one: 'Tomorrow',
  dueIn_other: 'In {{count}} days',
  deleted: {
    title: 'This cutting is gone',
    message: 'It has been deleted from your records.',
  },
} as const;
