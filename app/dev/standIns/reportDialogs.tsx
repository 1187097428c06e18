import { useRef, useState, type ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import type { SharedText } from './createFileSharingStandIn';
import type { ComposedMail } from './createReportStandIns';
import { FrameHtmlView } from './FrameHtmlView';
import './reportDialogs.css';

const A4_WIDTH_PIXELS = 794;
const COMPOSER_VIEWS = ['iOS body', 'Android body', 'Attachment'] as const;

/** Resolves when the user closes the composer. */
export function showMailComposer(mail: ComposedMail): Promise<void> {
  return showDialog('New message', <MailComposer mail={mail} />);
}

export function showSharedPdf({ fileName, text }: SharedText): Promise<void> {
  return showDialog(
    'Share sheet',
    <>
      <dl>
        <dt>File</dt>
        <dd>{fileName}</dd>
      </dl>
      <PdfPreview html={text} />
    </>,
  );
}

function showDialog(title: string, content: ReactNode): Promise<void> {
  const dialog = document.body.appendChild(document.createElement('dialog'));
  dialog.className = 'report-dialog';
  dialog.ariaLabel = title;
  const root = createRoot(dialog);
  root.render(
    <>
      <header>
        <div>
          <h2>{title}</h2>
          <p>Preview only. Nothing is sent.</p>
        </div>
        <button onClick={() => dialog.close()}>Done</button>
      </header>
      {content}
    </>,
  );
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      root.unmount();
      dialog.remove();
      resolve();
    });
  });
}

function MailComposer({ mail }: { mail: ComposedMail }): ReactNode {
  const [view, setView] = useState<(typeof COMPOSER_VIEWS)[number]>('iOS body');
  return (
    <>
      <dl>
        <dt>Subject</dt>
        <dd>{mail.subject}</dd>
        <dt>Attached</dt>
        <dd>{mail.attachment.fileName}</dd>
      </dl>
      <nav>
        {COMPOSER_VIEWS.map((name) => (
          <button key={name} aria-pressed={name === view} onClick={() => setView(name)}>
            {name}
          </button>
        ))}
      </nav>
      {view === 'iOS body' && <FrameHtmlView label="Mail body" html={mail.bodyHtml} />}
      {view === 'Android body' && <pre>{mail.bodyText}</pre>}
      {view === 'Attachment' && <PdfPreview html={mail.attachmentHtml} />}
    </>
  );
}

/** Shows the PDF's source at the width of a page. The browser's print dialog makes the real file. */
function PdfPreview({ html }: { html: string }): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  return (
    <>
      <iframe
        ref={frameRef}
        title="PDF"
        sandbox="allow-same-origin allow-modals"
        srcDoc={html}
        style={{ flex: 1, border: 0, width: A4_WIDTH_PIXELS, zoom: innerWidth / A4_WIDTH_PIXELS }}
      />
      <button onClick={() => frameRef.current?.contentWindow?.print()}>Print or save as PDF</button>
    </>
  );
}
