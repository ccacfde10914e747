import { PDFDocument, PDFName } from 'pdf-lib';

import {
  checkStructure,
  describeEncryption,
  opensWith,
  readText,
  renderPage,
  rewriteWithQpdf,
} from '@/__tests__/support/pdfReaders';
import { scanPdf } from '@/__tests__/support/samplePdfs';
import { sampleJpeg } from '@/__tests__/support/samplePhotos';
import { inspectPdf } from '@/lib/pdf/edit/inspect';
import { protectPdf, unlockPdf } from '@/lib/pdf/edit/protect';
import { passwordRule, refuseOversizedPdf, WrongPassword } from '@/lib/pdf/rules';

let plain;
beforeAll(
  async () => (plain = await scanPdf([sampleJpeg()], { title: 'Payslip', header: 'Salary details' })),
);

test.each(['abcd', 'Łódź пароль', 'm² ﬁve'])(
  'outside readers open it with %s and not without',
  async (password) => {
    const pdf = await protectPdf(plain, password);
    expect([opensWith(pdf), opensWith(pdf, 'wrong')]).toEqual(Array(2).fill({ qpdf: false, poppler: false }));
    expect(opensWith(pdf, password)).toEqual({ qpdf: true, poppler: true });
    checkStructure(pdf, { password });
    expect(describeEncryption(pdf, { password })).toMatch(/R = 6[^]*stream encryption method: AESv3/);
    expect(Buffer.compare(renderPage(pdf, { password }).rgb, renderPage(plain).rgb)).toBe(0);
    expect(readText(await unlockPdf(pdf, password))).toContain('Salary details');
    await expect(unlockPdf(pdf, 'wrong')).rejects.toBeInstanceOf(WrongPassword);
  },
);

test('the title, header and JPEG markers do not show in the raw bytes', async () => {
  const raw = Buffer.from(await protectPdf(plain, 'abcd'));
  const title = Buffer.from('Payslip', 'utf16le').swap16();
  for (const secret of [
    'Payslip',
    title,
    title.toString('hex').toUpperCase(),
    'Salary',
    'JFIF',
    sampleJpeg().subarray(0, 6),
  ]) {
    expect(raw.includes(secret)).toBe(false);
  }
});

test('a password has 4 to 32 characters', () => {
  const accepts = (password) => passwordRule.safeParse(password).success;
  expect(['abc', 'abcd', '😀'.repeat(32), 'a'.repeat(33)].map(accepts)).toEqual([false, true, true, false]);
});

test('an added PDF is told apart as locked, open, damaged or too large', async () => {
  const encrypted = (user) => rewriteWithQpdf(plain, '--encrypt', user, 'owner', '256', '--');
  expect(await inspectPdf(encrypted('user'), 'a.pdf')).toMatchObject({ isProtected: true });
  expect(await inspectPdf(encrypted(''), 'a.pdf')).toEqual({ isProtected: false, pageCount: 1 });
  await expect(inspectPdf(plain.slice(0, 9000), 'cut.pdf')).rejects.toThrow('cut.pdf');
  expect(() => refuseOversizedPdf('big.pdf', 100 * 2 ** 20 + 1)).toThrow('100 MB');
});

test.each([65_535, 65_536, 65_537, 131_072, 131_088])(
  'a stream of %i bytes is whole after it is encrypted in slices',
  async (length) => {
    const data = Uint8Array.from({ length }, (_, index) => (index * 31) % 251);
    const document = await PDFDocument.load(plain);
    const stream = document.context.register(document.context.stream(data, { Filter: 'DCTDecode' }));
    document.catalog.set(PDFName.of('Sample'), stream);
    const pdf = await protectPdf(await document.save(), 'abcd');
    expect(
      Buffer.from(rewriteWithQpdf(pdf, '--password=abcd', '--decrypt')).includes(Buffer.from(data)),
    ).toBe(true);
  },
);
