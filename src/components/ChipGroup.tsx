import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, radius, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { SelectionScrollView, useSelectionRef } from './SelectionScrollView';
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

export interface ChoiceProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

function Chip({ label, isSelected, onPress }: ChoiceProps): ReactElement {
  const styles = useStyles();
  const selectionRef = useSelectionRef(isSelected);
  return (
    <Touchable
      ref={selectionRef}
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <AppText variant="smallLabel" color={isSelected ? 'onInverse' : 'text'}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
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
      {options.map(option => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (!isScrollable) {
    return chips;
  }
  return (
    <SelectionScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
    >
      {chips}
    </SelectionScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  group: { flexDirection: 'row', columnGap: spacing.sm },
  line: { paddingHorizontal: spacing.lg },
  wrapped: { flexWrap: 'wrap' },
  target: {
    flexShrink: 1,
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
