import * as fc from 'fast-check';

export const between = (low: number, high: number) =>
  fc.noBias(fc.integer({ min: 0, max: 10_000 })).map((step) => low + ((high - low) * step) / 10_000);

export const cameraWith = (lens: fc.Arbitrary<number>) =>
  fc
    .record({
      lean: between(0, 40),
      towards: between(0, 2 * Math.PI),
      spin: between(-20, 20),
      lens,
      fill: between(0.5, 0.85),
      shift: fc.record({ x: between(-0.05, 0.05), y: between(-0.05, 0.05) }),
    })
    .map(({ lean, towards, ...rest }) => ({
      ...rest,
      tilt: lean * Math.cos(towards),
      pan: lean * Math.sin(towards),
    }));
