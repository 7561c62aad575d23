import { createRequire } from 'node:module';
import { openSync } from 'fontkit';

const { resolve } = createRequire(import.meta.url);

export type FontStyle = 'regular' | 'bold' | 'display' | 'displayItalic';

type FontSource = PDFKit.Mixins.PDFFontSource;

export interface TextRun {
  text: string;
  fontSource: FontSource;
}

/** Every family is under the SIL Open Font License, whose text its package carries. */
function resolveFont(family: string, variant: string): string {
  const packageName = family.toLowerCase().replaceAll(' ', '-');
  return resolve(
    `@expo-google-fonts/${packageName}/${variant}/${family.replaceAll(' ', '')}_${variant}.ttf`,
  );
}

const LATIN_FONT_PATHS: Record<FontStyle, string> = {
  regular: resolveFont('Poppins', '400Regular'),
  bold: resolveFont('Poppins', '600SemiBold'),
  display: resolveFont('Playfair Display', '700Bold'),
  displayItalic: resolveFont('Playfair Display', '600SemiBold_Italic'),
};

/** Poppins lacks the dotted letters of Mizo and of transliterated Sanskrit, such as ṭ. */
const LATIN_EXTENDED_FONT = {
  pattern: /[\u1e00-\u1eff]/u,
  regularPath: resolveFont('Playfair Display', '400Regular'),
};

/** The scripts of India's 22 scheduled languages, by Unicode script name. */
const FAMILIES_BY_SCRIPT = {
  Arabic: 'Noto Naskh Arabic',
  Bengali: 'Noto Sans Bengali',
  Devanagari: 'Noto Sans Devanagari',
  Gujarati: 'Noto Sans Gujarati',
  Gurmukhi: 'Noto Sans Gurmukhi',
  Kannada: 'Noto Sans Kannada',
  Malayalam: 'Noto Sans Malayalam',
  Meetei_Mayek: 'Noto Sans Meetei Mayek',
  Ol_Chiki: 'Noto Sans Ol Chiki',
  Oriya: 'Noto Sans Oriya',
  Tamil: 'Noto Sans Tamil',
  Telugu: 'Noto Sans Telugu',
};

const SCRIPT_FONTS = Object.entries(FAMILIES_BY_SCRIPT).map(
  ([script, family]) => {
    const character = `\\p{Script=${script}}`;
    return {
      // A run keeps its marks, its joiners and the separators between its words, so that right-to-left words stay in order.
      pattern: new RegExp(
        `${character}(?:[${character}\\p{Script=Inherited}]|[\\s\\p{Punctuation}]+(?=${character}))*`,
        'u',
      ),
      regularPath: resolveFont(family, '400Regular'),
      boldPath: resolveFont(family, '600SemiBold'),
    };
  },
);

const SCRIPT_RUN_PATTERN = new RegExp(
  `(${SCRIPT_FONTS.map(({ pattern }) => pattern.source).join('|')})`,
  'u',
);

function selectFontPath(runText: string, style: FontStyle): string {
  const matchesRun = ({ pattern }: { pattern: RegExp }): boolean =>
    pattern.test(runText);
  const fontPath =
    style === 'regular'
      ? [...SCRIPT_FONTS, LATIN_EXTENDED_FONT].find(matchesRun)?.regularPath
      : SCRIPT_FONTS.find(matchesRun)?.boldPath;
  return fontPath ?? LATIN_FONT_PATHS[style];
}

const fontsByPath = new Map<string, FontSource>();

/** Documents share each parsed font, because decoding its layout tables costs more than drawing a certificate. */
function loadFont(fontPath: string): FontSource {
  // pdfkit accepts a fontkit font, which its types do not declare yet.
  const font =
    fontsByPath.get(fontPath) ?? (openSync(fontPath) as unknown as FontSource);
  fontsByPath.set(fontPath, font);
  return font;
}

/** pdfkit shapes a string as one script in one font, so mixed text is drawn run by run. */
export function splitIntoRuns(text: string, style: FontStyle): TextRun[] {
  return text
    .split(SCRIPT_RUN_PATTERN)
    .filter(Boolean)
    .map(runText => ({
      text: runText,
      fontSource: loadFont(selectFontPath(runText, style)),
    }));
}
