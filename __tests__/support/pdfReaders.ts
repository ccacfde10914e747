// qpdf and poppler, as readers that share no code with the app. Each takes a PDF's bytes or its path.
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export type Pdf = Uint8Array | string;

export interface ReadOptions {
  password?: string;
  /** From 1. Every page when left out. */
  page?: number;
}

export interface RenderedPage {
  width: number;
  height: number;
  /** Three bytes to a pixel. */
  rgb: Uint8Array;
}

const FILE = '<file>';

function run(pdf: Pdf, command: string, args: string[]) {
  const folder = mkdtempSync(join(tmpdir(), 'pdf-reader-'));
  try {
    const path = typeof pdf === 'string' ? pdf : join(folder, 'read.pdf');
    if (typeof pdf !== 'string') writeFileSync(path, pdf);
    const result = spawnSync(
      command,
      args.map((arg) => (arg === FILE ? path : arg)),
      { maxBuffer: 2 ** 30 },
    );
    if (result.error) throw result.error;
    return result;
  } finally {
    rmSync(folder, { recursive: true });
  }
}

function output(pdf: Pdf, command: string, args: string[]): Buffer {
  const { status, stdout, stderr } = run(pdf, command, args);
  if (status !== 0) throw new Error(`${command}: ${stderr}${stdout}`);
  return stdout;
}

// Poppler takes a password as the user's or as the owner's; a viewer tries what was typed as both.
const popplerArgs = ({ password, page }: ReadOptions) => [
  ...(password === undefined ? [] : ['-upw', password, '-opw', password]),
  ...(page === undefined ? [] : ['-f', `${page}`, '-l', `${page}`]),
];
const qpdfArgs = ({ password = '' }: ReadOptions) => [`--password=${password}`];
const tableRows = (table: Buffer) => `${table}`.trim().split('\n').slice(2);

/** Throws, with qpdf's words, if qpdf finds an error or has a warning. */
export function checkStructure(pdf: Pdf, options: ReadOptions = {}): void {
  output(pdf, 'qpdf', [...qpdfArgs(options), '--check', FILE]);
}

export function opensWith(pdf: Pdf, password?: string): { qpdf: boolean; poppler: boolean } {
  return {
    qpdf: run(pdf, 'qpdf', [...qpdfArgs({ password }), '--show-npages', FILE]).status === 0,
    poppler: run(pdf, 'pdfinfo', [...popplerArgs({ password }), FILE]).status === 0,
  };
}

/** qpdf's account of the encryption: its revision, ciphers and permissions. */
export function describeEncryption(pdf: Pdf, options: ReadOptions = {}): string {
  return `${output(pdf, 'qpdf', [...qpdfArgs(options), '--show-encryption', FILE])}`;
}

/** The PDF as qpdf writes it with these arguments: the file of another producer. */
export function rewriteWithQpdf(pdf: Pdf, ...args: string[]): Uint8Array {
  return new Uint8Array(output(pdf, 'qpdf', [FILE, ...args, '-']));
}

export function readTitle(pdf: Pdf, options: ReadOptions = {}): string | undefined {
  return /^Title: +(.*)$/m.exec(`${output(pdf, 'pdfinfo', [...popplerArgs(options), FILE])}`)?.[1];
}

/** In points, one for each page. */
export function readPageSizes(pdf: Pdf, options: ReadOptions = {}): { width: number; height: number }[] {
  const info = `${output(pdf, 'pdfinfo', ['-l', '1000000', ...popplerArgs(options), FILE])}`;
  return [...info.matchAll(/^Page +\d+ size: +([\d.]+) x ([\d.]+)/gm)].map(([, width, height]) => ({
    width: Number(width),
    height: Number(height),
  }));
}

/** The text in the order it was drawn. A form feed ends each page. */
export function readText(pdf: Pdf, options: ReadOptions = {}): string {
  return `${output(pdf, 'pdftotext', ['-raw', ...popplerArgs(options), FILE, '-'])}`;
}

/** Each word with its box, in points from the top left of its page. */
export function readWords(pdf: Pdf, options: ReadOptions = {}) {
  const boxes = `${output(pdf, 'pdftotext', ['-bbox', ...popplerArgs(options), FILE, '-'])}`;
  return [...boxes.matchAll(/<word xMin="(.+?)" yMin="(.+?)" xMax="(.+?)" yMax="(.+?)">(.*?)<\/word>/g)].map(
    ([, left, top, right, bottom, text]) => ({
      text,
      left: +left,
      top: +top,
      right: +right,
      bottom: +bottom,
    }),
  );
}

export function readFonts(pdf: Pdf, options: ReadOptions = {}): { name: string; embedded: boolean }[] {
  return tableRows(output(pdf, 'pdffonts', [...popplerArgs(options), FILE])).map((row) => {
    const columns = row.split(/ +/);
    return { name: columns[0], embedded: columns.at(-5) === 'yes' };
  });
}

/** Every image drawn, with its size in pixels and its resolution on the page. */
export function readImages(pdf: Pdf, options: ReadOptions = {}) {
  return tableRows(output(pdf, 'pdfimages', ['-list', ...popplerArgs(options), FILE])).map((row) => {
    const [page, , type, width, height, colour, , , encoding, , , , dpi] = row.trim().split(/ +/);
    return { page: +page, type, width: +width, height: +height, colour, encoding, dpi: +dpi };
  });
}

/** The JPEG on each page of a scan, as the PDF stores it. */
export function readPageJpegs(pdf: Pdf, options: ReadOptions = {}): Buffer[] {
  const qpdf = (...args: string[]) => output(pdf, 'qpdf', [...qpdfArgs(options), ...args, FILE]);
  return JSON.parse(`${qpdf('--json', '--json-key=pages')}`).pages.map(({ images: [{ object }] }) =>
    qpdf(`--show-object=${parseInt(object, 10)}`, '--raw-stream-data'),
  );
}

/** At the default 72 dpi, a pixel is a point. */
export function renderPage(pdf: Pdf, options: ReadOptions & { dpi?: number } = {}): RenderedPage {
  const args = popplerArgs({ page: 1, ...options });
  const ppm = output(pdf, 'pdftoppm', ['-r', `${options.dpi ?? 72}`, ...args, FILE]);
  const [header, width, height] = /^P6\s(\d+) (\d+)\s255\s/.exec(ppm.toString('latin1', 0, 40))!;
  return { width: +width, height: +height, rgb: ppm.subarray(header.length) };
}

export function colourAt({ width, rgb }: RenderedPage, x: number, y: number): number[] {
  const start = 3 * (Math.floor(y) * width + Math.floor(x));
  return [...rgb.subarray(start, start + 3)];
}

/** How many pixels in a box are clearly not white. */
export function countInk(
  page: RenderedPage,
  { left = 0, top = 0, right = page.width, bottom = page.height } = {},
) {
  let count = 0;
  for (let y = Math.max(0, Math.floor(top)); y < bottom; y++) {
    for (let x = Math.max(0, Math.floor(left)); x < right; x++) {
      if (Math.min(...colourAt(page, x, y)) < 192) count++;
    }
  }
  return count;
}
