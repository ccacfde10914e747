// A page's id names its photo on disk, so it holds all that is needed to rebuild a draft from the photos alone.

const PIECE = /_(\d+)$/;

/** Of a page that was cut from a long picture. Any other page has the id of its capture. */
export const pieceId = (captureId: string, index: number) => `${captureId}_${index + 1}`;

export const isPiece = (pageId: string) => PIECE.test(pageId);

export const captureOf = (pageId: string) => pageId.replace(PIECE, '');

export const captureNumber = (pageId: string) => parseInt(pageId, 10);

const pieceNumber = (pageId: string) => Number(PIECE.exec(pageId)?.[1] ?? 0);

export const inCaptureOrder = (a: string, b: string) =>
  captureNumber(a) - captureNumber(b) || pieceNumber(a) - pieceNumber(b);
