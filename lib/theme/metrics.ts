/** Every gap, padding and margin is one of these. */
export const SPACE = { xxs: 2, xs: 4, s: 6, m: 8, l: 12, xl: 16, xxl: 24 } as const;
export const GUTTER = SPACE.xl;
export const TOUCH_TARGET = 44;
export const RADIUS = { card: 12, button: 10, chip: 8 } as const;
/** Keeps the app phone-shaped on tablets and in a desktop browser. */
export const WIDEST_SCREEN = 640;

/** For a tree's rows. Past five levels there would be no room left for the name. */
export const indentFor = (depth: number) => Math.min(depth, 5) * GUTTER;
