const LONGEST = 2000;

/** Cuts text into pieces small enough to lay out one at a time, at a line's end wherever there is one. */
export function splitIntoPassages(text: string): string[] {
  const source = text.replace(/\r\n?/g, '\n');
  const passages: string[] = [];
  for (let start = 0; start < source.length;) {
    const piece = source.slice(start, start + LONGEST);
    const isLast = start + LONGEST >= source.length;
    const gap = isLast
      ? undefined
      : [piece.lastIndexOf('\n'), piece.lastIndexOf(' ')].find((index) => index > 0);
    const passage = gap ? piece.slice(0, gap) : isLast ? piece : piece.replace(/[\uD800-\uDBFF]$/, '');
    passages.push(passage);
    start += passage.length + (gap ? 1 : 0);
  }
  return passages;
}
