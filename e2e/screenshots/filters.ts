import { parseArgs } from 'node:util';

export const HEIGHT_BY_WIDTH = {
  320: 568,
  360: 640,
  390: 844,
  768: 1024,
  1280: 800,
};

const WIDTHS = [320, 360, 390, 768, 1280] as const;
const LANGUAGES = ['en', 'hi'] as const;
const THEMES = ['light', 'dark'] as const;

export type Width = (typeof WIDTHS)[number];
export type Language = (typeof LANGUAGES)[number];

export interface Filters {
  sceneName: RegExp;
  widths: Width[];
  languages: Language[];
  themes: (typeof THEMES)[number][];
}

/** Returns the `allowedValues` named in the comma-separated `list`, or all of them without one. */
function selectValues<Value>(
  allowedValues: readonly Value[],
  list = allowedValues.join(),
): Value[] {
  return list.split(',').map(name => {
    const value = allowedValues.find(allowed => String(allowed) === name);
    if (value === undefined) {
      throw new Error(`"${name}" is not one of ${allowedValues.join(', ')}`);
    }
    return value;
  });
}

export function parseFilters(args: string[]): Filters {
  const option = { type: 'string' } as const;
  const { values } = parseArgs({
    args,
    options: { scene: option, width: option, language: option, theme: option },
  });
  return {
    sceneName: new RegExp(values.scene ?? ''),
    widths: selectValues(WIDTHS, values.width),
    languages: selectValues(LANGUAGES, values.language),
    themes: selectValues(THEMES, values.theme),
  };
}
