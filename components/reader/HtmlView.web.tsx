import type { CSSProperties } from 'react';

import { say } from '@/lib/i18n';

import { sealHtml, type HtmlViewProps } from './sealedHtml';

export function HtmlView({ html }: HtmlViewProps) {
  return <iframe title={say('device.htmlContent')} sandbox="" srcDoc={sealHtml(html)} style={page} />;
}

// A page that sets no colours expects white paper, as a phone's web view gives it.
const page: CSSProperties = { flex: 1, width: '100%', border: 0, background: 'white' };
