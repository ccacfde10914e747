export interface HtmlViewProps {
  /** Already sanitised. */
  html: string;
}

const POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'; form-action 'none'";

/** A second guard behind the sanitiser: the page may fetch nothing, and its links aim at a window that cannot open. */
export function sealHtml(html: string): string {
  return `<!doctype html><meta http-equiv="Content-Security-Policy" content="${POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1"><base target="_blank">${html}`;
}
