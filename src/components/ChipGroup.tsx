import type { ReactElement } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, radius, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
}

interface ChipGroupProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Keeps the chips on one scrolling line. By default they wrap. */
  isScrollable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A single choice among a few options, such as a filter. */
export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isScrollable = false,
  style,
}: ChipGroupProps<Value>): ReactElement {
  const styles = useStyles();
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, isScrollable ? styles.line : styles.wrapped, style]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <AppText
                variant="smallLabel"
                color={isSelected ? 'onInverse' : 'text'}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
  if (!isScrollable) {
    return chips;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  group: { flexDirection: 'row', columnGap: spacing.sm },
  line: { paddingHorizontal: spacing.lg },
  wrapped: { flexWrap: 'wrap' },
  target: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  chip: {
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: {
    borderColor: colors.inverseSurface,
    backgroundColor: colors.inverseSurface,
  },
}));
