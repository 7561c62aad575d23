import type { ReactElement } from 'react';
import { splitSegments } from '../../../src/utils/richText';
import type { Schemas } from '../api/types';

// As in the app: TeX's letters are smaller than Poppins' at the same size.
const FORMULA_SCALE = 1.18;

/** A mask takes the text's colour, and keeps the SVG markup out of the document. */
function FormulaImage({
  tex,
  formula,
}: {
  tex: string;
  formula: Schemas['Formula'];
}): ReactElement {
  return (
    <span
      role="img"
      aria-label={tex}
      style={{
        display: 'inline-block',
        fontSize: `${FORMULA_SCALE}em`,
        width: `${formula.widthEm}em`,
        maxWidth: '100%',
        height: `${formula.heightEm}em`,
        verticalAlign: `${-formula.depthEm}em`,
        backgroundColor: 'currentColor',
        mask: `url("data:image/svg+xml,${encodeURIComponent(formula.svg)}") center / contain no-repeat`,
      }}
    />
  );
}

/** Text whose TeX is drawn from the server's SVG. It is one element, so that a flex parent keeps its formulas inline. */
export function RichText({
  text,
  formulas,
}: {
  text: string;
  formulas: Schemas['Formulas'];
}): ReactElement {
  return (
    <span>
      {splitSegments(text).map((segment, index) => {
        if (segment.kind === 'text') {
          return segment.text;
        }
        const formula = formulas[segment.tex];
        return formula ? (
          <FormulaImage key={index} tex={segment.tex} formula={formula} />
        ) : (
          `$${segment.tex}$`
        );
      })}
    </span>
  );
}
