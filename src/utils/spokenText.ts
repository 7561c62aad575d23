import { i18n } from '../i18n';
import { splitSegments } from './richText';

const SYMBOL_COMMANDS: Partial<Record<string, string>> = {
  '+': 'plus',
  '-': 'minus',
  '=': 'equals',
  '<': 'lt',
  '>': 'gt',
  cdot: 'times',
  geq: 'ge',
  leq: 'le',
  neq: 'ne',
};

/** Commands that change only the appearance. Their argument is still read. */
const SILENT_COMMAND =
  /\\(?:left|right|displaystyle|text[a-z]*|math[a-z]+|operatorname|q?quad)(?![a-zA-Z])|\\[,;:! \\]|[~&]/g;

const ARGUMENT = String.raw`\s*(?:\{([^{}]*)\}|(\w))`;
const FRACTION = new RegExp(String.raw`\\[dt]?frac${ARGUMENT}${ARGUMENT}`, 'g');
const ROOT = new RegExp(String.raw`\\sqrt(?:\[([^\]]*)\])?${ARGUMENT}`, 'g');
const POWER = new RegExp(String.raw`\^${ARGUMENT}`, 'g');
/** A group that is no argument of a fraction, root or power. */
const PLAIN_GROUP = /(^|[\s_\d{])\{([^{}]*)\}/g;

function describeExponent(exponent: string): string {
  if (exponent === '2' || exponent === '3') {
    return i18n.t(
      exponent === '2' ? 'questions.math.squared' : 'questions.math.cubed',
    );
  }
  return i18n.t('questions.math.power', { exponent });
}

/** Brackets a sum or difference, which would be ambiguous when spoken. */
function bracketOperand(operand: string): string {
  return /.[+-]/.test(operand) ? `(${operand})` : operand;
}

/** Replaces fractions, roots and powers from the innermost outwards. */
function describeStructures(tex: string): string {
  const described = tex
    .replace(
      POWER,
      (_match, group, symbol) => ` ${describeExponent(group ?? symbol)} `,
    )
    .replace(ROOT, (_match, degree, group, symbol) => {
      const key = degree ? 'questions.math.root' : 'questions.math.squareRoot';
      return ` ${i18n.t(key, { degree, radicand: bracketOperand(group ?? symbol) })} `;
    })
    .replace(
      FRACTION,
      (_match, topGroup, topSymbol, bottomGroup, bottomSymbol) => {
        const numerator = bracketOperand(topGroup ?? topSymbol);
        const denominator = bracketOperand(bottomGroup ?? bottomSymbol);
        return ` ${i18n.t('questions.math.fraction', { numerator, denominator })} `;
      },
    )
    .replace(PLAIN_GROUP, '$1$2');
  return described === tex ? tex : describeStructures(described);
}

/** A command with no translation is read by its name. */
function describeSymbol(command: string): string {
  const key = SYMBOL_COMMANDS[command] ?? command;
  return i18n.t(`questions.math.symbols.${key}`, { defaultValue: command });
}

/** Converts `tex` to text for a screen reader. */
export function describeFormula(tex: string): string {
  const simplified = tex
    .replace(SILENT_COMMAND, ' ')
    .replace(/\^(?:\{\\circ\}|\\circ)/g, '\\degree ');
  return describeStructures(simplified)
    .replace(
      /\\([a-zA-Z]+)|[+\-=<>]/g,
      (symbol, command = symbol) => ` ${describeSymbol(command)} `,
    )
    .replace(/[\s{}_\\]+/g, ' ')
    .trim();
}

/** Returns `source` with each formula in words. */
export function getSpokenText(source: string): string {
  return splitSegments(source)
    .map(segment =>
      segment.kind === 'text' ? segment.text : describeFormula(segment.tex),
    )
    .join('');
}
