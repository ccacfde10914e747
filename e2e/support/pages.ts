import { readPageSizes, renderPage } from '@/__tests__/support/pdfReaders';

const LOGOS = ['red', 'green', 'blue'];

/** Which sample each page of a PDF shows, by the colour of the logo at its top. */
export function logoOrder(pdf, password?) {
  return readPageSizes(pdf, { password }).map((_, index) => {
    const { rgb } = renderPage(pdf, { page: index + 1, password, dpi: 36 });
    const counts = [0, 0, 0];
    for (let at = 0; at < rgb.length / 3; at += 3) {
      const [least, middle, most] = [0, 1, 2].sort((a, b) => rgb[at + a] - rgb[at + b]);
      if (rgb[at + most] - rgb[at + middle] > 40 && rgb[at + most] - rgb[at + least] > 80) counts[most]++;
    }
    return Math.max(...counts) > 100 ? LOGOS[counts.indexOf(Math.max(...counts))] : 'none';
  });
}
