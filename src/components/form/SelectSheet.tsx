import Check from 'lucide-react-native/icons/check';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, radius, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import type { ChoiceOption, ChoiceProps } from '../ChipGroup';
import { Icon } from '../Icon';
import { SelectionScrollView, useSelectionRef } from '../SelectionScrollView';
import { Sheet } from '../Sheet';
import { Touchable } from '../Touchable';
import { TextBox } from './TextBox';

interface SelectSheetProps<Value> {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  options: readonly ChoiceOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  isSearchable?: boolean;
}

function OptionRow({ label, isSelected, onPress }: ChoiceProps): ReactElement {
  const styles = useStyles();
  const selectionRef = useSelectionRef(isSelected);
  return (
    <Touchable
      ref={selectionRef}
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <AppText variant={isSelected ? 'button' : 'lead'} style={styles.label}>
        {label}
      </AppText>
      {isSelected && <Icon icon={Check} />}
    </Touchable>
  );
}

/** A single choice among up to a few dozen options. Choosing one closes the sheet. */
export function SelectSheet<Value extends string | number>({
  isVisible,
  onClose,
  title,
  options,
  value,
  onChange,
  isSearchable = false,
}: SelectSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  const searchTerm = searchText.trim().toLowerCase();
  // The value is searched too, so that Latin letters find an option with a Hindi label.
  const matches = options.filter(option =>
    `${option.label} ${option.value}`.toLowerCase().includes(searchTerm),
  );
  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      onHidden={() => setSearchText('')}
      title={title}
      isScrollable={false}
    >
      {isSearchable && (
        <TextBox
          aria-label={t('common.search')}
          placeholder={t('common.search')}
          prefix={<Icon icon={Search} />}
          autoCorrect={false}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <SelectionScrollView
        keyboardShouldPersistTaps="handled"
        style={isSearchable && styles.searchResults}
      >
        <View role="radiogroup" aria-label={title}>
          {matches.map(option => (
            <OptionRow
              key={option.value}
              label={option.label}
              isSelected={option.value === value}
              onPress={() => {
                onChange(option.value);
                onClose();
              }}
            />
          ))}
        </View>
        {matches.length === 0 && (
          <AppText
            color="secondaryText"
            align="center"
            style={styles.noMatches}
          >
            {t('common.noMatches')}
          </AppText>
        )}
      </SelectionScrollView>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // A fixed height keeps the search box still while the matches change.
  searchResults: { height: 420 },
  option: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  selectedOption: { backgroundColor: colors.selectedSurface },
  label: { flex: 1 },
  noMatches: { padding: spacing.xl },
}));
