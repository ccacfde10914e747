import { createHash } from 'node:crypto';

import { hand, slidingOff, stillOfPage } from '@/__tests__/support/pagesOnDesk';
import { filesIn, moveApp, phone, readFrom, resetPhone } from '@/__tests__/support/phone';
import { startAsUser } from '@/__tests__/support/phone/user';
import { graphics } from '@/lib/device/graphics/graphics';

const SCENES = {
  first: [1],
  'first, shaded': [1, { camera: { spin: -1 }, lamp: '#B0A080' }],
  turning: [2, { over: slidingOff(1, 100) }],
  'second, under a hand': [2, { over: hand() }],
  'second, blurred': [2, { blur: [2, 2] }],
  second: [2],
};
const stills = {};
const still = (name) => (stills[name] ??= stillOfPage(graphics, ...SCENES[name]));

/** Which scenes the draft holds. An original loses only the head of its file. */
function stored() {
  const tail = (bytes) => createHash('sha1').update(bytes.subarray(-20_000)).digest('hex');
  return filesIn('documents')
    .filter((path) => /\/\d+-[^/]+\.jpg$/.test(path) && !path.includes('previews'))
    .sort()
    .map((path) =>
      Object.keys(stills).find((name) => tail(stills[name]) === tail(readFrom('documents', path))),
    );
}

beforeEach(resetPhone);

async function startHandsFree(scene) {
  const camera = { scene, probes: 0, photos: 0, onPhoto: () => camera.scene };
  // With the pause after it, that makes about one look a second.
  phone.captureMs = 600;
  phone.inView = (isProbe) => {
    camera[isProbe ? 'probes' : 'photos']++;
    return still(isProbe ? camera.scene : camera.onPhoto());
  };
  const user = startAsUser();
  const { screen, fireEvent, waitFor, act } = user;
  fireEvent.press((await screen.findAllByRole('button', { name: 'Scan' }))[0]);
  await user.press('radio', 'Batch');
  expect(await screen.findByRole('switch', { name: 'Hands-free' })).not.toBeChecked();
  await user.press('switch', 'Hands-free');
  return {
    ...user,
    camera,
    /** Until that many probes have seen the scene. */
    async show(next, looks) {
      const until = camera.probes + looks;
      camera.scene = next;
      await waitFor(() => expect(camera.probes).toBe(until));
    },
    async expectRest() {
      const { probes, photos } = camera;
      await act(() => jest.advanceTimersByTimeAsync(10_000));
      expect(camera).toMatchObject({ probes, photos });
    },
  };
}

it('takes each page once from the stills, and never one that is turning, covered or blurred', async () => {
  const { screen, show, tap, see, waitFor, camera } = await startHandsFree('first');
  await screen.findByLabelText('The last page taken');
  expect([phone.ticks, phone.awakeFor.size]).toEqual([1, 1]);
  await show('first, shaded', 2);
  await show('turning', 1);
  await show('second, under a hand', 2);
  await show('second, blurred', 2);
  await show('second', 3);
  expect([stored(), camera.photos, phone.ticks]).toEqual([['first', 'second'], 2, 2]);

  await tap('Done');
  await see('Enhance');
  await waitFor(() =>
    expect([phone.awakeFor.size, filesIn('cache').filter((path) => path.endsWith('.jpg'))]).toEqual([0, []]),
  );
});

it('stores a photo that arrives in the background, and does not take its page again on return', async () => {
  const { show, act, waitFor, camera, expectRest } = await startHandsFree('first');
  await waitFor(() => expect(camera.photos).toBe(1));
  await act(() => moveApp('background'));
  await expectRest();
  expect(filesIn('documents').filter((path) => /\/1-[^/]+\.(capture|jpg)$/.test(path))).toHaveLength(1);

  await act(() => moveApp('active'));
  await show('first', 3);
  expect([stored(), camera.photos]).toEqual([['first'], 1]);
});

it('takes a page again after a photo that failed and one that came out blurred', async () => {
  const { screen, camera } = await startHandsFree('second');
  camera.onPhoto = () => {
    throw new Error('ERR_IMAGE_CAPTURE_FAILED');
  };
  await screen.findByText(/did not deliver the photo/);
  camera.onPhoto = () => 'second, blurred';
  await screen.findByText(/A page moved/);
  expect([stored(), phone.ticks]).toEqual([[], 0]);

  camera.onPhoto = () => 'second';
  await screen.findByLabelText('The last page taken');
  expect(stored()).toEqual(['second']);
  expect(screen.queryByText(/A page moved/)).toBeNull();
});

it('turns itself off after three failed photos in a row', async () => {
  const { screen, camera, expectRest, press } = await startHandsFree('first');
  camera.onPhoto = () => {
    throw new Error('ERR_IMAGE_CAPTURE_FAILED');
  };
  await press('switch', 'Live outline');
  await screen.findByText(/^Hands-free is off. The camera did not deliver/);
  expect(camera.photos).toBe(3);
  await expectRest();
});

it('leaves the space that saving needs, and the shutter then leads to Crop as usual', async () => {
  const { screen, camera, tap, see } = await startHandsFree('first');
  phone.freeBytes = 40e6;
  await screen.findByText(/^Hands-free is off. Not enough storage/);
  expect(screen.getByRole('switch', { name: 'Hands-free' })).not.toBeChecked();
  expect(camera.photos).toBe(0);
  await tap('Take photo');
  await see('Crop');
});

it('stays on the camera after the shutter and a closed gallery, and rests behind a question', async () => {
  const { screen, camera, show, tap, expectRest } = await startHandsFree('first');
  await tap('Take photo');
  await screen.findByLabelText('The last page taken');
  await tap('Gallery');
  await show('first', 3);
  expect([stored(), camera.photos]).toEqual([['first'], 1]);

  await tap('Back');
  await screen.findByRole('button', { name: 'Keep for later' });
  await expectRest();
});
