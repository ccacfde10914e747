import { waitFor } from '@testing-library/react-native';

import { filesIn, phone, resetPhone } from '@/__tests__/support/phone';
import { namedSample } from '@/__tests__/support/samplePhotos';
import { recogniseText } from '@/lib/device/ocr/ocr';
import { Cancelled } from '@/lib/errors';

const { bytes } = namedSample();

beforeEach(resetPhone);
afterEach(() => expect(filesIn('cache')).toEqual([]));

it('gives the lines that the recogniser read', async () => {
  phone.recognisedLines = ['Tenancy agreement', 'Rent: 500'];
  expect(await recogniseText(bytes, {})).toBe('Tenancy agreement\nRent: 500');
});

it('gives an empty string for a page with no text', async () => {
  expect(await recogniseText(bytes, {})).toBe('');
});

it('fails on a picture that cannot be decoded', async () => {
  await expect(recogniseText(Uint8Array.of(1, 2, 3), {})).rejects.toThrow('Could not load');
});

it('stops at Cancel without waiting for the recogniser', async () => {
  phone.recognisedLines = new Promise(() => {});
  const cancel = new AbortController();
  const reading = recogniseText(bytes, { signal: cancel.signal });
  await waitFor(() => expect(filesIn('cache')).toHaveLength(1));
  cancel.abort();
  await expect(reading).rejects.toBeInstanceOf(Cancelled);
});
