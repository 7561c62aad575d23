import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

export const QUIET_ROOM_DBFS = -42;

/** Chromium's fake camera repeats a single JPEG whose name ends in .mjpeg. */
const CAMERA_FILE_NAME = 'camera.mjpeg';
const MICROPHONE_FILE_NAME = 'microphone.wav';
const FRAME_SIZE = { width: 640, height: 480 };
const SAMPLE_RATE = 48_000;
const TONE_HZ = 440;

function drawFace(centerX: number, skinColor: string): string {
  const drawEye = (x: number): string => `
    <path d="M${x - 22} -42 q22 -14 44 0" stroke="#2b1b12" stroke-width="7" fill="none"/>
    <ellipse cx="${x}" cy="-16" rx="18" ry="10" fill="#fff"/>
    <circle cx="${x}" cy="-16" r="9" fill="#2b1b12"/>`;
  return `
    <g transform="translate(${centerX} 220)">
      <ellipse cy="270" rx="150" ry="130" fill="#3b5998"/>
      <rect x="-34" y="80" width="68" height="80" rx="20" fill="${skinColor}"/>
      <ellipse cy="-34" rx="98" ry="106" fill="#1d130d"/>
      <ellipse cy="8" rx="88" ry="112" fill="${skinColor}" stroke="#0003" stroke-width="3"/>
      ${drawEye(-36)}${drawEye(36)}
      <path d="M-4 -8 l-12 44 q16 12 32 0" stroke="#0006" stroke-width="5" fill="none"/>
      <path d="M-32 68 q32 -10 64 0 q-32 26 -64 0" fill="#8c3b36"/>
    </g>`;
}

async function writeCameraFrame(
  filePath: string,
  faceCount: number,
): Promise<void> {
  const faces = Array.from({ length: faceCount }, (_, index) =>
    drawFace(
      (FRAME_SIZE.width * (index + 0.5)) / faceCount,
      index === 0 ? '#c68e63' : '#a9714b',
    ),
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${FRAME_SIZE.width}" height="${FRAME_SIZE.height}">${faces.join('')}</svg>`;
  await sharp(Buffer.from(svg))
    .flatten({ background: '#c9cedd' })
    .jpeg()
    .toFile(filePath);
}

/** Writes one second of a sine tone with the given RMS level, as 16-bit mono WAV. Chromium loops it. */
async function writeTone(filePath: string, levelDbfs: number): Promise<void> {
  const amplitude = Math.SQRT2 * 10 ** (levelDbfs / 20) * 32_767;
  const samples = Int16Array.from(
    { length: SAMPLE_RATE },
    (_, index) =>
      amplitude * Math.sin((2 * Math.PI * TONE_HZ * index) / SAMPLE_RATE),
  );
  const format = {
    pcm: 1,
    channelCount: 1,
    bytesPerSample: 2,
    bitsPerSample: 16,
  };
  await writeFile(
    filePath,
    [
      'RIFF',
      Uint32Array.of(36 + samples.byteLength),
      'WAVEfmt ',
      Uint32Array.of(16),
      Uint16Array.of(format.pcm, format.channelCount),
      Uint32Array.of(SAMPLE_RATE, SAMPLE_RATE * format.bytesPerSample),
      Uint16Array.of(format.bytesPerSample, format.bitsPerSample),
      'data',
      Uint32Array.of(samples.byteLength),
      samples,
    ].map(part => (typeof part === 'string' ? part : Buffer.from(part.buffer))),
  );
}

/** The fake devices read these files each time a page opens them. */
export async function writeFakeMedia(
  directory: string,
  faceCount = 1,
  toneDbfs = QUIET_ROOM_DBFS,
): Promise<void> {
  await mkdir(directory, { recursive: true });
  await writeCameraFrame(path.join(directory, CAMERA_FILE_NAME), faceCount);
  await writeTone(path.join(directory, MICROPHONE_FILE_NAME), toneDbfs);
}

export function listFakeMediaArguments(directory: string): string[] {
  return [
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${path.join(directory, CAMERA_FILE_NAME)}`,
    `--use-file-for-fake-audio-capture=${path.join(directory, MICROPHONE_FILE_NAME)}`,
  ];
}
