import Bell from 'lucide-react-native/icons/bell';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveStudent } from '../../hooks/useAccount';
import { LANGUAGE_OPTIONS } from '../../i18n/languages';
import {
  THEME_PREFERENCES,
  usePreferencesStore,
} from '../../store/preferencesStore';
import { formatState } from '../../utils/indianStates';
import { getFirstName } from '../../utils/names';
import { ListCard } from '../ListCard';
import { PermissionCard } from '../notices/PermissionCard';
import { SectionHeader } from '../SectionHeader';
import { ChoiceRow } from './ChoiceRow';
import { StudentPreferenceRow } from './StudentPreferenceRow';

export function PreferencesSection(): ReactElement {
  const { t } = useTranslation();
  const student = useActiveStudent();
  const { language, setLanguage, theme, setTheme } = usePreferencesStore();
  const themeOptions = THEME_PREFERENCES.map(value => ({
    value,
    label: t(`settings.themes.${value}`),
  }));
  return (
    <>
      <SectionHeader title={t('settings.preferences')} />
      <PermissionCard />
      <ListCard>
        <StudentPreferenceRow
          preference="notifyEnabled"
          icon={Bell}
          title={t('settings.notifications')}
          subtitle={t('settings.notificationsHint', {
            name: getFirstName(student.name),
          })}
        />
        <StudentPreferenceRow
          preference="showNameOnLeaderboard"
          icon={Trophy}
          title={t('settings.leaderboardName')}
          subtitle={t('settings.leaderboardNameHint', {
            state: formatState(student.state),
          })}
        />
        <ChoiceRow
          icon={Languages}
          title={t('settings.language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={setLanguage}
        />
        <ChoiceRow
          icon={SunMoon}
          title={t('settings.theme')}
          options={themeOptions}
          value={theme}
          onChange={setTheme}
        />
      </ListCard>
    </>
  );
}
