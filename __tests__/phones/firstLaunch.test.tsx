import { filesIn, leaveInCache, phone, resetPhone } from '@/__tests__/support/phone';
import { launchApp, recreateActivity } from '@/__tests__/support/phone/app';
import { collectGarbage } from '@/__tests__/support/phone/sqlite';
import { startAsUser } from '@/__tests__/support/phone/user';
import { sampleJpeg } from '@/__tests__/support/samplePhotos';

beforeEach(resetPhone);

it('opens on an empty library, asking for nothing', async () => {
  const { screen } = launchApp();
  expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
  expect(filesIn('documents')).toContain('SQLite/flatleaf.db');
  expect(phone.asked.size).toBe(0);
});

it('clears the copies that a killed run left behind', async () => {
  await launchApp().screen.findByText('No documents yet');
  leaveInCache('Camera', '.jpg', sampleJpeg());

  const { screen, waitFor } = launchApp();
  await screen.findByText('No documents yet');
  await waitFor(() => expect(filesIn('cache').filter((path) => path.startsWith('Camera'))).toEqual([]));
});

it('keeps its database, and the photos being picked, when the activity is recreated', async () => {
  const user = startAsUser();
  await user.see('No documents yet');
  leaveInCache('ImagePicker', '.jpg', sampleJpeg());
  await recreateActivity();
  await user.screen.findByText('No documents yet');
  collectGarbage();

  await user.tap('Settings');
  await user.press('switch', 'Torch on');
  expect(await user.screen.findByRole('switch', { name: 'Torch on', checked: true })).toBeOnTheScreen();
  expect(filesIn('cache').filter((path) => path.startsWith('ImagePicker'))).toHaveLength(1);
});
