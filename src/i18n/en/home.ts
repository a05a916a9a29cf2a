export const home = {
  location: {
    label: 'Location',
    placeholder: 'A windowsill, shelf or room',
  },
} as const;
