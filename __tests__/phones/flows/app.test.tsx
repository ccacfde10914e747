import {
  checkStructure,
  opensWith,
  readImages,
  readPageSizes,
  readText,
} from '@/__tests__/support/pdfReaders';
import { filesIn, phone, readFrom, resetPhone, smallSample } from '@/__tests__/support/phone';
import { startAsUser } from '@/__tests__/support/phone/user';

beforeEach(resetPhone);

const textFile = (name, text) => ({ name, bytes: new TextEncoder().encode(text) });
const storedFiles = () => filesIn('documents').filter((path) => !path.startsWith('SQLite'));
const copies = () =>
  [...filesIn('cache'), ...filesIn('temporary')].filter((path) => /\.(jpe?g|pdf)$/.test(path));

async function lastShared(user, count) {
  await user.waitFor(() => expect(phone.shared).toHaveLength(count));
  return phone.shared[count - 1];
}

it('scans, resumes after a kill, saves, reads, shares and protects', async () => {
  let user = startAsUser();
  await user.tap('Scan');
  await user.press('radio', 'Batch');
  await user.tap('Take photo');
  await user.confirmCrop();
  expect(phone.picturesDrawn).toBeGreaterThan(0);
  phone.photosToPick = [smallSample(1)];
  await user.tap('Gallery');
  await user.see('Crop');

  user = startAsUser();
  await user.see('Resume unsaved scan?');
  await user.tap('Resume');
  await user.confirmCrop();
  await user.tap('Done');
  await user.press('radio', 'Colour');
  user.layOut('enhance');
  const drawn = phone.picturesDrawn;
  await user.waitFor(() => expect(phone.picturesDrawn).toBeGreaterThan(drawn));
  await user.tap('Next');
  await user.see('Pages');
  await user.tap('Save');
  await user.type('Name', 'Lease [1/2]');
  await user.type('Header (optional)', 'Łódź');
  await user.tap('Save', /^Lease \[1\/2\], 2 pages/, 'Share');

  const [{ name, bytes }] = (await lastShared(user, 1)).files;
  checkStructure(bytes);
  expect(name).toBe('Lease (1-2).pdf');
  expect(readPageSizes(bytes)).toEqual(Array(2).fill({ width: 595, height: 842 }));
  expect(readText(bytes, { page: 2 })).toContain('Łódź');
  for (const { width, height } of readImages(bytes)) expect(height / width).toBeCloseTo(Math.SQRT2, 1);

  phone.recognisedLines = ['Lease Agreement'];
  await user.tap('OCR', 'Page 1');
  await user.screen.findByDisplayValue('Lease Agreement');
  await user.tap('Copy', 'Share as text');
  expect([phone.clipboard, (await lastShared(user, 2)).text]).toEqual(['Lease Agreement', 'Lease Agreement']);
  await user.tap('Back', /^More for/, 'Save to device', 'Save as images');
  await user.screen.findByText('Saved to this device.');
  expect(phone.gallery).toHaveLength(2);

  await user.tap('Protect');
  await user.type('Password', 'abcd');
  await user.type('Confirm password', 'abcd');
  await user.tap('Protect');
  await user.screen.findByText(/is protected\.$/);
  const [pdf, ...others] = storedFiles().filter((path) => !path.endsWith('.txt'));
  expect([others, copies()]).toEqual([[], []]);
  expect(opensWith(readFrom('documents', pdf))).toEqual({ qpdf: false, poppler: false });
  await user.tap('Enter the password');
  await user.type('Password', 'abcd');
  await user.tap('Open');
  expect((await user.screen.findByTestId('pdf')).props.password).toBe('abcd');
});

it('keeps a card, and shares it as two images', async () => {
  const user = startAsUser();
  await user.press('tab', 'Wallet');
  await user.tap('Add card');
  for (let side = 0; side < 2; side++) {
    await user.tap('Take photo');
    await user.confirmCrop();
  }
  await user.type('Name', 'Licence');
  await user.tap('Save', /^Licence,/, 'Flip', 'Share', 'Share as images');
  expect((await lastShared(user, 1)).files.map(({ name }) => name)).toEqual([
    'Licence 1.jpg',
    'Licence 2.jpg',
  ]);
  await user.tap('Back');
  await user.press('tab', 'Shared');
  expect(await user.screen.findByText(/^Images ·/)).toBeOnTheScreen();
});

it('turns HTML into a note and a PDF, and saves that to the device', async () => {
  phone.fileToPick = textFile('Minutes.html', '<h1>Minutes</h1><script>alert(1)</script><p>Привет</p>');
  const user = startAsUser();
  await user.openTool('Import file');
  await user.tap('Save as note');
  await user.screen.findByText('Saved to Notes.');
  await user.tap('Back');
  await user.openTool('Notes');
  await user.tap(/^Minutes,/, 'Export PDF');
  await user.see('Export');
  await user.tap('Save', 'More for Minutes', 'Save to device');

  await user.screen.findByText('Saved to this device.');
  const saved = readFrom(
    'saved',
    filesIn('saved').find((path) => path.endsWith('Minutes.pdf')),
  );
  expect(readText(saved).split(/\s+/).filter(Boolean)).toEqual(['Minutes', 'Привет']);

  await user.openTool('Compress PDF');
  await user.tap(/^Minutes,/, 'Compress');
  await user.screen.findByText('Already at minimum size');
  await user.systemBack();
  await user.tap('Back');
  await user.openTool('Folders and categories');
  await user.tap('New folder');
  await user.type('Name', 'Work');
  await user.tap('Save', 'More for Work', 'Close', 'Back', 'Settings');
  await user.press('switch', 'Torch on');
  expect(await user.screen.findByRole('switch', { name: 'Torch on', checked: true })).toBeOnTheScreen();
});

it('moves a handle by screen reader, asks before Back drops a photo, and turns Images to PDF off when the gallery is refused', async () => {
  phone.photosToPick = [smallSample()];
  const user = startAsUser();
  await user.openTool('Images to PDF');
  await user.see('Crop');
  user.layOut('crop-editor');
  await user.screen.findByText('Drag a corner or a side to adjust.');
  const corner = () => user.screen.getByLabelText('Top left corner');
  const before = corner().props['aria-valuetext'];
  user.fireEvent(corner(), 'accessibilityAction', { nativeEvent: { actionName: 'right' } });
  await user.waitFor(() => expect(corner().props['aria-valuetext']).not.toBe(before));

  await user.systemBack();
  await user.see('Discard this photo?');
  await user.tap('Keep for later');
  await user.screen.findByText('Unsaved scan');

  phone.allows.pickingPhotos = false;
  await user.openTool('Images to PDF');
  expect(
    await user.screen.findByRole('button', { name: /^Images to PDF, .*not allowed/, disabled: true }),
  ).toBeOnTheScreen();
});

it('offers a way back from a screen that throws', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.doMock('@/components/ui/controls/SwitchRow', () => ({
    SwitchRow() {
      throw new Error('Broken row');
    },
  }));
  const user = startAsUser();
  await user.tap('Settings');
  await user.see('This screen ran into a problem');
  await user.tap('Back to Documents');
  expect(await user.see('No documents yet')).toBeOnTheScreen();
  jest.dontMock('@/components/ui/controls/SwitchRow');
  logged.mockRestore();
});
