import QRCode from 'qrcode';
import type { Award } from '../../results/results.schemas.ts';
import { COLORS } from './colors.ts';

const MEDAL_VIEW_SIZE = 64;
const LEAF_PATH = 'M0 0C3.6 -3 3.6 -9 0 -13C-3.6 -9 -3.6 -3 0 0Z';
const LEAF_PAIR_COUNT = 8;
const WAVE_LENGTH = 21;
const WAVE_COUNT = 3;

/** The app's medal, in a square of `size` whose top left corner is at `x`, `y`. */
export function drawMedal(
  document: PDFKit.PDFDocument,
  x: number,
  y: number,
  size: number,
  award: Award,
): void {
  const [rimColor, faceColor] =
    award === 'merit'
      ? [COLORS.amber, COLORS.gold]
      : [COLORS.darkSilver, COLORS.silver];
  document
    .save()
    .translate(x, y)
    .scale(size / MEDAL_VIEW_SIZE);
  document.path('M15 2h12l9 23H24z').fill(COLORS.indigo);
  document.path('M49 2H37l-9 23h12z').fill(COLORS.lightNavy);
  document.circle(32, 41, 21).fill(rimColor);
  document.circle(32, 41, 15.5).fill(faceColor);
  document
    .path(
      'M32 31L35 37.4L42 38.3L36.9 43.1L38.2 50L32 46.6L25.8 50L27.1 43.1L22 38.3L29 37.4Z',
    )
    .fill(COLORS.navy);
  document.restore();
}

/** Two laurel branches that rise from below the centre `x`, `y`. */
export function drawLaurel(
  document: PDFKit.PDFDocument,
  x: number,
  y: number,
  radius: number,
): void {
  for (const side of [-1, 1]) {
    for (let pairIndex = 0; pairIndex < LEAF_PAIR_COUNT; pairIndex += 1) {
      for (const leafAngle of [-112, -52]) {
        document.save().translate(x, y).scale(side, 1);
        document
          .rotate(8 + pairIndex * 15)
          .translate(0, radius)
          .rotate(leafAngle)
          .scale(1 - pairIndex * 0.03);
        document.path(LEAF_PATH).fill(COLORS.antiqueGold).restore();
      }
    }
  }
}

/** Interlaced waves along a line that starts at `x`, `y` and runs in the direction `angle`, in degrees. */
export function drawGuillocheBand(
  document: PDFKit.PDFDocument,
  x: number,
  y: number,
  length: number,
  angle: number,
  amplitude: number,
): void {
  document
    .save()
    .translate(x, y)
    .rotate(angle)
    .rect(0, -2 * amplitude, length, 4 * amplitude)
    .clip();
  for (let waveIndex = 0; waveIndex < WAVE_COUNT; waveIndex += 1) {
    const startX = (-waveIndex * WAVE_LENGTH) / WAVE_COUNT;
    // One cubic curve with control points at ±2√3 times the amplitude approximates a period of a sine.
    const controlY = 2 * Math.sqrt(3) * amplitude;
    document.moveTo(startX, 0);
    for (let waveX = startX; waveX < length; waveX += WAVE_LENGTH) {
      document.bezierCurveTo(
        waveX + WAVE_LENGTH * 0.45,
        -controlY,
        waveX + WAVE_LENGTH * 0.55,
        controlY,
        waveX + WAVE_LENGTH,
        0,
      );
    }
  }
  document.lineWidth(0.5).stroke(COLORS.antiqueGold).restore();
}

/** A flower of overlapping ellipses, as on a banknote. */
export function drawRosette(
  document: PDFKit.PDFDocument,
  x: number,
  y: number,
  radius: number,
  ellipseCount: number,
  color: string,
): void {
  document.save().translate(x, y).lineWidth(0.5);
  for (let index = 0; index < ellipseCount; index += 1) {
    document
      .rotate(180 / ellipseCount)
      .ellipse(0, 0, radius, radius * 0.56)
      .stroke(color);
  }
  document.restore();
}

/** A QR code that is also a link. It needs a light margin around it. */
export function drawQrCode(
  document: PDFKit.PDFDocument,
  url: string,
  x: number,
  y: number,
  size: number,
): void {
  const { modules } = QRCode.create(url);
  document
    .save()
    .translate(x, y)
    .scale(size / modules.size);
  modules.data.forEach((isDark, index) => {
    if (isDark) {
      document.rect(
        index % modules.size,
        Math.floor(index / modules.size),
        1,
        1,
      );
    }
  });
  document.fill(COLORS.navy).restore().link(x, y, size, size, url);
}
