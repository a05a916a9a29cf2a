export const plants = {} as const;
