export const enhance = {} as const;
