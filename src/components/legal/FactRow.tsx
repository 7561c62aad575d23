import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useTheme, type Tone } from '../../theme';
import { AppText } from '../AppText';
import { IconTile } from '../IconTile';

interface FactRowProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  text: string;
}

/** A heading and a paragraph beside an icon, as a row of a `ListCard`. */
export function FactRow({
  icon,
  tone,
  title,
  text,
}: FactRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <IconTile icon={icon} size={40} {...colors.tones[tone]} />
      <View style={styles.text}>
        <AppText variant="label" headingLevel={2}>
          {title}
        </AppText>
        <AppText color="secondaryText">{text}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: 14 },
  text: { flex: 1, gap: 2 },
});
