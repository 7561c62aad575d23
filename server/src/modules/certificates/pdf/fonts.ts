import { createRequire } from 'node:module';

const { resolve } = createRequire(import.meta.url);

export type FontStyle = 'regular' | 'bold' | 'display' | 'displayItalic';

export interface TextRun {
  text: string;
  fontPath: string;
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

/** pdfkit shapes a string as one script in one font, so mixed text is drawn run by run. */
export function splitIntoRuns(text: string, style: FontStyle): TextRun[] {
  return text
    .split(SCRIPT_RUN_PATTERN)
    .filter(Boolean)
    .map(runText => {
      const scriptFont = SCRIPT_FONTS.find(({ pattern }) =>
        pattern.test(runText),
      );
      const scriptFontPath =
        style === 'regular' ? scriptFont?.regularPath : scriptFont?.boldPath;
      return {
        text: runText,
        fontPath: scriptFontPath ?? LATIN_FONT_PATHS[style],
      };
    });
}
