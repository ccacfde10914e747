export const imaging = {
  'drawing.lost': 'The device stopped drawing partway, so the result was not kept. Try again.',
  'photo.empty': '“{name}” is an empty file.',
  'photo.unrecognised': '“{name}” is not an image, or is damaged. Use a JPEG, PNG or WebP image.',
  'photo.unsupported':
    '“{name}” is in {format} format, which is not supported. Use a JPEG, PNG or WebP image.',
  'photo.noDecoder':
    '“{name}” is in {format} format and could not be opened here. Save it as a JPEG and try again.',
  'photo.cutShort': '“{name}” is damaged: the end of the image is missing.',
  'photo.damaged': '“{name}” could not be opened. It may be damaged.',
  'photo.tooManyBytes': '“{name}” is too large. An image can be up to {limit} MB.',
  'photo.tooManyPixels': '“{name}” is too large. An image can be up to {limit} megapixels.',
} as const;
