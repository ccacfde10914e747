import { openDatabaseAsync } from 'expo-sqlite';

import { sampleJpeg } from '@/__tests__/support/samplePhotos';

// The other phone tests prove little if Node's own globals hide what a phone lacks.
it("runs on a phone's globals, not Node's", () => {
  for (const name of ['Buffer', 'crypto', 'WebAssembly']) expect(globalThis).not.toHaveProperty(name);
  expect(() => new TextDecoder('utf-16le')).toThrow();
  expect(new AbortController().signal).not.toHaveProperty('throwIfAborted');
  expect(() => new Blob([Uint8Array.of(1)])).toThrow();
});

it('loads code on demand and draws real pixels', async () => {
  const { graphics } = await import('@/lib/device/graphics/graphics');
  const { skia } = graphics;
  const drawn = graphics.render({ width: 1, height: 1 }, (canvas) => canvas.drawColor(skia.Color('#1D4ED8')));
  const pixel = drawn.readPixels(0, 0, { width: 1, height: 1, colorType: 4, alphaType: 3 });
  expect([...pixel]).toEqual([0x1d, 0x4e, 0xd8, 0xff]);
  expect(skia.Image.MakeImageFromEncoded(skia.Data.fromBytes(sampleJpeg())).width()).toBeGreaterThan(500);
});

it('runs real SQL, with foreign keys off until the app asks', async () => {
  const database = await openDatabaseAsync('trial.db');
  await database.execAsync('CREATE TABLE notes (title TEXT UNIQUE, starred INTEGER)');
  expect(await database.runAsync('INSERT INTO notes VALUES (?, ?)', ['a', true])).toMatchObject({
    changes: 1,
  });
  await database.runAsync('INSERT INTO notes VALUES ($title, NULL)', { $title: 'b' });
  await expect(database.runAsync("INSERT INTO notes VALUES ('a', 0)")).rejects.toThrow('UNIQUE');
  expect(await database.getAllAsync('SELECT * FROM notes')).toEqual([
    { title: 'a', starred: 1 },
    { title: 'b', starred: null },
  ]);
  expect(await database.getFirstAsync('PRAGMA foreign_keys')).toEqual({ foreign_keys: 0 });
});
