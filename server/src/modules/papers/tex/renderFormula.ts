import { MathJaxTexFont } from '@mathjax/mathjax-tex-font/js/svg.js';
import { LiteElement } from '@mathjax/src/js/adaptors/lite/Element.js';
import { liteAdaptor } from '@mathjax/src/js/adaptors/liteAdaptor.js';
import { RegisterHTMLHandler } from '@mathjax/src/js/handlers/html.js';
import { TeX } from '@mathjax/src/js/input/tex.js';
import '@mathjax/src/js/input/tex/ams/AmsConfiguration.js';
import { mathjax } from '@mathjax/src/js/mathjax.js';
import { SVG } from '@mathjax/src/js/output/svg.js';
import svgpath from 'svgpath';
import type { Formula } from '../papers.schemas.ts';
import { ALLOWED_MACROS } from './allowedMacros.ts';
import { TexError } from './TexError.ts';

const MAX_SOURCE_LENGTH = 300;
const MAX_WIDTH_EM = 30;
const MAX_HEIGHT_EM = 8;
const UNITS_PER_EM = 1000;

const adaptor = liteAdaptor();
RegisterHTMLHandler(adaptor);

const mathDocument = mathjax.document('', {
  InputJax: new TeX({
    packages: ['base', 'ams'],
    formatError: (_jax: unknown, error: { message: string }) => {
      throw new TexError(`${error.message}.`);
    },
  }),
  OutputJax: new SVG({
    fontData: MathJaxTexFont,
    fontCache: 'none',
    linebreaks: { inline: false },
  }),
});

interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

function validateSource(source: string): void {
  if (source.length > MAX_SOURCE_LENGTH) {
    throw new TexError(`It is longer than ${MAX_SOURCE_LENGTH} characters.`);
  }
  for (const [token, macro] of source.matchAll(/\\([a-z]+)|\\.|%/gi)) {
    if (token === '%') {
      throw new TexError('% hides the rest of a formula. Write \\% instead.');
    }
    if (token === '\\\\') {
      throw new TexError('It cannot contain a line break.');
    }
    if (macro && !ALLOWED_MACROS.has(macro)) {
      throw new TexError(`The command \\${macro} is not supported.`);
    }
  }
}

function readNumber(element: LiteElement, attribute: string): number {
  return Number(adaptor.getAttribute(element, attribute) ?? 0);
}

function readViewBox(element: LiteElement): Box {
  const viewBox: string = adaptor.getAttribute(element, 'viewBox');
  const [x = 0, y = 0, width = 0, height = 0] = viewBox.split(' ').map(Number);
  return { x, y, width, height };
}

/** Clips by clamping every point, which is exact for MathJax's straight extenders. */
function clipPath(pathData: string, box: Box): string {
  const path = svgpath(pathData).abs().unshort();
  return path.segments
    .map(([command, ...coordinates]) => {
      const clamped = coordinates.map((value, index) =>
        command === 'V' || index % 2 === 1
          ? Math.min(Math.max(value, box.y), box.y + box.height)
          : Math.min(Math.max(value, box.x), box.x + box.width),
      );
      return command + clamped.join(' ');
    })
    .join('');
}

function collectChildPaths(element: LiteElement): string[] {
  return element.children
    .filter(child => child instanceof LiteElement)
    .flatMap(child => {
      const transform = adaptor.getAttribute(child, 'transform') ?? '';
      return collectPaths(child).map(pathData =>
        svgpath(pathData).transform(transform).toString(),
      );
    });
}

/** Reduces an element to outlines, so that no element or attribute from MathJax is emitted. */
function collectPaths(element: LiteElement): string[] {
  const x = readNumber(element, 'x');
  const y = readNumber(element, 'y');
  switch (element.kind) {
    case 'g':
      return collectChildPaths(element);
    case 'path':
      return [adaptor.getAttribute(element, 'd')];
    case 'rect': {
      const width = readNumber(element, 'width');
      const height = readNumber(element, 'height');
      return [`M${x} ${y}h${width}v${height}h${-width}z`];
    }
    case 'svg': {
      const viewBox = readViewBox(element);
      return collectChildPaths(element).map(pathData =>
        svgpath(clipPath(pathData, viewBox))
          .translate(x - viewBox.x, y - viewBox.y)
          .toString(),
      );
    }
    default:
      throw new TexError(
        `"${adaptor.textContent(element)}" cannot be drawn in a formula. Put it outside the $ signs.`,
      );
  }
}

/** Renders inline TeX. Throws TexError when `source` is invalid or exceeds a limit. */
export function renderFormula(source: string): Formula {
  validateSource(source);
  const container = mathDocument.convert(source, { display: false });
  const root = adaptor.firstChild(container) as LiteElement;
  const { x, y, width, height } = readViewBox(root);
  if (
    width > MAX_WIDTH_EM * UNITS_PER_EM ||
    height > MAX_HEIGHT_EM * UNITS_PER_EM
  ) {
    throw new TexError('It is too large for a phone. Split it into parts.');
  }

  // Relative coordinates make repeated glyphs identical, so they compress well.
  const paths = collectChildPaths(root)
    .filter(pathData => pathData !== '')
    .map(pathData => svgpath(pathData).rel().round(0).toString())
    .map(pathData => `<path fill="currentColor" d="${pathData}"/>`);
  if (paths.length === 0 || width <= 0) {
    throw new TexError('It is empty.');
  }
  return {
    svg: `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${x} ${y} ${width} ${height}">${paths.join('')}</svg>`,
    widthEm: Math.round(width) / UNITS_PER_EM,
    heightEm: Math.round(height) / UNITS_PER_EM,
    depthEm: Math.round(y + height) / UNITS_PER_EM,
  };
}
