import { phone, resetPhone } from '@/__tests__/support/phone';
import { startAsUser } from '@/__tests__/support/phone/user';
import { sampleJpeg } from '@/__tests__/support/samplePhotos';

beforeEach(resetPhone);

async function pdfOfPhoto() {
  const document = await jest.requireActual('pdf-lib').PDFDocument.create();
  document.addPage().drawImage(await document.embedJpg(sampleJpeg()), { width: 450, height: 600 });
  return document.save();
}

it('shows a failed load with Try again, and parses a PDF once however many commits follow', async () => {
  let failing = /FROM walletCard/;
  phone.onSql = async (source) => failing?.test(source) && Promise.reject(new Error('I/O error'));
  const user = startAsUser();
  await user.press('tab', 'Wallet');
  await user.screen.findByText('This could not be loaded. (I/O error)');
  failing = null;
  await user.tap('Try again');
  await user.see('No cards yet');
  expect(user.screen.queryByText(/could not be loaded/)).toBeNull();

  phone.fileToPick = { name: 'Deed.pdf', bytes: await pdfOfPhoto() };
  await user.openTool('Add PDF');
  await user.screen.findByText('Saved “Deed”.');
  failing = /FROM document WHERE id/;
  await user.tap(/^Deed,/);
  await user.see('Not loaded');
  failing = null;
  await user.tap('Try again');
  await user.screen.findByRole('button', { name: 'OCR' });

  phone.reads = [];
  await user.tap('More for Deed', 'Rename');
  await user.type('Name', 'House');
  await user.tap('Save');
  await user.see('House');
  expect(phone.reads).toEqual([]);

  await user.tap('Back');
  const { queryClient } = jest.requireActual('@/lib/features/queries');
  const keys = () =>
    queryClient
      .getQueryCache()
      .getAll()
      .flatMap(({ queryKey }) => queryKey);
  await user.waitFor(() =>
    expect(keys().filter((key) => /^(document|readablePages)$/.test(key))).toEqual([]),
  );
});
