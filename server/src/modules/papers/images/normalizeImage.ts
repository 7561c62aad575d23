import { createRequire } from 'node:module';
import { renderAsync } from '@resvg/resvg-js';
import sharp, { type Sharp } from 'sharp';
import { findElements, parseMarkup, removeNamespacePrefix } from '../markup.ts';
import { UnreadableFileError } from '../UnreadableFileError.ts';

const MAX_INPUT_PIXELS = 50_000_000;
const MAX_OUTPUT_SIDE = 1280;
const SVG_PIXEL_RATIO = 3;
const MAX_PNG_BYTES = 100_000;
const SUPPORTED_FORMATS = new Set(['png', 'jpeg', 'webp', 'svg']);

// DejaVu Sans supplies the Greek letters, arrows and geometric symbols that Poppins lacks.
const FONT_FILES = [
  '@expo-google-fonts/poppins/400Regular/Poppins_400Regular.ttf',
  '@expo-google-fonts/poppins/400Regular_Italic/Poppins_400Regular_Italic.ttf',
  '@expo-google-fonts/poppins/500Medium/Poppins_500Medium.ttf',
  '@expo-google-fonts/poppins/600SemiBold/Poppins_600SemiBold.ttf',
  'dejavu-fonts-ttf/ttf/DejaVuSans.ttf',
].map(specifier => createRequire(import.meta.url).resolve(specifier));

interface Size {
  width: number;
  height: number;
}

/** `width` and `height` are the display size; an SVG's raster has more pixels, for zooming. */
export interface NormalizedImage extends Size {
  bytes: Buffer;
  contentType: 'image/png' | 'image/jpeg';
}

/** resvg would load a linked path from the server's disk, and an entity could conceal a link. */
function validateSelfContainedSvg(svg: string): void {
  const root = parseMarkup(svg, 'xml');
  const hasExternalLink = ['image', 'feImage']
    .flatMap(name => findElements(root, name))
    .flatMap(element => Object.entries(element.attributes))
    .some(
      ([name, value = '']) =>
        removeNamespacePrefix(name) === 'href' &&
        !/^data:image\/(png|jpeg);base64,/.test(value),
    );
  if (hasExternalLink || svg.includes('<!ENTITY')) {
    throw new UnreadableFileError(
      'The SVG refers to content outside itself. Export it as a PNG.',
    );
  }
}

/** sharp draws SVG text with system fonts only, which a server may not have. */
async function rasterizeSvg(svg: string, size: Size): Promise<Sharp> {
  validateSelfContainedSvg(svg);
  const longestSide = size.width >= size.height ? 'width' : 'height';
  const { pixels, width, height } = await renderAsync(svg, {
    // resvg premultiplies alpha, which changes no pixel of an opaque image.
    background: 'white',
    fitTo: {
      mode: longestSide,
      value: Math.min(size[longestSide] * SVG_PIXEL_RATIO, MAX_OUTPUT_SIDE),
    },
    font: {
      loadSystemFonts: false,
      fontFiles: FONT_FILES,
      defaultFontFamily: 'Poppins',
    },
    logLevel: 'off',
  });
  return sharp(pixels, { raw: { width, height, channels: 4 } });
}

/** Encodes a diagram as a palette PNG, and a photograph as a JPEG. */
async function encodeRaster(source: Sharp): Promise<NormalizedImage> {
  const image = source
    .autoOrient()
    .resize(MAX_OUTPUT_SIDE, MAX_OUTPUT_SIDE, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' });
  const png = await image
    .clone()
    .png({ palette: true, effort: 1, dither: 0 })
    .toBuffer({ resolveWithObject: true });
  const { width, height } = png.info;
  if (png.data.length <= MAX_PNG_BYTES) {
    return { bytes: png.data, contentType: 'image/png', width, height };
  }
  const bytes = await image.jpeg({ quality: 78, mozjpeg: true }).toBuffer();
  return { bytes, contentType: 'image/jpeg', width, height };
}

/** Converts an uploaded image to a small opaque raster without metadata. Throws UnreadableFileError. */
export async function normalizeImage(source: Buffer): Promise<NormalizedImage> {
  try {
    const { format, width, height } = await sharp(source).metadata();
    if (!SUPPORTED_FORMATS.has(format)) {
      throw new UnreadableFileError(
        `${format.toUpperCase()} images are not supported. Use PNG, JPEG, WebP or SVG.`,
      );
    }
    if (format !== 'svg') {
      return await encodeRaster(
        sharp(source, { limitInputPixels: MAX_INPUT_PIXELS }),
      );
    }
    const raster = await rasterizeSvg(source.toString(), { width, height });
    return { ...(await encodeRaster(raster)), width, height };
  } catch (error) {
    if (error instanceof UnreadableFileError) {
      throw error;
    }
    throw new UnreadableFileError(
      'The file is not a readable PNG, JPEG, WebP or SVG image of up to 50 megapixels.',
    );
  }
}
