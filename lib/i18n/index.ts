import { STRINGS } from './strings';

export type StringKey = keyof typeof STRINGS;

type Slots<Text> = Text extends `${string}{${infer Name}}${infer Rest}` ? Name | Slots<Rest> : never;
type SlotValues<Key extends StringKey> = [Slots<(typeof STRINGS)[Key]>] extends [never]
  ? []
  : [Record<Slots<(typeof STRINGS)[Key]>, string | number>];

/** The text for a key, with each `{slot}` filled in. */
export function say<Key extends StringKey>(key: Key, ...[values]: SlotValues<Key>): string {
  const slots: Record<string, string | number> = values ?? {};
  return STRINGS[key].replace(/\{(\w+)\}/g, (_, name: string) => String(slots[name]));
}
