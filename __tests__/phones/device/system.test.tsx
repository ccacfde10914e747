import { render } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { ImageManipulator } from 'expo-image-manipulator';
import { createRef } from 'react';

import { filesIn, phone, resetPhone, smallSample } from '@/__tests__/support/phone';
import { namedSample } from '@/__tests__/support/samplePhotos';
import { clearCacheCopies } from '@/lib/device/files/cache';
import { fileAtUri, pickPhotos } from '@/lib/device/files/pickers';
import { copyText } from '@/lib/device/outgoing/clipboard';
import { shareFiles } from '@/lib/device/outgoing/share';
import { pdfFonts } from '@/lib/device/pdf/pdfFonts';
import { openAppSettings } from '@/lib/device/system/appSettings';
import { tick } from '@/lib/device/system/haptics';
import { deviceFiles } from '@/lib/storage/deviceFiles';

async function capture() {
  await Camera.requestCameraPermissionsAsync();
  const camera = createRef<CameraView>();
  await new Promise<void>((resolve) => render(<CameraView ref={camera} onCameraReady={resolve} />));
  return camera.current.takePictureAsync();
}

beforeEach(resetPhone);

it("wraps the camera's capture as a picked file", async () => {
  const photo = await fileAtUri((await capture()).uri, 'Page 1');
  expect([photo.size, (await photo.read()).length]).toEqual(Array(2).fill(smallSample().bytes.length));
  await photo.release();
  expect(filesIn('cache')).toEqual([]);
});

it("clears every library's copies, and keeps fonts and documents", async () => {
  await deviceFiles.write('documents/kept.pdf', Uint8Array.of(1));
  await pdfFonts.loadInter('regular');
  const fonts = filesIn('cache');
  const { uri } = await capture();
  await (await ImageManipulator.manipulate(uri).resize({ width: 40 }).renderAsync()).saveAsync();
  phone.photosToPick = [namedSample(1)];
  await pickPhotos(1);
  await shareFiles(
    [{ name: 'a.pdf', mimeType: 'application/pdf', read: async () => Uint8Array.of(1) }],
    () => {},
  );
  expect(fonts).toHaveLength(1);
  expect(filesIn('cache')).toHaveLength(5);

  await clearCacheCopies();
  await clearCacheCopies();
  expect(filesIn('cache')).toEqual(fonts);
  expect(filesIn('documents')).toEqual(['documents/kept.pdf']);
});

it('copies text, ticks and opens Settings', async () => {
  await copyText('Łódź');
  tick();
  expect(await openAppSettings()).toBe(true);
  expect(phone).toMatchObject({ clipboard: 'Łódź', ticks: 1, settingsOpened: 1 });
});
