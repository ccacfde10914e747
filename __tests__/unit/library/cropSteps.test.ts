import { curledPhoto } from '@/__tests__/support/curledPage';
import { memoryDevice } from '@/__tests__/support/memoryDevice';
import { choices, pickedFile, restart } from '@/__tests__/support/nodeApp';
import { graphics } from '@/lib/device/graphics/graphics';
import { addPhotos } from '@/lib/features/scan/capture';
import { AUTOMATIC, isSameCropState } from '@/lib/features/scan/cropChoice';
import { completeCrop, takeCropStep } from '@/lib/features/scan/cropSteps';
import { CROP_STEPS } from '@/lib/features/scan/draft';
import { changeDraft, currentDraft, startDraft } from '@/lib/features/scan/draftStore';
import { confirmCrop, editCrop, restoreCrop } from '@/lib/features/scan/editing';
import { finishPages } from '@/lib/features/scan/finishing';
import { flatPreview, keptSurvey } from '@/lib/features/scan/previews';
import { findUnsavedDrafts, resumeDraft } from '@/lib/features/scan/recovery';
import { saveScan } from '@/lib/features/scan/saveScan';
import { DrawingLost } from '@/lib/imaging/drawing/graphics';
import { FULL_FRAME, mapQuad } from '@/lib/imaging/geometry';
import { query } from '@/lib/storage/library';

let device, jpeg, automatic, moved;

const page = () => currentDraft().pages[0];
const edit = (changes) => editCrop(page().id, changes);
const completed = async () => (await completeCrop(page().id)).crop;
const manifestPath = () => [...device.files.keys()].find((path) => path.endsWith('.json'));

/** A draft of one curled, sideways page. */
async function newDraft(purpose) {
  device = await restart(memoryDevice());
  startDraft(purpose);
  await addPhotos([pickedFile('curled.jpg', jpeg)]);
}

async function resumeAfterKill() {
  await restart(device);
  await resumeDraft((await findUnsavedDrafts())[0]);
}

/** The device as a kill would leave it before each step, and after the last. */
const killedBefore = {};

async function draftBefore(step) {
  device = killedBefore[step].copy();
  await resumeAfterKill();
}
const completeDraft = () => draftBefore('confirm');

/** Makes the edit after the next step has its answer, and before that answer lands. */
async function editDuringStep(changes) {
  jest.spyOn(graphics, 'whileAllowed').mockImplementationOnce(async (work) => {
    const answer = work();
    await edit(changes);
    return answer;
  });
  await takeCropStep(page().id);
}

async function failStep(error) {
  const drawing = jest.spyOn(graphics, 'render').mockImplementation(() => {
    throw error;
  });
  await takeCropStep(page().id).finally(() => drawing.mockRestore());
}

beforeAll(async () => {
  ({ jpeg } = curledPhoto(graphics, { spin: 90, edge: 1200 }));
  await newDraft('scan');
  for (const step of [...CROP_STEPS, 'confirm']) {
    killedBefore[step] = device.copy();
    await takeCropStep(page().id);
    await changeDraft(() => ({}));
  }
  automatic = page().crop;
  moved = mapQuad(automatic.corners, ({ x, y }, index) => ({ x: index ? x : x + 0.003, y }));
});
afterEach(() => jest.restoreAllMocks());

test('the corners come first, then the bend, then the turn', async () => {
  await draftBefore('bend');
  expect(page().crop).toEqual({ corners: page().detection.corners, rotation: 0, focalLength: null });
  await takeCropStep(page().id);
  expect(page().crop).toMatchObject({ bend: { shifts: expect.any(String) }, rotation: 0 });
  await takeCropStep(page().id);
  expect(page()).toMatchObject({ crop: { rotation: 270 }, pending: [] });
});

describe.each(CROP_STEPS)('while the %s step has not answered', (step) => {
  beforeEach(() => draftBefore(step));

  test('Confirm gives the automatic crop', async () => {
    await Promise.all([takeCropStep(page().id), confirmCrop(page().id)]);
    expect(page()).toMatchObject({ crop: automatic, isConfirmed: true });
  });

  test('corners that the user sets stay, and get a bend of their own', async () => {
    await editDuringStep({ corners: moved });
    expect(page().crop).toEqual({ corners: moved, rotation: 0, focalLength: null });
    expect(await completed()).toMatchObject({ corners: moved, rotation: 270 });
    expect(page().crop.bend.shifts).not.toBe(automatic.bend.shifts);
  });

  test('Rotate overrides the turn and nothing else', async () => {
    await editDuringStep({ rotation: 90 });
    expect(await completed()).toEqual({ ...automatic, rotation: 90 });
  });

  test('the switch gives the detector’s plain crop', async () => {
    await editDuringStep({ flattensCurves: false });
    const { corners, bend } = await completed();
    expect([corners, bend]).toEqual([page().detection.corners, undefined]);
  });

  test('an edit that is undone overrides nothing', async () => {
    const before = page();
    await edit({ corners: FULL_FRAME, rotation: 180 });
    expect(await completed()).toEqual({ corners: FULL_FRAME, rotation: 180, focalLength: null });
    await restoreCrop(before.id, before);
    expect(await completed()).toEqual(automatic);
  });

  test('a fault of the GPU only puts it off', async () => {
    const before = page();
    await expect(failStep(new DrawingLost())).rejects.toBeInstanceOf(DrawingLost);
    expect(page()).toEqual(before);
  });

  test('any other failure leaves the crop as it was, and the next step goes on', async () => {
    const { crop, pending } = page();
    await failStep(new Error('Singular matrix'));
    expect([page().crop, page().pending]).toEqual([crop, pending.slice(1)]);
  });
});

test('Reset returns to the whole automatic crop, and changes nothing on an untouched page', async () => {
  await completeDraft();
  const untouched = page();
  await edit(AUTOMATIC);
  expect(isSameCropState(page(), untouched)).toBe(true);
  await edit({ corners: moved, rotation: 0, flattensCurves: false });
  await edit(AUTOMATIC);
  expect(await completeCrop(page().id)).toEqual(untouched);
});

test('the switch stays off through a move, a kill and Save', async () => {
  await completeDraft();
  await edit({ flattensCurves: false });
  await edit({ corners: moved });
  await resumeAfterKill();
  await saveScan(choices(), {});
  expect(await query(({ pages }) => pages.list())).toMatchObject([
    { corners: moved, rotation: 270, bend: null, flattensCurves: false },
  ]);
});

test('a recrop that was killed before its sides were traced has them in its preview', async () => {
  await completeDraft();
  await confirmCrop(page().id);
  await edit({ corners: moved });
  await resumeAfterKill();
  (await flatPreview(page().id)).image.dispose();
  const { crop } = page();
  expect(`${Buffer.from(device.files.get(manifestPath()))}`.split(crop.bend.shifts)).toHaveLength(2);
  expect(await keptSurvey(page())).toBeDefined();
  for (const bend of [undefined, automatic.bend])
    expect(await keptSurvey({ ...page(), crop: { ...crop, bend } })).toBeUndefined();
});

test('a draft that is rebuilt from its photo saves with the automatic crop', async () => {
  await completeDraft();
  device.files.delete(manifestPath());
  await resumeAfterKill();
  await saveScan(choices(), {});
  expect(await query(({ pages }) => pages.list())).toMatchObject([{ ...automatic, flattensCurves: true }]);
});

test.each(['card', 'text'])('a sheet in a %s draft is flattened and turned too', async (purpose) => {
  await newDraft(purpose);
  const { value } = await finishPages(currentDraft(), 'low', {}).next();
  expect(value.page.crop).toEqual(automatic);
});
