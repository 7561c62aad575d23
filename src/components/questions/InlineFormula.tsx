import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import type { Schemas } from '../../services/api';
import { useTheme } from '../../theme';
import { describeFormula } from '../../utils/spokenText';

/** TeX's font has a smaller x-height than Poppins. */
const FORMULA_SCALE = 1.18;
/** In thousandths of an em. It brings TeX's thin glyphs near the weight of the text. */
const GLYPH_STROKE_WIDTH = 20;
const LINE_CLEARANCE = 3;

interface InlineFormulaProps {
  tex: string;
  formula: Schemas['Formula'];
  fontSize: number;
}

/** A formula that is wider than its line is scaled down. */
export function InlineFormula({
  tex,
  formula,
  fontSize,
}: InlineFormulaProps): ReactElement {
  const { colors } = useTheme();
  const emSize = fontSize * FORMULA_SCALE;
  const height = formula.heightEm * emSize;
  const depth = formula.depthEm * emSize;
  // The baseline of a box with no in-flow child is its bottom edge, in Yoga and in CSS.
  // So the box ends at the formula's baseline, and the drawing extends into the margin.
  const boxStyle = {
    width: formula.widthEm * emSize,
    height: height - depth,
    marginBottom: depth + LINE_CLEARANCE,
  };
  return (
    <View
      role="img"
      aria-label={describeFormula(tex)}
      style={[styles.box, boxStyle]}
    >
      <View style={styles.drawing}>
        <SvgXml
          xml={formula.svg}
          color={colors.text}
          stroke={colors.text}
          strokeWidth={GLYPH_STROKE_WIDTH}
          width="100%"
          height={height}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexShrink: 1, marginTop: LINE_CLEARANCE },
  drawing: { position: 'absolute', top: 0, right: 0, left: 0 },
});
