import { buffer } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import PDFDocument from 'pdfkit';
import { createBoundedQueue } from '../../../http/overload.ts';
import { addCertificatePage } from './certificatePage.ts';
import { AWARD_TITLES, type CertificateContent } from './content.ts';
import { addReportPage } from './reportPage.ts';

const RENDER_DELAY_MS = 25;

const enqueueRender = createBoundedQueue({
  name: 'certificate',
  concurrency: 1,
  maxPendingCount: 60,
});

function drawDocument(content: CertificateContent): Promise<Buffer> {
  const document = new PDFDocument({
    autoFirstPage: false,
    lang: 'en-IN',
    displayTitle: true,
    info: {
      Title: `${AWARD_TITLES[content.award]}: ${content.studentName}`,
      Author: 'Padak',
      CreationDate: content.issuedAt,
    },
  });
  addCertificatePage(document, content);
  addReportPage(document, content);
  document.end();
  return buffer(document);
}

/** Drawing blocks the event loop, so certificates are drawn one at a time, with a delay in which other requests are served. */
export function renderCertificate(
  content: CertificateContent,
): Promise<Buffer> {
  return enqueueRender(async () => {
    await setTimeout(RENDER_DELAY_MS);
    return drawDocument(content);
  });
}
