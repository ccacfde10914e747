import { readText } from '@/__tests__/support/pdfReaders';
import { phone, resetPhone } from '@/__tests__/support/phone';
import { startAsUser } from '@/__tests__/support/phone/user';

beforeEach(resetPhone);

it('makes a protected PDF of a text file, through the Protect tool', async () => {
  phone.fileToPick = { name: 'List.TXT', bytes: new TextEncoder().encode('\ufeffMilk\r\nŁódź') };
  const user = startAsUser();
  await user.openTool('Import file');
  await user.screen.findByText(/Milk\s+Łódź/);
  await user.tap('Make PDF');
  await user.see('Export');
  await user.tap('Save');
  await user.screen.findByText('Saved “List”.');

  await user.openTool('Protect PDF');
  await user.tap(/^List,/);
  await user.type('Password', 'abcd');
  await user.type('Confirm password', 'abcd');
  await user.tap('Protect');
  await user.screen.findByText(/is protected\.$/);
  await user.tap('Back');
  await user.press('tab', 'Documents');
  await user.tap('More for List', 'Share');
  await user.waitFor(() => expect(phone.shared).toHaveLength(1));
  const [{ bytes }] = phone.shared[0].files;
  expect(readText(bytes, { password: 'abcd' })).toMatch(/Milk\s+Łódź/);
});

it('gives a note the footer’s room while the keyboard is up, and keeps its typing through a kill', async () => {
  let user = startAsUser();
  await user.openTool('Notes');
  await user.tap('New note');
  const { useKeyboardState } = jest.requireMock('react-native-keyboard-controller');
  useKeyboardState.mockImplementation((select) => select({ isVisible: true }));
  await user.type('Title', 'Plan');
  expect(user.screen.queryByRole('button', { name: 'Save' })).toBeNull();
  await user.tap('Hide keyboard');
  useKeyboardState.mockImplementation((select) => select({ isVisible: false }));
  await user.type('Text', 'Call the bank');
  await user.tap('Share text');
  await user.waitFor(() =>
    expect(phone.shared).toEqual([{ text: expect.stringContaining('Call the bank') }]),
  );

  user = startAsUser();
  await user.openTool('Notes');
  await user.tap(/^Plan,/);
  expect(await user.screen.findByDisplayValue('Call the bank')).toBeOnTheScreen();
});
