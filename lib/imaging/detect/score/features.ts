// What the scorer reads, in the order that it is written. After changing a list, fit the weights again.

/** The surface on either hand of an edge pixel. */
const HAND = ['Drift', 'OffPaper', 'OffTint', 'Strength', 'Clutter', 'Writing', 'FarWriting'] as const;

/** Written by `describeEdges`. */
const RIM_FEATURE_NAMES = [
  ...HAND.map((name) => `inner${name}` as const),
  ...HAND.map((name) => `outer${name}` as const),
  'strength',
  'ridge',
  'straightness',
  'step',
  'stepSize',
  'tintStep',
  'awayFromFocus',
  'alongFromFocus',
  'paperLuma',
] as const;

/** The band beside a side, on either hand. */
const BAND = [
  'Luma',
  'Blue',
  'Red',
  'Print',
  'Chalk',
  'FarPrint',
  'Clutter',
  'Drift',
  'Writing',
  'FarWriting',
  'UnlikeAcross',
  'Blur',
] as const;

/** Written by `describeSide`. */
const SIDE_FEATURE_NAMES = [
  'onFrame',
  'length',
  'edge',
  'looseEdge',
  'step',
  'runOn',
  ...BAND.map((name) => `inside${name}` as const),
  ...BAND.map((name) => `outside${name}` as const),
  'bluerInside',
  'redderInside',
  'strength',
  'ridge',
  'stepSize',
  'tintStep',
  'farStep',
  'unsignedStep',
  'edgeLength',
  'visibleShare',
  'weakerEnd',
  'bothEnds',
  'bothRunOns',
  'edgeElsewhereOnLine',
  'stepRunOn',
  'bothStepRunOns',
  'rim',
  'looseRim',
  'rimLength',
  'weakerHalfOfRim',
  'rimElsewhereOnLine',
  'bow',
  'kink',
  'isBent',
  'isSquare',
] as const;

/** Written by `describeShape`. */
const SHAPE_FEATURE_NAMES = [
  'areaShare',
  'logAreaShare',
  'offCentre',
  'skew',
  'squashedSkew',
  'tilt',
  'squareness',
  'unlikePaper',
] as const;

/** Written by `contentDescriber`. */
const CONTENT_FEATURE_NAMES = [
  'luma',
  'tint',
  'brighterInside',
  'tintApart',
  'lumaSpread',
  'tintSpread',
  'printInside',
  'printOutside',
  'chalkInside',
  'chalkOutside',
  'clutterInside',
  'clutterOutside',
  'shareOfPrint',
  'shareOfChalk',
  'writingInside',
  'writingLeftOut',
  'shareOfWriting',
  'wholeFrame',
  'weakestEdge',
  'weakestLooseEdge',
  'weakestRim',
  'shareOfRim',
  'leastStep',
  'mostStep',
  'mostRunOn',
  'oddestInsideBand',
  'allInsideBands',
  'likestOutsideBand',
  'allOutsideBands',
] as const;

/** Written by `describePhoto`. */
const PHOTO_FEATURE_NAMES = [
  'paperLuma',
  'paperTint',
  'lumaSpread',
  'writing',
  'clutter',
  'stillShare',
  'squareShare',
  'aspect',
  'rimLength',
] as const;

export const FEATURE_NAMES = {
  photo: PHOTO_FEATURE_NAMES,
  rim: RIM_FEATURE_NAMES,
  side: SIDE_FEATURE_NAMES,
  quad: [...SHAPE_FEATURE_NAMES, ...CONTENT_FEATURE_NAMES],
};

export const RIM_FEATURES = FEATURE_NAMES.rim.length;
export const SIDE_FEATURES = FEATURE_NAMES.side.length;
export const SHAPE_FEATURES = SHAPE_FEATURE_NAMES.length;
export const QUAD_FEATURES = FEATURE_NAMES.quad.length;

/** The place of each of a side's features. */
export const SIDE = Object.fromEntries(SIDE_FEATURE_NAMES.map((name, place) => [name, place])) as Record<
  (typeof SIDE_FEATURE_NAMES)[number],
  number
>;
