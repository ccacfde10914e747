import TextRecognition from '@react-native-ml-kit/text-recognition';

import { ocrFromFile } from './ocrFromFile';

export const recogniseText = ocrFromFile(async (uri) => (await TextRecognition.recognize(uri)).text);
