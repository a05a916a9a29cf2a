export const rootReveal = {} as const;
