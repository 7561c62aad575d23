import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LANGUAGE_OPTIONS } from '../../i18n/languages';
import { usePreferencesStore } from '../../store/preferencesStore';
import { ChipGroup } from '../ChipGroup';

export function LanguageChips(): ReactElement {
  const { t } = useTranslation();
  const { language, setLanguage } = usePreferencesStore();
  return (
    <ChipGroup
      label={t('settings.language')}
      options={LANGUAGE_OPTIONS}
      value={language}
      onChange={setLanguage}
      style={styles.chips}
    />
  );
}

const styles = StyleSheet.create({ chips: { justifyContent: 'center' } });
