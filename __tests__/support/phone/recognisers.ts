import { readPath } from './disk';
import { decode, decodeUri } from './images';
import { phone } from './phone';

/** ML Kit, which takes a URI. */
export const TextRecognition = {
  async recognize(uri: string) {
    decodeUri(uri).delete();
    return { text: (await phone.recognisedLines).join('\n'), blocks: [] };
  },
};

/** Apple's Vision, whose wrapper has turned the URI into a path. */
export const ExpoTextExtractor = {
  isSupported: true,
  async extractTextFromImage(path: string) {
    decode(readPath(decodeURI(path)).bytes).delete();
    return phone.recognisedLines;
  },
};
