export const stats = {
  title: 'Stats',
  empty: {
    title: 'Not enough data',
    message: 'Your success rates appear once a cutting is established or marked failed.',
    action: 'See my cuttings',
  },
  percent: '{{percent}}%',
  smallSample: 'n<{{minimum}}',
  smallSampleNote:
    '“n<{{minimum}}” means fewer than {{minimum}} cuttings have finished, too few for a fair rate.',
  tooFewForRate: 'too few finished for a rate',
  fraction: '{{part, number}} of {{total, number}}',
  establishedFraction: '{{part, number}} of {{total, number}} established',
  rootedFraction: '{{part, number}} of {{total, number}} rooted',
  noneFinished: 'None finished',
  overall: {
    title: 'Success rate',
    outcomes: '{{succeededCount, number}} established, {{failedCount, number}} failed',
    growing: '{{count, number}} still growing',
    transferred: '{{count, number}} given away or sold',
    missingOutcomes: 'Finish {{count}} more for a rate',
  },
  methods: {
    title: 'By method',
    description: 'Success among your finished cuttings',
    creditNote:
      'A cutting counts for the method it rooted in, or the one it started in if it never rooted.',
  },
  months: {
    title: 'Month by month',
    description: 'A year of starts, successes and losses',
    earlier: 'Earlier months',
    later: 'Later months',
    summary:
      '{{month}}: {{started, number}} started, {{established, number}} established, {{failed, number}} failed',
    series: {
      started: '{{count, number}} started',
      established: '{{count, number}} established',
      failed: '{{count, number}} failed',
    },
  },
  species: {
    title: 'By species',
    description: 'Which method works for which plant',
    screenTitle: 'Species stats',
    showAll: 'All {{count, number}} species',
    search: 'Search species',
    noMatch: {
      title: 'No species match',
      message: 'Try another name. Only species you have propagated are listed.',
    },
  },
  rootingTimes: {
    title: 'Days to root',
    description: 'The average wait in each method',
  },
  failures: {
    title: 'Why cuttings failed',
    description: 'What to watch out for next time',
    noReason: 'No reason given',
  },
  locked: {
    title: 'Detailed stats',
    description: 'Learn from your own cuttings',
    action: 'Unlock detailed stats',
  },
  insights: {
    bestMethod:
      'Your best for this species: {{method}}, {{part, number}} of {{total, number}} established',
    rootingTime:
      'For you, this species takes about {{duration}} to root {{inMethod}}, going by {{sampleSize}}.',
    inMethod: {
      water: 'in water',
      soil: 'in soil',
      sphagnum: 'in sphagnum',
      perlite: 'in perlite',
      leca: 'in LECA',
      air_layering: 'by air layering',
    },
  },
} as const;
