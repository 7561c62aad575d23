import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useBreakpoint, useTheme, type Tone } from '../../theme';
import { AppText } from '../AppText';
import { IconTile } from '../IconTile';

interface FactRowProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  text: string;
}

/** An icon, a heading and a paragraph, as a row of a `ListCard`. */
export function FactRow({
  icon,
  tone,
  title,
  text,
}: FactRowProps): ReactElement {
  const { colors } = useTheme();
  const { isMedium } = useBreakpoint();
  const paragraph = <AppText color="secondaryText">{text}</AppText>;
  return (
    <View style={styles.fact}>
      <View style={styles.row}>
        <IconTile icon={icon} size={40} {...colors.tones[tone]} />
        <View style={styles.text}>
          <AppText variant="label" headingLevel={2}>
            {title}
          </AppText>
          {isMedium && paragraph}
        </View>
      </View>
      {!isMedium && paragraph}
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { gap: spacing.sm, paddingVertical: 14 },
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, justifyContent: 'center', gap: 2 },
});
