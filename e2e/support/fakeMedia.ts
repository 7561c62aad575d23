import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

export const QUIET_ROOM_DBFS = -42;

const CAMERA_FILE_NAME = 'camera.y4m';
const MICROPHONE_FILE_NAME = 'microphone.wav';
const FRAME_SIZE = { width: 640, height: 480 };
/** Drawing a faster video in software would take most of a test's CPU time. */
const FRAMES_PER_SECOND = 4;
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

/** The weights of red, green and blue in each plane of a YUV 4:2:0 frame. */
const YUV_PLANES = [
  { scale: 1, offset: 16, weights: [0.257, 0.504, 0.098] },
  { scale: 0.5, offset: 128, weights: [-0.148, -0.291, 0.439] },
  { scale: 0.5, offset: 128, weights: [0.439, -0.368, -0.071] },
];

async function renderPlane(
  svg: string,
  { scale, offset, weights }: (typeof YUV_PLANES)[number],
): Promise<Uint8Array> {
  const rgb = await sharp(Buffer.from(svg))
    .resize(FRAME_SIZE.width * scale)
    .flatten({ background: '#c9cedd' })
    .raw()
    .toBuffer();
  return new Uint8Array(rgb.length / 3).map((_, pixelIndex) =>
    weights.reduce(
      (sum, weight, channel) =>
        sum + weight * rgb.readUInt8(pixelIndex * 3 + channel),
      offset,
    ),
  );
}

/** Writes a video of one frame. Chromium loops it. */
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
  await writeFile(filePath, [
    `YUV4MPEG2 W${FRAME_SIZE.width} H${FRAME_SIZE.height} F${FRAMES_PER_SECOND}:1 Ip C420\nFRAME\n`,
    ...(await Promise.all(YUV_PLANES.map(plane => renderPlane(svg, plane)))),
  ]);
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
