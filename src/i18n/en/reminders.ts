export const reminders = {
  channelName: 'Water changes',
  title: '{{nickname}} needs fresh water',
  lastChanged_one: 'Jar #{{jarNumber}} was last changed yesterday.',
  lastChanged_other: 'Jar #{{jarNumber}} was last changed {{count}} days ago.',
  started_one: 'Jar #{{jarNumber}} was started yesterday.',
  started_other: 'Jar #{{jarNumber}} was started {{count}} days ago.',
  action: 'Changed water',
} as const;
