export const ocr = {} as const;
