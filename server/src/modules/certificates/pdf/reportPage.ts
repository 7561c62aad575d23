import type { ResultOverview } from '../../results/results.schemas.ts';
import { drawMedal, drawQrCode } from './artwork.ts';
import { COLORS } from './colors.ts';
import {
  describeFigures,
  formatDate,
  formatNumber,
  type CertificateContent,
  type Figure,
} from './content.ts';
import { drawText } from './text.ts';

const LEFT = 44;
const RIGHT = 551;
const CONTENT_WIDTH = RIGHT - LEFT;
const TILE_GAP = 10;
const TILE_WIDTH = (CONTENT_WIDTH - 2 * TILE_GAP) / 3;
const CHART_HEIGHT = 66;
const SECTIONS_HEIGHT = 168;
const MAX_SECTION_ROW_HEIGHT = 30;
const BAR_LEFT = 220;
const BAR_WIDTH = 200;

function drawHeader(
  document: PDFKit.PDFDocument,
  { studentName, school, award, stats }: CertificateContent,
): void {
  document.roundedRect(LEFT, 36, CONTENT_WIDTH, 76, 12).fill(COLORS.navy);
  document.roundedRect(LEFT + 14, 50, 48, 48, 11).fill(COLORS.white);
  drawMedal(document, LEFT + 20, 56, 36, award);
  drawText(document, 'Score report', LEFT + 76, 73, {
    size: 22,
    font: 'display',
    color: COLORS.white,
  });
  const examLine = `${stats.examTitle}  ·  Class ${stats.classLevel}  ·  ${formatDate(stats.takenAt)}`;
  drawText(document, examLine, LEFT + 76, 93, {
    size: 10.5,
    color: COLORS.gold,
    maxWidth: CONTENT_WIDTH - 92,
  });
  drawText(document, studentName, LEFT, 147, {
    size: 19,
    font: 'display',
    maxWidth: CONTENT_WIDTH,
  });
  drawText(document, `${school}, ${stats.state}`, LEFT, 167, {
    size: 10.5,
    color: COLORS.grey,
    maxWidth: CONTENT_WIDTH,
  });
}

function drawTiles(
  document: PDFKit.PDFDocument,
  figures: Figure[],
  y: number,
  fillColor: string,
): void {
  figures.forEach(({ value, label, detail }, index) => {
    const x = LEFT + index * (TILE_WIDTH + TILE_GAP);
    const maxWidth = TILE_WIDTH - 24;
    document.roundedRect(x, y, TILE_WIDTH, 72, 10).fill(fillColor);
    drawText(document, label, x + 12, y + 19, {
      size: 9.5,
      font: 'bold',
      color: COLORS.grey,
      maxWidth,
    });
    drawText(document, value, x + 12, y + 45, {
      size: 23,
      font: 'bold',
      maxWidth,
    });
    drawText(document, detail, x + 12, y + 61, {
      size: 9,
      color: COLORS.grey,
      maxWidth,
    });
  });
}

function drawHeading(
  document: PDFKit.PDFDocument,
  title: string,
  note: string,
  y: number,
): void {
  drawText(document, title, LEFT, y, { size: 12.5, font: 'bold' });
  drawText(document, note, RIGHT, y, {
    size: 9.5,
    color: COLORS.grey,
    align: 'right',
  });
  document
    .moveTo(LEFT, y + 8)
    .lineTo(RIGHT, y + 8)
    .lineWidth(0.6)
    .stroke(COLORS.lightGrey);
}

function drawDistribution(
  document: PDFKit.PDFDocument,
  { distribution, score, topperScore, averageScore }: ResultOverview,
  y: number,
): void {
  drawHeading(
    document,
    'How everyone scored',
    `Top score ${formatNumber(topperScore)}  ·  Average ${formatNumber(averageScore)}`,
    y,
  );
  const baseline = y + 32 + CHART_HEIGHT;
  const columnWidth = CONTENT_WIDTH / distribution.length;
  const largestCount = Math.max(...distribution.map(({ count }) => count));
  distribution.forEach(({ fromScore, toScore, count }, index) => {
    const centerX = LEFT + (index + 0.5) * columnWidth;
    const height = 1 + (count / largestCount) * CHART_HEIGHT;
    const isOwn = fromScore <= score && score < toScore;
    document
      .rect(
        centerX - columnWidth / 2 + 2,
        baseline - height,
        columnWidth - 4,
        height,
      )
      .fill(isOwn ? COLORS.amber : COLORS.lightGrey);
    // A bin of several scores is labelled at its lower edge.
    const labelX =
      toScore - fromScore > 1 ? centerX - columnWidth / 2 : centerX;
    drawText(document, String(fromScore), labelX, baseline + 12, {
      size: 8,
      color: COLORS.grey,
      align: 'center',
    });
    if (isOwn) {
      drawText(document, 'You', centerX, baseline - height - 5, {
        size: 9.5,
        font: 'bold',
        align: 'center',
      });
    }
  });
}

/** Returns the `y` below the last row. Rows shrink so that any number of sections fits the page. */
function drawSections(
  document: PDFKit.PDFDocument,
  { sectionScores }: ResultOverview,
  y: number,
): number {
  drawHeading(
    document,
    'Sections',
    'The line on each bar marks the average',
    y,
  );
  const rowHeight = Math.min(
    MAX_SECTION_ROW_HEIGHT,
    SECTIONS_HEIGHT / sectionScores.length,
  );
  const size = Math.min(10.5, rowHeight * 0.8);
  const barHeight = size * 0.8;
  sectionScores.forEach(({ name, score, maxScore, averageScore }, index) => {
    const baseline = y + 16 + (index + 0.5) * rowHeight;
    const barTop = baseline - barHeight;
    const toWidth = (marks: number | null): number =>
      marks && marks > 0 ? (marks / maxScore) * BAR_WIDTH : 0;
    drawText(document, name, LEFT, baseline, {
      size,
      maxWidth: BAR_LEFT - LEFT - 10,
    });
    document
      .roundedRect(BAR_LEFT, barTop, BAR_WIDTH, barHeight, barHeight / 2)
      .fill(COLORS.muted);
    if (score > 0) {
      document
        .roundedRect(BAR_LEFT, barTop, toWidth(score), barHeight, barHeight / 2)
        .fill(COLORS.amber);
    }
    document
      .rect(
        BAR_LEFT + toWidth(averageScore) - 0.7,
        barTop - 2,
        1.4,
        barHeight + 4,
      )
      .fill(COLORS.navy);
    drawText(
      document,
      `${formatNumber(score)} / ${formatNumber(maxScore)}`,
      RIGHT - 72,
      baseline,
      { size, font: 'bold', align: 'right', maxWidth: 54 },
    );
    drawText(
      document,
      `average ${formatNumber(averageScore)}`,
      RIGHT,
      baseline,
      { size: size * 0.85, color: COLORS.grey, align: 'right', maxWidth: 64 },
    );
  });
  return y + 12 + sectionScores.length * rowHeight;
}

function drawFindings(
  document: PDFKit.PDFDocument,
  { findings: { strength, weakSections, missedQuestionIds } }: ResultOverview,
  y: number,
): void {
  const weakNames = weakSections.map(({ name, topics }) =>
    topics.length > 0
      ? `${name} (${topics.map(topic => topic.name).join(', ')})`
      : name,
  );
  const generalStep =
    missedQuestionIds.length > 0
      ? 'The questions in My mistakes, in the Padak app'
      : 'Nothing: every answer was right';
  const rows = [
    ...(strength
      ? [
          {
            label: 'Strongest in',
            text: `${strength.name}, with ${strength.correct} of ${strength.questionCount} right`,
            color: COLORS.green,
          },
        ]
      : []),
    {
      label: 'Practise next',
      text: weakNames[0] ?? generalStep,
      color: COLORS.darkGold,
    },
  ];
  rows.forEach(({ label, text, color }, index) => {
    drawText(document, label, LEFT, y + index * 20, {
      size: 10.5,
      font: 'bold',
      color,
    });
    drawText(document, text, LEFT + 86, y + index * 20, {
      size: 10.5,
      maxWidth: CONTENT_WIDTH - 86,
    });
  });
}

function drawFooter(
  document: PDFKit.PDFDocument,
  { issuedAt, verificationUrl }: CertificateContent,
): void {
  const lines = [
    'The percentile is the share of candidates who scored the same or less. Equal scores share a rank.',
    'Rank in class is among the candidates from the same school.',
    `Issued by Padak on ${formatDate(issuedAt)}. Check that it is still current at`,
    verificationUrl,
  ];
  document
    .moveTo(LEFT, 742)
    .lineTo(RIGHT, 742)
    .lineWidth(0.6)
    .stroke(COLORS.lightGrey);
  lines.forEach((line, index) =>
    drawText(document, line, LEFT, 762 + index * 14, {
      size: 8.5,
      color: COLORS.grey,
      maxWidth: CONTENT_WIDTH - 72,
    }),
  );
  drawQrCode(document, verificationUrl, RIGHT - 56, 752, 56);
}

export function addReportPage(
  document: PDFKit.PDFDocument,
  content: CertificateContent,
): void {
  const { stats } = content;
  const { score, percentile, accuracy, rankNational, rankState, rankClass } =
    describeFigures(stats);
  document.addPage({ size: 'A4', margin: 0 });
  drawHeader(document, content);
  drawTiles(document, [score, percentile, accuracy], 184, COLORS.cream);
  drawTiles(document, [rankNational, rankState, rankClass], 266, COLORS.muted);
  drawDistribution(document, stats, 366);
  const sectionsBottom = drawSections(document, stats, 508);
  drawFindings(document, stats, sectionsBottom + 22);
  drawFooter(document, content);
}
