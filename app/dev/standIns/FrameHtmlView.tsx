import type { ReactNode } from 'react';
import type { HtmlViewProps } from '../../src/services/ReportServices';

export function FrameHtmlView({ html, label }: HtmlViewProps): ReactNode {
  return (
    <iframe
      title={label}
      aria-label={label}
      sandbox=""
      srcDoc={html}
      style={{ flex: 1, border: 0 }}
    />
  );
}
