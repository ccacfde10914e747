import { filesIn, moveApp, phone, resetPhone, smallSample } from '@/__tests__/support/phone';
import { launchApp } from '@/__tests__/support/phone/app';
import { ExpoCamera, NativeCamera } from '@/__tests__/support/phone/camera';
import { ExponentImagePicker } from '@/__tests__/support/phone/pickers';

const takePicture = jest.spyOn(NativeCamera.prototype, 'takePicture');
const askPermission = jest.spyOn(ExpoCamera, 'requestCameraPermissionsAsync');

beforeEach(() => {
  resetPhone();
  takePicture.mockClear();
  askPermission.mockClear();
});

const probes = () => takePicture.mock.calls.filter(([options]) => options.shutterSound === false).length;
const photos = () => takePicture.mock.calls.length - probes();

async function openCamera() {
  const { screen, fireEvent, waitFor, act } = launchApp();
  const button = (name) => screen.getByRole('button', { name });
  fireEvent.press((await screen.findAllByRole('button', { name: 'Scan' }))[0]);
  await screen.findByRole('heading', { name: 'Camera' });

  return {
    screen,
    fireEvent,
    waitFor,
    button,
    moveApp: (state) => act(() => moveApp(state)),
    ready: () => waitFor(() => expect(button('Take photo')).toBeEnabled()),
    async expectNoMoreProbes() {
      const before = probes();
      await act(() => jest.advanceTimersByTimeAsync(10_000));
      expect(probes()).toBe(before);
      expect(filesIn('cache').filter((path) => path.endsWith('.jpg'))).toEqual([]);
    },
  };
}

it('probes silently, takes one photo for a double tap, and stops probing on Crop', async () => {
  const { screen, fireEvent, waitFor, button, ready, expectNoMoreProbes } = await openCamera();
  await ready();
  expect(screen.getByTestId('camera').props).toMatchObject({
    animateShutter: false,
    flashMode: 'off',
    ratio: '4:3',
  });
  await waitFor(() =>
    expect(screen.getByTestId('live-outline', { hidden: true })).toHaveAnimatedStyle({ opacity: 1 }),
  );

  const shutter = button('Take photo');
  fireEvent.press(shutter);
  fireEvent.press(shutter);
  await screen.findByRole('heading', { name: 'Crop' });
  expect(photos()).toBe(1);
  expect(filesIn('documents').filter((path) => /\/\d+-[^/]+\.jpg$/.test(path))).toHaveLength(1);
  await expectNoMoreProbes();
});

it('lets go of the camera in the background, and lights the torch again on return', async () => {
  const { screen, fireEvent, moveApp, ready, expectNoMoreProbes } = await openCamera();
  fireEvent.press(await screen.findByRole('switch', { name: 'Torch' }));
  await moveApp('background');
  expect(screen.queryByTestId('camera')).toBeNull();
  await expectNoMoreProbes();

  await moveApp('active');
  await ready();
  expect(screen.getByTestId('camera').props.enableTorch).toBe(true);
});

it('answers the shutter on screen at once, while a slow probe still has the camera', async () => {
  phone.captureMs = 2000;
  const { screen, fireEvent, waitFor, button } = await openCamera();
  await waitFor(() => expect(probes()).toBe(1));
  fireEvent.press(button('Take photo'));
  expect(screen.getByText('Hold still…')).toBeOnTheScreen();
  expect([photos(), phone.ticks]).toEqual([0, 1]);
  await screen.findByRole('heading', { name: 'Crop' });
  expect(photos()).toBe(1);
});

it('puts the torch out under the gallery, and lights it again after', async () => {
  let closePicker;
  const closed = new Promise((resolve) => (closePicker = resolve));
  jest.spyOn(ExponentImagePicker, 'launchImageLibraryAsync').mockReturnValueOnce(closed);
  const { screen, fireEvent, waitFor, button } = await openCamera();
  const isLit = () => screen.getByTestId('camera').props.enableTorch;
  fireEvent.press(await screen.findByRole('switch', { name: 'Torch' }));
  await waitFor(() => expect(isLit()).toBe(true));
  fireEvent.press(button('Gallery'));
  expect(isLit()).toBe(false);
  closePicker({ canceled: true, assets: null });
  await waitFor(() => expect(isLit()).toBe(true));
});

it('takes no probes once the outline is off', async () => {
  const { screen, fireEvent, expectNoMoreProbes } = await openCamera();
  fireEvent.press(await screen.findByRole('switch', { name: 'Live outline' }));
  await screen.findByRole('switch', { name: 'Live outline', checked: false });
  await expectNoMoreProbes();
});

it('gives the outline up on a phone whose stills do not come, and still takes the photo', async () => {
  for (let probe = 0; probe < 3; probe++) takePicture.mockImplementationOnce(() => new Promise(() => {}));
  const { screen, fireEvent, button, expectNoMoreProbes } = await openCamera();
  await screen.findByText(/too slow for the live outline/);
  expect(screen.getByRole('switch', { name: 'Live outline' })).not.toBeChecked();
  await expectNoMoreProbes();

  fireEvent.press(button('Take photo'));
  expect(await screen.findByRole('heading', { name: 'Crop' })).toBeOnTheScreen();
});

it.each([
  ['silent', 'The camera has not started'],
  ['fails', 'The camera could not start'],
])('offers Try again and Gallery for a camera whose start is: %s', async (cameraStart, message) => {
  Object.assign(phone, { cameraStart });
  const { screen, fireEvent, button, ready } = await openCamera();
  await screen.findByText(message);
  expect(button('Take photo')).toBeDisabled();
  expect(button('Gallery')).toBeEnabled();

  phone.cameraStart = 'ready';
  fireEvent.press(button('Try again'));
  await ready();
  expect(screen.queryByText(message)).toBeNull();
});

it('explains a denied camera, asks only once, and starts when Settings has allowed it', async () => {
  phone.allows.camera = false;
  const { screen, fireEvent, waitFor, button, moveApp, ready } = await openCamera();
  await screen.findByText('Camera access is off');
  expect(button('Gallery')).toBeEnabled();
  expect(screen.queryByText('Try sample photos')).toBeNull();
  fireEvent.press(button('Open Settings'));
  await waitFor(() => expect(phone.settingsOpened).toBe(1));

  await moveApp('background');
  phone.allows.camera = true;
  await moveApp('active');
  await ready();
  expect(screen.queryByText('Camera access is off')).toBeNull();
  expect(askPermission).toHaveBeenCalledTimes(1);
});

it('disables Gallery and says why when the system refuses, until the user has been away', async () => {
  Object.assign(phone, { photosToPick: [smallSample(1)] }).allows.pickingPhotos = false;
  const { screen, fireEvent, button, moveApp } = await openCamera();
  fireEvent.press(button('Gallery'));
  await screen.findByText(/not allowed to use your photos/);
  expect(button('Gallery')).toBeDisabled();

  await moveApp('background');
  phone.allows.pickingPhotos = true;
  await moveApp('active');
  fireEvent.press(button('Gallery'));
  expect(await screen.findByRole('heading', { name: 'Crop' })).toBeOnTheScreen();
});
