import { opensWith, readPageJpegs, readPageSizes } from '@/__tests__/support/pdfReaders';
import { filesIn, readFrom, resetPhone } from '@/__tests__/support/phone';
import { startAsUser } from '@/__tests__/support/phone/user';
import { formatSize } from '@/lib/i18n/format';

beforeEach(resetPhone);

const stored = (pattern) =>
  filesIn('documents')
    .filter((path) => pattern.test(path))
    .map((path) => readFrom('documents', path));

it('adds a page to a saved scan through a kill, and protects it with its copy on that Save', async () => {
  let user = startAsUser();
  await user.tap('Scan', 'Take photo');
  await user.confirmCrop();
  await user.tap('Next', 'Save');
  await user.type('Name', 'Lease');
  await user.press('radio', 'Legal');
  await user.tap('Save');
  const row = await user.screen.findByRole('button', { name: /^Lease, 1 page/ });
  const space = stored(/^library/).reduce((total, { length }) => total + length, 0);
  expect(row).toHaveTextContent(`${formatSize(space)} with originals`, { exact: false });
  const [jpeg] = readPageJpegs(stored(/\.pdf$/)[0]);

  await user.tap(/^Lease, /, 'Compress');
  await user.press('radio', 'Small');
  await user.tap('Compress', 'Done', 'Edit pages');
  await user.see('Pages');
  await user.tap('Back');
  await user.see('Lease');
  await user.tap('Edit pages', 'Add page', 'Take photo');
  await user.confirmCrop();
  await user.press('radio', 'Original');
  await user.tap('Next');
  await user.see('Pages');

  user = startAsUser();
  await user.tap('Later', 'More for Lease', 'Delete');
  await user.screen.findByText(/^Your unsaved changes to it go too/);
  await user.tap('Cancel', /^Lease, 1 page/, 'Protect');
  await user.see('Finish editing first');
  await user.tap('Resume editing', 'Save');
  await user.type('Password (optional)', 'abcd');
  await user.type('Confirm password', 'abcd');
  expect(user.screen.getByRole('switch', { name: /^Protect its compressed copies too/ })).toBeChecked();
  await user.tap('Save');
  await user.screen.findByRole('button', { name: /^Lease, 2 pages.*Protected/ });

  const left = stored(/^(library|drafts)/).sort((a, b) => b.length - a.length);
  expect(left.map((file) => opensWith(file).qpdf)).toEqual([false, false]);
  const password = 'abcd';
  expect(readPageJpegs(left[0], { password }).map((each) => each.equals(jpeg))).toEqual([true, false]);
  expect(readPageSizes(left[0], { password })[1]).toEqual({ width: 612, height: 1008 });
});
