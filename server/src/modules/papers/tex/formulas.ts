import { setImmediate } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import type { Formula, Formulas } from '../papers.schemas.ts';
import { TexError } from './TexError.ts';

const MAX_FORMULAS_PER_TEXT = 40;

/** An escaped dollar sign, or a formula with its source in group 1. Clients split text the same way. */
const TOKEN_PATTERN = /\\\$|\$([^$]+)\$/g;

const formulaCache = new LRUCache<string, Formula>({ max: 2000 });

function findFormulaSources(text: string): string[] {
  return [...text.matchAll(TOKEN_PATTERN)].flatMap(match => match[1] ?? []);
}

/** Rejects dollar signs that would pair up by accident, as in "$5 and $10". */
function validateDelimiters(text: string): void {
  for (const match of text.matchAll(TOKEN_PATTERN)) {
    const source = match[1];
    const nextCharacter = text.charAt(match.index + match[0].length);
    if (source && (/\d/.test(nextCharacter) || /^\S.*\s$/s.test(source))) {
      throw new TexError(
        `"${match[0]}" would be read as a formula. Write \\$ for a dollar sign, and leave no space before a formula's closing $.`,
      );
    }
  }
  const plainText = text.replace(TOKEN_PATTERN, '');
  if (/\$\$[^$]+\$\$/.test(text) && plainText.includes('$$')) {
    throw new TexError('Put a formula between single $ signs, not $$.');
  }
  if (/\$\S*[\\^]/.test(plainText)) {
    throw new TexError(
      'A formula has no closing $. Write \\$ for a dollar sign.',
    );
  }
}

async function renderCachedFormula(source: string): Promise<Formula> {
  const cachedFormula = formulaCache.get(source);
  if (cachedFormula) {
    return cachedFormula;
  }
  // MathJax takes 300 ms to load, and only authoring needs it.
  const { renderFormula } = await import('./renderFormula.ts');
  // Rendering is synchronous: yield, so that a large import does not block other requests.
  await setImmediate();
  try {
    const formula = renderFormula(source);
    formulaCache.set(source, formula);
    return formula;
  } catch (error) {
    if (error instanceof TexError) {
      throw new TexError(`Formula $${source.slice(0, 60)}$: ${error.message}`);
    }
    throw error;
  }
}

/** Renders every formula in `text`. Throws TexError for the first invalid one. */
export async function renderFormulas(text: string): Promise<Formulas> {
  validateDelimiters(text);
  const sources = findFormulaSources(text);
  if (sources.length > MAX_FORMULAS_PER_TEXT) {
    throw new TexError(`Use at most ${MAX_FORMULAS_PER_TEXT} formulas.`);
  }
  const formulas = new Map<string, Formula>();
  for (const source of sources) {
    formulas.set(source, await renderCachedFormula(source));
  }
  return Object.fromEntries(formulas);
}

/**
 * Selects the formulas that occur in `texts`. A question's stored formulas
 * include its explanation's, which would reveal the key.
 */
export function pickFormulas(texts: string[], formulas: Formulas): Formulas {
  const sources = new Set(texts.flatMap(findFormulaSources));
  return Object.fromEntries(
    Object.entries(formulas).filter(([source]) => sources.has(source)),
  );
}
