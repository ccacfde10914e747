import { inspectPage } from '@/__tests__/support/curledPage';
import { renderPage } from '@/__tests__/support/pdfReaders';
import { filesIn, phone, readFrom, resetPhone } from '@/__tests__/support/phone';
import { startAsUser } from '@/__tests__/support/phone/user';
import { filesInFormat } from '@/__tests__/support/storedLibrary';

beforeEach(resetPhone);

it('takes a curled, sideways photo to a flat, upright PDF', async () => {
  const [, bytes] = filesInFormat(4).find(([path]) => /^drafts.*\/1-.*jpg$/.test(path));
  phone.photosToPick = [{ name: 'curled.jpg', bytes }];
  const user = startAsUser();
  await user.openTool('Images to PDF');
  await user.see('Crop');
  user.layOut('crop-editor');
  await user.screen.findByText(/^Turned upright/);
  for (const state of ['Off for this page', 'Following the paper']) {
    await user.press('switch', 'Flatten curves');
    await user.screen.findByText(state);
  }

  await user.tap('Enlarge the preview');
  await user.see('Preview');
  user.layOut('large-preview');
  await user.within(user.screen.getByTestId('large-preview')).findByTestId('flattened-page');
  await user.systemBack();
  await user.confirmCrop();
  await user.tap('Next', 'Save');
  await user.type('Name', 'Lease');
  await user.tap('Save');
  await user.screen.findByRole('button', { name: /^Lease, 1 page/ });

  const path = filesIn('documents').find((each) => each.endsWith('.pdf'));
  const sheet = renderPage(readFrom('documents', path));
  const { logoAt, ruleBow } = inspectPage(sheet, sheet.rgb, 3);
  expect(logoAt).toBe('top left');
  expect(ruleBow).toBeLessThan(2);
});
