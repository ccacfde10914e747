import { readPageSizes } from '@/__tests__/support/pdfReaders';
import { phone, resetPhone, smallSample } from '@/__tests__/support/phone';
import { startAsUser } from '@/__tests__/support/phone/user';

beforeEach(resetPhone);

it('confirms a pick at once, rotates a page, and shares from the banner', async () => {
  phone.photosToPick = [smallSample(0), smallSample(1)];
  const user = startAsUser();
  await user.openTool('Images to PDF');
  await user.tap('Confirm all', 'Next');
  await user.press('radio', 'Page 2');
  await user.tap('Rotate page 2', 'Save');
  await user.see('Export');
  await user.tap('Save', /^Share “Scan /);
  await user.waitFor(() => expect(phone.shared).toHaveLength(1));
  expect(readPageSizes(phone.shared[0].files[0].bytes).map(({ width }) => width)).toEqual([595, 842]);
});
