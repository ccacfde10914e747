import { AREAS, drawMarks } from '@/__tests__/support/markedPage';
import { memoryDevice } from '@/__tests__/support/memoryDevice';
import { draftOf, pickedFile, restart } from '@/__tests__/support/nodeApp';
import { colourNear, decodePixels, takePixels } from '@/__tests__/support/pictures';
import { graphics } from '@/lib/device/graphics/graphics';
import { addPhotos } from '@/lib/features/scan/capture';
import { currentDraft, startDraft } from '@/lib/features/scan/draftStore';
import { confirmCrop, editCrop } from '@/lib/features/scan/editing';
import { finishPages } from '@/lib/features/scan/finishing';
import { flatPreview, keptSurvey } from '@/lib/features/scan/previews';
import { listCards, saveCard } from '@/lib/features/wallet/cards';
import { encodeJpeg } from '@/lib/imaging/drawing/jpeg';
import { applyLook } from '@/lib/imaging/filters/applyLook';
import { renderThumbnail } from '@/lib/imaging/page';
import { encodeSurvey } from '@/lib/imaging/survey/surveyFile';
import { readFile } from '@/lib/storage/library';
import { drawScene } from '@/scripts/scenes/scene';

let device;
beforeEach(async () => (device = await restart(memoryDevice())));

const firstPage = () => currentDraft().pages[0];
const surveyPath = () => firstPage().survey.path;
const finished = async () => (await finishPages(currentDraft(), 'high', {}).next()).value;

async function draftOfScene(purpose, scene) {
  const { image } = drawScene(graphics, scene);
  startDraft(purpose);
  await addPhotos([pickedFile('scene.jpg', encodeJpeg(image, 90))]);
  await confirmCrop(firstPage().id);
}

test('shaded rows have one level in the strip, the preview, the thumbnail and the file', async () => {
  const shadows = [{ depth: 0.4, softness: 0.3, direction: 30, offset: 0 }];
  await draftOfScene('scan', { paper: { decorate: drawMarks }, shadows });
  const { id, look } = firstPage();
  const preview = await flatPreview(id);
  const { jpeg, thumbnail } = await finished();
  const jpegs = [renderThumbnail(graphics, preview, look, 200), thumbnail, jpeg];
  const views = [
    takePixels(applyLook(graphics, preview, look)),
    ...jpegs.map((bytes) => decodePixels(graphics, bytes)),
  ];
  for (const { y, height } of AREAS.shadedRows) {
    const levels = views.map((view) => colourNear(view, 0.7, (y + height / 2) / 297)[1]);
    expect(Math.max(...levels)).toBeLessThan(240);
    expect(Math.max(...levels) - Math.min(...levels)).toBeLessThan(8);
  }
});

test('the file is drawn from the survey that was kept for the preview', async () => {
  await draftOf(1);
  const { survey } = await flatPreview(firstPage().id);
  expect(await keptSurvey(firstPage())).toEqual(survey);
  device.files.set(surveyPath(), encodeSurvey({ ...survey, stock: [1, 1, 0] }));
  expect(colourNear(decodePixels(graphics, (await finished()).jpeg), 0.5, 0.95)[2]).toBeLessThan(10);
});

test('a survey that is cut short, or is of an earlier crop, is worked out again', async () => {
  await draftOf(1);
  await flatPreview(firstPage().id);
  const [whole, expected] = [device.files.get(surveyPath()), await finished()];
  for (const length of [0, 40, whole.length - 1]) {
    device.files.set(surveyPath(), whole.slice(0, length));
    expect(await finished()).toEqual(expected);
  }
  device.files.set(surveyPath(), whole);
  await editCrop(firstPage().id, { rotation: 90 });
  expect(await keptSurvey(firstPage())).toBeUndefined();
});

test('a page that is filed in the Wallet keeps its true colours', async () => {
  await draftOfScene('card', {
    size: { width: 600, height: 800 },
    paper: { color: 'rgb(225, 205, 160)', heading: 'Degree' },
  });
  await saveCard({ name: 'Degree', type: 'degree' }, {});
  const front = decodePixels(graphics, await readFile((await listCards())[0].frontPath));
  expect(colourNear(front, 0.5, 0.6)).toEqual([225, 205, 160].map((level) => expect.closeTo(level, -1)));
});
