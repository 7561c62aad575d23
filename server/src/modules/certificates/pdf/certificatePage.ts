import {
  drawGuillocheBand,
  drawLaurel,
  drawMedal,
  drawQrCode,
  drawRosette,
} from './artwork.ts';
import { COLORS } from './colors.ts';
import {
  AWARD_TITLES,
  describeFigures,
  formatDate,
  type CertificateContent,
} from './content.ts';
import { drawText, type TextStyle } from './text.ts';

/** Leaves the margin that a home printer cannot print on. */
const FRAME_INSET = 16;
const FRAME_WIDTH = 20;
const MAX_LINE_WIDTH = 640;
const FIGURE_WIDTH = 136;
const SIDE_COLUMN_X = 124;
const QR_CODE_SIZE = 62;

function drawFrame(document: PDFKit.PDFDocument): void {
  const { width, height } = document.page;
  const traceRectangle = (inset: number): PDFKit.PDFDocument =>
    document.rect(inset, inset, width - 2 * inset, height - 2 * inset);
  const innerInset = FRAME_INSET + FRAME_WIDTH;
  traceRectangle(FRAME_INSET).fill(COLORS.navy);
  traceRectangle(innerInset).fill(COLORS.ivory);

  const bandInset = FRAME_INSET + FRAME_WIDTH / 2;
  const corners = [
    { x: bandInset, y: bandInset, sideLength: width },
    { x: width - bandInset, y: bandInset, sideLength: height },
    { x: width - bandInset, y: height - bandInset, sideLength: width },
    { x: bandInset, y: height - bandInset, sideLength: height },
  ];
  corners.forEach(({ x, y, sideLength }, index) =>
    drawGuillocheBand(
      document,
      x,
      y,
      sideLength - 2 * bandInset,
      index * 90,
      5.5,
    ),
  );

  document.save();
  traceRectangle(innerInset + 10).clip();
  drawRosette(document, width / 2, height / 2, 540, 44, COLORS.paleGold);
  document.restore();
  traceRectangle(innerInset + 6)
    .lineWidth(1.6)
    .stroke(COLORS.antiqueGold);
  traceRectangle(innerInset + 10)
    .lineWidth(0.5)
    .stroke(COLORS.antiqueGold);

  for (const { x, y } of corners) {
    document
      .rect(x - FRAME_WIDTH / 2, y - FRAME_WIDTH / 2, FRAME_WIDTH, FRAME_WIDTH)
      .fill(COLORS.antiqueGold);
    drawRosette(document, x, y, 8, 4, COLORS.navy);
  }
}

function drawCenteredText(
  document: PDFKit.PDFDocument,
  text: string,
  y: number,
  style: TextStyle,
): void {
  drawText(document, text, document.page.width / 2, y, {
    align: 'center',
    maxWidth: MAX_LINE_WIDTH,
    ...style,
  });
}

function drawDivider(document: PDFKit.PDFDocument, y: number): void {
  const x = document.page.width / 2;
  document
    .moveTo(x - 200, y)
    .lineTo(x - 10, y)
    .moveTo(x + 10, y)
    .lineTo(x + 200, y)
    .lineWidth(0.7)
    .stroke(COLORS.antiqueGold);
  document
    .polygon([x - 4, y], [x, y - 4], [x + 4, y], [x, y + 4])
    .fill(COLORS.antiqueGold);
}

function drawCitation(
  document: PDFKit.PDFDocument,
  { award, studentName, school, stats }: CertificateContent,
): void {
  const centerX = document.page.width / 2;
  const caption: TextStyle = { size: 12, color: COLORS.grey };
  drawLaurel(document, centerX, 89, 40);
  drawMedal(document, centerX - 44, 33, 88, award);
  drawCenteredText(document, 'PADAK OLYMPIADS', 160, {
    size: 11,
    font: 'bold',
    color: COLORS.darkGold,
    letterSpacing: 4,
  });
  drawCenteredText(document, AWARD_TITLES[award], 208, {
    size: 42,
    font: 'display',
  });
  drawCenteredText(document, 'is proudly presented to', 240, caption);
  drawCenteredText(document, studentName, 296, {
    size: 42,
    font: 'displayItalic',
    color: COLORS.darkGold,
  });
  drawDivider(document, 320);
  drawCenteredText(document, `Class ${stats.classLevel}  ·  ${school}`, 344, {
    size: 13,
  });
  drawCenteredText(
    document,
    award === 'merit'
      ? 'for outstanding performance in the'
      : 'for taking up the challenge of the',
    378,
    caption,
  );
  drawCenteredText(document, stats.examTitle, 406, {
    size: 23,
    font: 'display',
  });
  drawCenteredText(
    document,
    `held on ${formatDate(stats.takenAt)}`,
    428,
    caption,
  );
}

function drawStanding(
  document: PDFKit.PDFDocument,
  { stats }: CertificateContent,
): void {
  const { percentile, rankNational, rankState } = describeFigures(stats);
  [percentile, rankNational, rankState].forEach(
    ({ value, label, detail }, index) => {
      const x = document.page.width / 2 + (index - 1) * FIGURE_WIDTH;
      const style = { align: 'center', maxWidth: FIGURE_WIDTH - 12 } as const;
      drawText(document, value, x, 484, { ...style, size: 24, font: 'bold' });
      drawText(document, label, x, 502, {
        ...style,
        size: 10,
        font: 'bold',
        color: COLORS.darkGold,
      });
      drawText(document, detail, x, 515, {
        ...style,
        size: 8.5,
        color: COLORS.grey,
      });
      if (index > 0) {
        document
          .moveTo(x - FIGURE_WIDTH / 2, 464)
          .lineTo(x - FIGURE_WIDTH / 2, 516)
          .lineWidth(0.5)
          .stroke(COLORS.antiqueGold);
      }
    },
  );
}

function drawIssueDetails(
  document: PDFKit.PDFDocument,
  { issuedAt, verificationUrl }: CertificateContent,
): void {
  const caption: TextStyle = { size: 8.5, color: COLORS.grey, align: 'center' };
  drawText(document, formatDate(issuedAt), SIDE_COLUMN_X, 494, {
    size: 11,
    font: 'bold',
    align: 'center',
  });
  document
    .moveTo(SIDE_COLUMN_X - 52, 502)
    .lineTo(SIDE_COLUMN_X + 52, 502)
    .lineWidth(0.5)
    .stroke(COLORS.antiqueGold);
  drawText(document, 'Date of issue', SIDE_COLUMN_X, 515, caption);

  const qrCodeX = document.page.width - SIDE_COLUMN_X;
  document
    .rect(
      qrCodeX - QR_CODE_SIZE / 2 - 8,
      430,
      QR_CODE_SIZE + 16,
      QR_CODE_SIZE + 16,
    )
    .fill(COLORS.ivory);
  drawQrCode(
    document,
    verificationUrl,
    qrCodeX - QR_CODE_SIZE / 2,
    438,
    QR_CODE_SIZE,
  );
  drawText(document, 'Scan to verify', qrCodeX, 515, caption);
}

/** A certificate of participation shows no rank: those are on the score report. */
export function addCertificatePage(
  document: PDFKit.PDFDocument,
  content: CertificateContent,
): void {
  document.addPage({ size: 'A4', layout: 'landscape', margin: 0 });
  drawFrame(document);
  drawCitation(document, content);
  if (content.award === 'merit') {
    drawStanding(document, content);
  } else {
    drawCenteredText(document, 'Every champion begins by taking part.', 494, {
      size: 16,
      font: 'displayItalic',
      color: COLORS.darkGold,
    });
  }
  drawIssueDetails(document, content);
}
