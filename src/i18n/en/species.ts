export const species = {
  label: 'Species',
  placeholder: 'Pothos, basil, hoya…',
  suggestions: 'Suggestions',
  alsoCalled: 'Also called {{name}}',
  anyKind: 'Any kind',
  usedBefore: 'You’ve grown this',
  keepText: 'Keep “{{text}}” as typed',
} as const;
