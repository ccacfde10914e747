/** `text` in pieces of at most `length` code units, cut after a line or a word wherever there is one. */
export function* piecesOf(text: string, length: number): Generator<string> {
  let start = 0;
  while (text.length - start > length) {
    const window = text.slice(start, start + length);
    const wholeCharacters = /[\ud800-\udbff]/.test(window[length - 1]) ? length - 1 : length;
    const end = window.lastIndexOf('\n') + 1 || window.lastIndexOf(' ') + 1 || wholeCharacters;
    yield window.slice(0, end);
    start += end;
  }
  yield text.slice(start);
}
