import Atom from 'lucide-react-native/icons/atom';
import BookOpen from 'lucide-react-native/icons/book-open';
import Cpu from 'lucide-react-native/icons/cpu';
import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Globe from 'lucide-react-native/icons/globe';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Pencil from 'lucide-react-native/icons/pencil';
import Pi from 'lucide-react-native/icons/pi';
import Ruler from 'lucide-react-native/icons/ruler';
import Telescope from 'lucide-react-native/icons/telescope';
import { useContext, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../theme';
import { Icon } from '../Icon';
import { SidePaneWidthContext } from '../screenLayout';

const ICONS = [
  Atom,
  Ruler,
  Globe,
  Pi,
  BookOpen,
  Telescope,
  FlaskConical,
  Pencil,
  Cpu,
  Lightbulb,
  DraftingCompass,
];
const CELL_SIZE = 66;
const ICON_OFFSET_PER_ROW = 6;
const ROW_OPACITIES = [0.22, 0.14, 0.06, 0.03];

/** School doodles that fade out below the top of the screen. */
export function DoodlePattern(): ReactElement {
  const { isDark } = useTheme();
  const { top } = useSafeAreaInsets();
  const width = useWindowDimensions().width - useContext(SidePaneWidthContext);
  const columnCount = Math.round(width / CELL_SIZE);
  return (
    <View
      aria-hidden
      style={[styles.pattern, isDark && styles.dimmed, { top }]}
    >
      {ROW_OPACITIES.map((opacity, rowIndex) => (
        <View key={opacity} style={[styles.row, { opacity }]}>
          {Array.from({ length: columnCount }, (_, columnIndex) => {
            const index = rowIndex * ICON_OFFSET_PER_ROW + columnIndex;
            // The angle varies from -20° to 19°, and is the same on every render.
            const transform = [
              { translateY: columnIndex % 2 === 0 ? -7 : 7 },
              { rotate: `${((index * 17) % 40) - 20}deg` },
            ];
            return (
              <View key={columnIndex} style={{ transform }}>
                <Icon icon={ICONS[index % ICONS.length] ?? Atom} size={32} />
              </View>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pattern: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  // At full strength, light strokes compete with the grey text over them.
  dimmed: { opacity: 0.6 },
  row: {
    height: CELL_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
  },
});
