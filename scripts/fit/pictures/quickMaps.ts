import type { Maps } from '@/lib/imaging/detect/maps';
import type { Pixels } from '@/lib/imaging/drawing/pixels';
import { scaleToEdge, type Size } from '@/lib/imaging/geometry';
import { LUMA } from '@/lib/imaging/luma';

type Bytes = Uint8ClampedArray;

const [RED, GREEN, BLUE] = LUMA;
const COLOR_TAPS = [-0.15, -0.45, 0.15, 0.45, -0.15];

const least = (a: number, b: number) => (a < b ? a : b);
const most = (a: number, b: number) => (a > b ? a : b);
const apart = (a: number, b: number) => Math.abs(a - b);
const blank = ({ width, height }: Size) => new Uint8ClampedArray(4 * width * height).fill(255);
const markOn = (paper: number, mark: number) =>
  mark > 0 ? (255 * mark) / (mark + 0.08 * (0.15 * 255 + paper)) : 0;

/** For each pixel of the map, the photo's brightness this far from it, read between pixels as a shader does. */
function tap({ width, height, rgba }: Pixels, size: Size, offX: number, offY: number, channel?: number) {
  const values = new Float32Array(size.width * size.height);
  const place = (at: number, scale: number, limit: number) =>
    most(0, least(limit - 1.001, (at + 0.5) * scale - 0.5));
  const columns = Float64Array.from({ length: size.width }, (_, x) =>
    place(x + offX, width / size.width, width),
  );
  const below = 4 * width;
  const only = channel ?? -1;
  for (let y = 0, to = 0; y < size.height; y++) {
    const row = place(y + offY, height / size.height, height);
    const down = row - (row | 0);
    for (let x = 0; x < columns.length; x++) {
      const across = columns[x] - (columns[x] | 0);
      const at = (row | 0) * below + 4 * (columns[x] | 0);
      values[to++] =
        (1 - down) * ((1 - across) * valueAt(rgba, at, only) + across * valueAt(rgba, at + 4, only)) +
        down *
          ((1 - across) * valueAt(rgba, at + below, only) + across * valueAt(rgba, at + below + 4, only));
    }
  }
  return values;
}

function valueAt(rgba: Uint8Array, at: number, channel: number): number {
  return channel < 0 ? RED * rgba[at] + GREEN * rgba[at + 1] + BLUE * rgba[at + 2] : rgba[at + channel];
}

function rangeOf(photo: Pixels, size: Size): Bytes {
  const taps = [-1, 0, 1].flatMap((y) =>
    [-1, 0, 1].map((x) => tap(photo, size, 0.7 * x, 0.6 * y + 0.15 * x)),
  );
  const range = blank(size);
  const grid = new Float64Array(9);
  for (let pixel = 0; pixel < taps[0].length; pixel++) {
    let brightest = 0;
    let darkest = 255;
    for (let at = 0; at < 9; at++) {
      grid[at] = taps[at][pixel];
      brightest = most(brightest, grid[at]);
      darkest = least(darkest, grid[at]);
    }
    let down = 0;
    let across = 0;
    let falling = 0;
    let rising = 0;
    for (let at = 0; at < 6; at++) {
      const left = at + (at >> 1);
      down += apart(grid[at], grid[at + 3]);
      across += apart(grid[left], grid[left + 1]);
      if (at >= 4) continue;
      falling += apart(grid[left], grid[left + 4]);
      rising += apart(grid[left + 1], grid[left + 3]);
    }
    range[4 * pixel] = brightest;
    range[4 * pixel + 1] = darkest;
    range[4 * pixel + 2] = markOn(brightest, least(least(down, across) / 6, least(falling, rising) / 4));
  }
  return range;
}

function colorOf(photo: Pixels, size: Size): Bytes {
  const [red, green, blue] = [0, 1, 2].map((channel) => {
    const [a, b, c, d] = [0, 1, 2, 3].map((at) =>
      tap(photo, size, COLOR_TAPS[at + 1], COLOR_TAPS[at], channel),
    );
    for (let at = 0; at < a.length; at++) a[at] = (a[at] + b[at] + c[at] + d[at]) / 4;
    return a;
  });
  const color = blank(size);
  for (let pixel = 0; pixel < red.length; pixel++) {
    const luma = RED * red[pixel] + GREEN * green[pixel] + BLUE * blue[pixel];
    color[4 * pixel] = luma;
    color[4 * pixel + 1] = blue[pixel] - luma + 127.5;
    color[4 * pixel + 2] = red[pixel] - luma + 127.5;
  }
  return color;
}

function secondPass(size: Size, range: Bytes, color: Bytes): Bytes[] {
  const { width, height } = size;
  const [gradient, ink] = [blank(size), blank(size)];
  for (let y = 0, here = 0; y < height; y++) {
    const up = y > 0 ? -4 * width : 0;
    const down = y < height - 1 ? 4 * width : 0;
    for (let x = 0; x < width; x++, here += 4) {
      const left = x > 0 ? -4 : 0;
      const right = x < width - 1 ? 4 : 0;
      let cos = 1e-9;
      let sin = 0;
      for (let at = here; at < here + 3; at++) {
        const gain = at === here ? 1 / (8 * 255) : 1 / (4 * 255);
        const falling = color[at + down + right] - color[at + up + left];
        const rising = color[at + up + right] - color[at + down + left];
        const dx = gain * (falling + rising + 2 * (color[at + right] - color[at + left]));
        const dy = gain * (falling - rising + 2 * (color[at + down] - color[at + up]));
        cos += dx * dx - dy * dy;
        sin += 2 * dx * dy;
      }
      const turn = Math.atan2(sin, cos) / (2 * Math.PI);
      gradient[here] = 255 * Math.sqrt(Math.sqrt(Math.sqrt(cos * cos + sin * sin)));
      gradient[here + 1] = 255 * (turn - Math.floor(turn));
      gradient[here + 2] = range[here + 2];

      let closed = range[here];
      let opened = range[here + 1];
      for (let corner = 0; corner < 4; corner++) {
        const at = here + (corner & 1 ? right : left) + (corner & 2 ? down : up);
        closed = Math.min(closed, range[at]);
        opened = Math.max(opened, range[at + 1]);
      }
      ink[here] = markOn(closed, closed - color[here]);
      ink[here + 1] = markOn(closed, color[here] - opened);
      ink[here + 2] = Math.max(closed, color[here]);
    }
  }
  return [gradient, ink, color];
}

/**
 * What `readMaps` gives, worked out without Skia, whose shaders would add most of an hour to a fit on the CPU.
 * A test holds the two together.
 */
export function quickMaps(photo: Pixels, longEdge: number): Maps {
  const size = scaleToEdge(photo, longEdge);
  const panels = secondPass(size, rangeOf(photo, size), colorOf(photo, size));
  const [gradient, ink, color] = panels.map(({ buffer }) => new Uint8Array(buffer));
  return { ...size, gradient, ink, color };
}
