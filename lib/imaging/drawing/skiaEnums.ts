// Skia's enums by value, since this code also runs in Node and cannot import the package at run time.

export const AlphaType = { Opaque: 1, Unpremul: 3 } as const;
export const BlendMode = {
  Src: 1,
  Plus: 12,
  Darken: 16,
  Lighten: 17,
  ColorDodge: 18,
  ColorBurn: 19,
  Difference: 22,
  Multiply: 24,
  Color: 27,
} as const;
export const ColorType = { RGBA_8888: 4, BGRA_8888: 6 } as const;
export const FilterMode = { Nearest: 0, Linear: 1 } as const;
export const FontWeight = { Normal: 400, Bold: 700 } as const;
export const ImageFormat = { JPEG: 3, PNG: 4, WEBP: 6 } as const;
export const MipmapMode = { None: 0, Linear: 2 } as const;
export const TextDirection = { RTL: 0, LTR: 1 } as const;
export const TileMode = { Clamp: 0, Repeat: 1, Decal: 3 } as const;
export const VertexMode = { Triangles: 0 } as const;
