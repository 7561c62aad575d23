import { parseMarkup, type MarkupElement } from '../markup.ts';
import { UnreadableFileError } from '../UnreadableFileError.ts';
import { convertToScript } from './scriptCharacters.ts';

const FORMAT_PREFIX = /^\s*\[(html|moodle|plain|markdown)\]/;
const INLINE_TAGS = new Set([
  '',
  'span',
  'b',
  'strong',
  'i',
  'em',
  'font',
  'code',
]);
const LINE_TAGS = new Set(['p', 'div', 'br']);

function convertHtmlNode(node: MarkupElement | string): string {
  if (typeof node === 'string') {
    return node.replace(/\s+/g, ' ');
  }
  const text = node.children.map(convertHtmlNode).join('');
  if (INLINE_TAGS.has(node.name)) {
    return text;
  }
  if (LINE_TAGS.has(node.name)) {
    return `\n${text}\n`;
  }
  const scriptText =
    (node.name === 'sup' && convertToScript(text, 'superscript')) ||
    (node.name === 'sub' && convertToScript(text, 'subscript'));
  if (!scriptText) {
    throw new UnreadableFileError(
      `The HTML element <${node.name}> cannot be kept. Rewrite that part as plain text or TeX.`,
    );
  }
  return scriptText;
}

/** Inside a formula, \n starts a macro such as \ne and is not a line break. */
function unescapeText(source: string): string {
  return source.replace(
    /\$\$.+?\$\$|\\\(.+?\\\)|\$[^$\s][^$]*\$|\\./g,
    token => (token === '\\n' ? '\n' : token.replace(/\\([\\~=#{}:])/g, '$1')),
  );
}

export function getGiftFormat(source: string): string | undefined {
  return FORMAT_PREFIX.exec(source)?.[1];
}

/** Converts GIFT source to plain text with TeX between single dollar signs. */
export function decodeGiftText(
  source: string,
  defaultFormat = 'moodle',
): string {
  const format = getGiftFormat(source) ?? defaultFormat;
  const text = unescapeText(
    source.replace(FORMAT_PREFIX, '').replaceAll('\n', ' '),
  );
  if (format === 'plain') {
    return text.trim();
  }
  const plainText =
    format === 'html'
      ? convertHtmlNode(parseMarkup(text, 'html')).replace(/ *\n\s*/g, '\n')
      : text;
  // Moodle delimits TeX with $$…$$ or \(…\).
  return plainText
    .replace(
      /\$\$(.+?)\$\$|\\\((.+?)\\\)/g,
      (_, display?: string, inline?: string) =>
        `$${(display ?? inline ?? '').trim()}$`,
    )
    .trim();
}

export function encodeGiftText(text: string): string {
  return text.replace(/[\\~=#{}:]/g, '\\$&').replaceAll('\n', '\\n');
}
