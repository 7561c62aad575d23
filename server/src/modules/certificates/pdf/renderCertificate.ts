import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { addCertificatePage } from './certificatePage.ts';
import { AWARD_TITLES, type CertificateContent } from './content.ts';
import { addReportPage } from './reportPage.ts';

export function renderCertificate(
  content: CertificateContent,
): Promise<Buffer> {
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
