import {
  checkStructure,
  countInk,
  opensWith,
  readImages,
  readText,
  renderPage,
} from '@/__tests__/support/pdfReaders';
import { sampleJpeg } from '@/__tests__/support/samplePhotos';
import corners from '@/assets/samples/corners.json';
import { photoToPage } from '@/lib/imaging/flatten/perspective';
import { safeHtml } from '@/lib/text/safeHtml';
import { bundleForHermes, canRunHermes, runOnHermes } from '@/scripts/support/hermes/run';
import { nodeFonts } from '@/scripts/support/nodeFonts';

const MIXED = 'Łódź ₹500 Привет';

(canRunHermes ? describe : describe.skip)('on a real Hermes VM', () => {
  let bundle, fonts;
  beforeAll(async () => {
    bundle = await bundleForHermes(require.resolve('@/scripts/support/hermes/pdfTasks'));
    fonts = { regular: await nodeFonts.loadInter('regular'), bold: await nodeFonts.loadInter('bold') };
  }, 400_000);

  const run = (task, files, heapMegabytes?) => {
    const bytes = Object.entries(files).map(([name, content]) => [name, Buffer.from(content)]);
    return runOnHermes(bundle, {
      task,
      files: { ...fonts, ...Object.fromEntries(bytes) },
      heapMegabytes,
      isLazy: true,
    });
  };

  test('a scan is built, encrypted and unlocked', () => {
    const plain = run('scan', { jpeg: sampleJpeg(), header: MIXED });
    expect(countInk(renderPage(plain), { bottom: 23 })).toBeGreaterThan(100);
    const password = 'пароль';
    const { pdf } = run('protect', { pdf: plain, password });
    checkStructure(pdf, { password });
    expect(opensWith(pdf)).toEqual({ qpdf: false, poppler: false });
    expect(readText(pdf, { password, page: 2 })).toContain(MIXED);
    expect(readImages(run('unlock', { pdf, password }).pdf)).toHaveLength(2);
  });

  test('UTF-16 text and HTML become PDFs, and HTML is sanitised as in Node', async () => {
    expect(readText(run('text', { source: Buffer.from(`\ufeff${MIXED}`, 'utf16le') }).pdf)).toContain(MIXED);
    const source = `<h1>${MIXED}</h1><script>no()</script><table><tr><td style="text-align:right">a &amp; b</table>`;
    const { pdf } = run('html', { source });
    checkStructure(pdf);
    expect(readText(pdf).trim().split('\n')).toEqual([MIXED, 'a & b']);
    expect(run('sanitise', { source })).toBe(await safeHtml(source, {}));
  });

  test('deeply nested HTML is refused within a 128 MB heap', () => {
    expect(() => run('html', { source: '<div>'.repeat(200_000) }, 128)).toThrow('nested more than');
  });

  test('a slanted A4 page gets its true proportions', () => {
    const photo = { width: 1500, height: 2000 };
    const crop = { corners: corners['page-1.jpg'], rotation: 0, focalLength: null };
    const [aspect, ...matrix] = run('geometry', { scene: JSON.stringify({ photo, crop }) });
    expect(aspect).toBeCloseTo(210 / 297, 1);
    expect(matrix).toEqual(photoToPage(photo, crop, photo).map((value) => expect.closeTo(value, 6)));
  });
});
