import { music, noWriting } from './drawings';
import { besideSidewaysPrint, repeatOneWord } from './traps';
import { print, printDownwards, printReceipt, writeByHand, type Sheet } from './writing';

interface Kind {
  /** Its share of the sheets that the network is fitted on, in hundredths. */
  share: number;
  /**
   * The belief in "upright" that its lines are taught. Writing that should seldom decide still gets a little, so
   * that what the network makes of it leans the right way.
   */
  belief: number;
  runsDown?: boolean;
  fill(sheet: Sheet): void;
}

const inOneOf =
  (languages: string, set = print) =>
  (sheet: Sheet) =>
    set(sheet, sheet.random.pick(languages.split(' ')));

export const KINDS: Record<string, Kind> = {
  Latin: { share: 37, belief: 1, fill: inOneOf(`${'en '.repeat(12)}de fr es it pt nl pl cs tr sv fi vi`) },
  'Till receipts': { share: 14, belief: 1, fill: inOneOf('en en de zh zh zh ja', printReceipt) },
  'Cyrillic, Greek': { share: 7, belief: 1, fill: inOneOf('ru ru uk bg sr el el') },
  'Chinese, Japanese, Korean': { share: 9, belief: 1, fill: inOneOf('zh zh zh zh-Hant ja ko') },
  'The same in columns': {
    share: 3,
    belief: 0.5,
    runsDown: true,
    fill: inOneOf('zh zh-Hant ja ja ko', printDownwards),
  },
  'Arabic, Hebrew': { share: 6, belief: 0.3, fill: inOneOf('ar fa ur he he') },
  'Other scripts': {
    share: 12,
    belief: 0.3,
    fill: inOneOf('hi hi bn pa gu or ta te kn ml si th th lo km my ka hy am dz'),
  },
  Handwriting: { share: 5, belief: 0.3, fill: writeByHand },
  Music: { share: 1, belief: 0, fill: music },
  'No writing': { share: 6, belief: 0, fill: noWriting },
  'Scripts never fitted': { share: 0, belief: 0, fill: inOneOf('zgh vai') },
  'One word repeated': { share: 0, belief: 0, fill: repeatOneWord },
  'Print beside a larger sideways block': {
    share: 0,
    belief: 0,
    fill: besideSidewaysPrint(inOneOf('en'), 0.5, 0.8),
  },
  'Other writing beside sideways lines': {
    share: 0,
    belief: 0,
    fill: besideSidewaysPrint(
      (sheet) =>
        sheet.random.pick([writeByHand, inOneOf('ar he hi th'), inOneOf('ja', printDownwards)])(sheet),
      0.05,
      0.2,
    ),
  },
  'No writing beside sideways lines': {
    share: 0,
    belief: 0,
    fill: besideSidewaysPrint(noWriting, 0.05, 0.12),
  },
};
