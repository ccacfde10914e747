import { StyleSheet } from 'react-native';

import { colourAt, renderPage } from '@/__tests__/support/pdfReaders';
import { filesIn, isIos, moveApp, phone, readFrom, resetPhone } from '@/__tests__/support/phone';
import { startAsUser } from '@/__tests__/support/phone/user';

beforeEach(resetPhone);

const KEYBOARD_VIEWS = /^Keyboard(Avoiding|AwareScroll)View$/;
const savedPdfs = () => filesIn('documents').filter((path) => path.endsWith('.pdf'));
const around = (element) => (element ? [element, ...around(element.parent)] : []);
const keyboardRoomsAround = (field) =>
  around(field).filter(({ type }) => typeof type === 'string' && KEYBOARD_VIEWS.test(type)).length;

it('keeps the screen awake and takes every tap during a save, and waits out the background', async () => {
  const user = startAsUser();
  await user.tap('Scan', 'Take photo');
  await user.confirmCrop();
  await user.tap('Next', 'Save');
  expect(keyboardRoomsAround(await user.screen.findByLabelText('Name'))).toBe(1);

  let letCommit;
  const mayCommit = new Promise((resolve) => (letCommit = resolve));
  phone.onSql = async (source) => source.startsWith('INSERT') && mayCommit;
  let drawn = 0;
  phone.onDraw = ({ width }) => void (width > 300 && ++drawn === 1 && moveApp('background'));
  await user.tap('Save');
  const holder = await user.screen.findByTestId('task');
  expect(holder).toHaveStyle({ position: 'absolute', top: 0, bottom: 0 });
  // iOS would give no touches to a view that fades in, or to anything inside one.
  expect(around(holder).some(({ props }) => StyleSheet.flatten(props.style)?.animationName)).toBe(false);
  expect(phone.awakeFor.size).toBe(1);
  letCommit();

  if (isIos) {
    await user.waitFor(() => expect(drawn).toBeGreaterThan(0));
    await user.act(() => jest.advanceTimersByTimeAsync(100));
    expect(savedPdfs()).toEqual([]);
    await user.act(() => moveApp('active'));
  }
  await user.screen.findByText(/^Saved/);
  expect(Math.min(...colourAt(renderPage(readFrom('documents', savedPdfs()[0])), 300, 45))).toBeGreaterThan(
    150,
  );
  expect(phone.awakeFor.size).toBe(0);
});

it('makes room for the keyboard once on New card, and keeps its typing through a kill', async () => {
  let user = startAsUser();
  await user.press('tab', 'Wallet');
  await user.tap('Add card', 'Take photo');
  await user.confirmCrop();
  await user.tap('Skip');
  await user.type('Name', 'Passport');
  expect(keyboardRoomsAround(user.screen.getByLabelText('Name'))).toBe(1);
  await user.act(() => jest.advanceTimersByTimeAsync(1));

  user = startAsUser();
  await user.tap('Resume');
  expect(await user.screen.findByDisplayValue('Passport')).toBeOnTheScreen();
});

it('asks before the system’s Back drops a corrected OCR result, and keeps it through a kill', async () => {
  phone.recognisedLines = ['Lease Agreemenl'];
  let user = startAsUser();
  await user.openTool('Image to text');
  await user.tap('Take photo');
  await user.confirmCrop();
  await user.type('Text', 'Lease Agreement');
  await user.act(async () => jest.requireActual('expo-router').router.back());
  await user.see('Leave without saving the text?');

  user = startAsUser();
  await user.tap(/^Unsaved text, .*Lease Agreement$/);
  expect(await user.screen.findByDisplayValue('Lease Agreement')).toBeOnTheScreen();
  await user.tap('Back', 'Discard');
  await user.see('No documents yet');
  await user.waitFor(() => expect(user.screen.queryByText('Unsaved text')).toBeNull());
});

it('does not call a photo unreadable on Crop because the GPU failed on it', async () => {
  const user = startAsUser();
  await user.tap('Scan');
  await user.press('switch', 'Live outline');
  phone.droppedDrawings = Infinity;
  await user.tap('Take photo');
  await user.see('Crop');
  await user.screen.findByText(/stopped drawing/);
  expect(user.screen.queryByText('This photo cannot be read')).toBeNull();
});
