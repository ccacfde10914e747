import { filesIn, leaveInCache, phone, resetPhone } from '@/__tests__/support/phone';
import { launchApp } from '@/__tests__/support/phone/app';

beforeEach(resetPhone);

it('opens on an empty library, asking for nothing', async () => {
  const { screen } = launchApp();
  expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
  expect(filesIn('documents')).toContain('SQLite/flatleaf.db');
  expect(phone.asked.size).toBe(0);
});

it('clears the copies that a killed run left behind', async () => {
  await launchApp().screen.findByText('No documents yet');
  leaveInCache('Camera', '.jpg', phone.scene);

  const { screen, waitFor } = launchApp();
  await screen.findByText('No documents yet');
  await waitFor(() => expect(filesIn('cache').filter((path) => path.startsWith('Camera'))).toEqual([]));
});
