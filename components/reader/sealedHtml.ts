import { READER_POLICY_TAG } from '@/lib/text/readerPolicy';

export interface HtmlViewProps {
  /** Already sanitised. */
  html: string;
}

/** A second guard behind the sanitiser: the page may fetch nothing, and its links aim at a window that cannot open. */
export function sealHtml(html: string): string {
  return `<!doctype html>${READER_POLICY_TAG}
<meta name="viewport" content="width=device-width, initial-scale=1"><base target="_blank">${html}`;
}
