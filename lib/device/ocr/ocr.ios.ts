import { extractTextFromImage } from 'expo-text-extractor';

import { ocrFromFile } from './ocrFromFile';

export const recogniseText = ocrFromFile(async (uri) => (await extractTextFromImage(uri)).join('\n'));
