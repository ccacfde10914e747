/** Phones have a camera, so their bundles carry no samples. */
export const SAMPLE_PHOTO_URIS: string[] = [];
