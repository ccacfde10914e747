import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import {
  checkStructure,
  countInk,
  readImages,
  readPageSizes,
  readText,
  readWords,
  renderPage,
} from '@/__tests__/support/pdfReaders';
import { pdfOfFile } from '@/__tests__/support/samplePdfs';
import { sampleJpeg } from '@/__tests__/support/samplePhotos';
import { refuseUnsupportedText } from '@/lib/text/importRules';
import { safeHtml } from '@/lib/text/safeHtml';

const TEXT = 'Łódź ₹500 Привет\nSecond line\n';
const words = (pdf) => readText(pdf).split(/\s+/).filter(Boolean);

test.each([
  ['a byte-order mark', `\ufeff${TEXT}`],
  ['CRLF', TEXT.replaceAll('\n', '\r\n')],
  ['old Mac line ends', TEXT.replaceAll('\n', '\r')],
  ['terminal colours', `\x1b[1;32m${TEXT}\x1b[0m`],
  ['decomposed accents', TEXT.normalize('NFD')],
  ['UTF-16 LE', Buffer.from(`\ufeff${TEXT}`, 'utf16le')],
  ['UTF-16 BE', Buffer.from(`\ufeff${TEXT}`, 'utf16le').swap16()],
])('text with %s looks and reads like clean text', async (_, content) => {
  const [pdf, clean] = [await pdfOfFile('a.TXT', content), await pdfOfFile('a.txt', TEXT)];
  checkStructure(pdf);
  expect(words(pdf)).toEqual(TEXT.trim().split(/\s/));
  expect(Buffer.compare(renderPage(pdf).rgb, renderPage(clean).rgb)).toBe(0);
  for (const word of readWords(pdf))
    expect(countInk(renderPage(pdf), word)).toBeGreaterThan(word.right - word.left);
});

test('a bad byte becomes a visible replacement character, and costs nothing else', async () => {
  const pdf = await pdfOfFile('a.txt', Buffer.from('before \xe9 after', 'latin1'));
  expect(words(pdf)).toEqual(['before', '\ufffd', 'after']);
  expect(countInk(renderPage(pdf), readWords(pdf)[1])).toBeGreaterThan(5);
});

test('tabs line columns up', async () => {
  const lefts = readWords(await pdfOfFile('a.txt', 'a\tone\nbb\ttwo')).filter(
    ({ text }) => text.length === 3,
  );
  expect(lefts[0].left).toBeCloseTo(lefts[1].left, 1);
});

test('long text and a very long word wrap inside the margins and across pages, losing nothing', async () => {
  const text = `${'x'.repeat(3000)} ${Array.from({ length: 3000 }, (_, index) => `word${index}`).join(' ')}`;
  const pdf = await pdfOfFile('a.txt', text);
  expect(readPageSizes(pdf).length).toBeGreaterThan(3);
  expect(words(pdf).join('')).toBe(text.replaceAll(' ', ''));
  expect(
    readWords(pdf).filter(
      ({ left, top, right, bottom }) => Math.min(left, top, 595 - right, 842 - bottom) < 23.5,
    ),
  ).toEqual([]);
});

test('HTML gives its headings, paragraphs, lists, table rows and embedded images', async () => {
  const image = `data:image/jpeg;base64,${Buffer.from(sampleJpeg()).toString('base64')}`;
  const pdf = await pdfOfFile(
    'a.htm',
    `<title>No</title><style>p{}</style><script>no()</script><H1>Title</H1><p>Fish &amp; <b>ch</b>ips<p hidden>No</p>
     <ol><li>One<li>Two</ol><table><tr><th>Item<th>Price<tr><td>Tea<td>2</table><img src="${image}">`,
  );
  expect(words(pdf).join(' ')).toBe('Title Fish & chips 1. One 2. Two Item Price Tea 2');
  expect(readImages(pdf)).toHaveLength(1);
});

test('sanitised HTML keeps no address, handler or markup that was text', async () => {
  const html = await safeHtml(
    `<meta http-equiv=refresh content="0;url=//away"><a href=//away onclick=away()>link</a><img src=//away srcset=//away>
     <p style="background:url(//away);text-align:center">&lt;script&gt;</p><svg><image href=//away /></svg><form action=//away></form>`,
    {},
  );
  expect(html).not.toMatch(/away|<script/);
  expect(html).toMatch(/default-src 'none'[^]*link[^]*text-align:center[^]*&lt;script&gt;/);
});

test('other types, and files over 5 MB, are refused by name', () => {
  for (const name of ['a.txt', 'a.HTM', 'a.b.Html'])
    expect(() => refuseUnsupportedText(name, 5 * 2 ** 20)).not.toThrow();
  expect(() => refuseUnsupportedText('a.txt.pdf', 1)).toThrow('a.txt.pdf');
  expect(() => refuseUnsupportedText('a.txt', 5 * 2 ** 20 + 1)).toThrow('5 MB');
});

test('the command makes a PDF, and refuses 5 MB of nested tags in one line under a small heap', () => {
  const folder = mkdtempSync(join(tmpdir(), 'text-'));
  function convert(name, content) {
    const [input, output] = [join(folder, name), join(folder, `${name}.pdf`)];
    writeFileSync(input, content);
    const env = { ...process.env, NODE_OPTIONS: '--max-old-space-size=128' };
    return {
      ...spawnSync('npm', ['run', '-s', 'text-to-pdf', '--', input, '--out', output], {
        env,
        encoding: 'utf8',
      }),
      output,
    };
  }
  expect(readText(convert('a.txt', TEXT).output)).toContain('Привет');
  const { status, stderr, output } = convert('deep.html', '<div>'.repeat(1e6));
  expect([status, stderr, existsSync(output)]).toEqual([
    1,
    expect.stringMatching(/^.*nested more than.*\n$/),
    false,
  ]);
  rmSync(folder, { recursive: true });
});
