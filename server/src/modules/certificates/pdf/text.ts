import { sumBy } from '../../results/aggregation.ts';
import { COLORS } from './colors.ts';
import { splitIntoRuns, type FontStyle } from './fonts.ts';

type Features = PDFKit.Mixins.OpenTypeFeatures[];

const ALIGNMENT_RATIOS = { left: 0, center: 0.5, right: 1 };

export interface TextStyle {
  size: number;
  font?: FontStyle;
  color?: string;
  /** Which point of the line is at `x`. */
  align?: keyof typeof ALIGNMENT_RATIOS;
  /** A wider line is set in a smaller size. */
  maxWidth?: number;
  letterSpacing?: number;
}

/** Without `features`, pdfkit shapes word by word and caches each word. With any value, it shapes the run whole. */
function getFeatures(text: string): Features | undefined {
  if (/\p{Script=Bengali}/u.test(text)) {
    // fontkit gives the vowel signs E and AI their word-initial form inside a word too, which breaks the headline.
    // It takes an object of overrides, which pdfkit passes on although its types declare only the array.
    return { init: false } as unknown as Features;
  }
  // Right-to-left words keep their order only when shaped together.
  return /\p{Script=Arabic}/u.test(text) ? [] : undefined;
}

/** Draws one line in any mix of Latin and Indian scripts, with its baseline at `y`. */
export function drawText(
  document: PDFKit.PDFDocument,
  text: string,
  x: number,
  y: number,
  style: TextStyle,
): void {
  const {
    size,
    font = 'regular',
    color = COLORS.navy,
    align = 'left',
    maxWidth = Infinity,
    letterSpacing = 0,
  } = style;
  const runs = splitIntoRuns(text, font).map(run => {
    const features = getFeatures(run.text);
    const width = document
      .font(run.fontSource, size)
      .widthOfString(run.text, { features, characterSpacing: letterSpacing });
    return { ...run, features, width };
  });
  const naturalWidth = sumBy(runs, ({ width }) => width);
  const scale = Math.min(1, maxWidth / naturalWidth);

  let runX = x - naturalWidth * scale * ALIGNMENT_RATIOS[align];
  for (const run of runs) {
    document
      .font(run.fontSource, size * scale)
      .fillColor(color)
      .text(run.text, runX, y, {
        features: run.features,
        characterSpacing: letterSpacing * scale,
        baseline: 'alphabetic',
        lineBreak: false,
      });
    runX += run.width * scale;
  }
}
