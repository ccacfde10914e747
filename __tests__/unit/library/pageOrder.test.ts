import { memoryDevice } from '@/__tests__/support/memoryDevice';
import { photo, pickedFile, restart } from '@/__tests__/support/nodeApp';
import { addPhotos, setAwaitsBack, setCaptureMode, setRetake } from '@/lib/features/scan/capture';
import { photoPath } from '@/lib/features/scan/draftFolder';
import { changePage, currentDraft, startDraft } from '@/lib/features/scan/draftStore';
import { editLook, markReviewed, removePage } from '@/lib/features/scan/editing';
import { captureNumber } from '@/lib/features/scan/pageIds';
import { findUnsavedDrafts, resumeDraft } from '@/lib/features/scan/recovery';

let device;
beforeEach(async () => (device = await restart(memoryDevice())));

const idOf = (number) => currentDraft().pages.find(({ id }) => captureNumber(id) === Number(number)).id;
/** Each page as the number of its photo, and the first letter of its side. */
const labels = () =>
  currentDraft()
    .pages.map(({ id, side }) => `${captureNumber(id)}${side?.[0] ?? ''}`)
    .join(' ');

const DEEDS = {
  take: (count = 1) => addPhotos(Array.from({ length: count }, () => photo())),
  takeBad: () => addPhotos([pickedFile('bad.jpg', new Uint8Array(9))]),
  skip: () => setAwaitsBack(false),
  remove: (number) => removePage(idOf(number)),
  retake: (number) => setRetake(idOf(number)),
  async review() {
    for (const { id } of currentDraft().pages) await changePage(id, () => ({ isConfirmed: true }));
    await markReviewed();
  },
  async resume() {
    await restart(device);
    await resumeDraft((await findUnsavedDrafts())[0]);
  },
};

async function play(deeds) {
  for (const [name, number] of deeds.split(', ').map((deed) => deed.split(' '))) await DEEDS[name](number);
}

test.each([
  ['scan', 'take 3, skip, take 2', '1f 2b 3f 4f 5b'],
  ['scan', 'take 2, remove 2, take', '1f 3b'],
  ['scan', 'take 3, remove 3, take 2', '1f 2b 4f 5b'],
  ['scan', 'take 2, remove 1, remove 2, take 2', '3f 4b'],
  ['scan', 'take 4, remove 3, remove 4, take 2', '1f 2b 5f 6b'],
  ['scan', 'take 2, review, remove 2, take 2', '1f 3f 4b'],
  ['scan', 'take 4, review, remove 1, take 2', '2b 3f 4b 5f 6b'],
  ['scan', 'take, review, take 2', '1f 2f 3b'],
  ['scan', 'take, resume, take', '1f 2b'],
  ['card', 'take 2, remove 1, take', '3f 2b'],

  ['scan', 'take, retake 1, take, take', '2f 3b'],
  ['scan', 'take 4, retake 2, take 2', '1f 5b 3f 4b 6f'],
  ['scan', 'take 2, retake 1, takeBad', '1f 2b'],
  ['scan', 'take 2, retake 1, resume, take', '1f 2b 3f'],
  ['card', 'take 2, retake 1, take', '3f 2b'],
])('a two-sided %s after "%s" has the pages %s', async (purpose, deeds, expected) => {
  startDraft(purpose);
  await setCaptureMode('frontBack');
  await play(deeds);
  expect(labels()).toBe(expected);
});

test('a retaken page keeps its look, and its old photo is deleted', async () => {
  startDraft('scan');
  await play('take');
  const path = photoPath(currentDraft(), idOf(1));
  await editLook(idOf(1), { filter: 'light' });
  await play('retake 1, take');
  expect(currentDraft().pages).toMatchObject([{ look: { filter: 'light' }, isConfirmed: false }]);
  expect(device.files.has(path)).toBe(false);
});

test('a kill at any write of a retake leaves the old photo or the new one in its place', async () => {
  async function retakeWith(fault) {
    device = await restart(memoryDevice());
    startDraft('scan');
    await play('take 2, retake 1');
    Object.assign(device, { writes: [], fault });
    await play('take');
    const writeCount = device.writes.length;
    await play('resume');
    return writeCount;
  }
  const outcomes = new Set();
  for (let at = await retakeWith(null); at >= 0; at--) {
    await retakeWith({ kind: 'kill', at });
    outcomes.add(labels());
  }
  expect([...outcomes]).toEqual(['3 2', '1 2']);
});
