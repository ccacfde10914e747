export const crop = {} as const;
