import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StudentList } from '../../components/account/StudentList';
import { Columns } from '../../components/Columns';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { AboutSection } from '../../components/settings/AboutSection';
import { AccountSection } from '../../components/settings/AccountSection';
import { DataSection } from '../../components/settings/DataSection';
import { PreferencesSection } from '../../components/settings/PreferencesSection';
import { ProfileCard } from '../../components/settings/ProfileCard';
import { useAccount } from '../../hooks/useAccount';
import type { TabScreenProps } from '../../navigation/types';

export function SettingsScreen({
  navigation,
}: TabScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const selectStudent = useAccount(state => state.selectStudent);
  return (
    <Screen title={t('navigation.titles.Settings')}>
      <ProfileCard />
      <Columns>
        <>
          <SectionHeader title={t('profile.children')} />
          <StudentList
            onSelect={selectStudent}
            onAdd={() => navigation.navigate('AddStudent')}
          />
          <PreferencesSection />
        </>
        <>
          <AccountSection />
          <DataSection />
          <AboutSection />
        </>
      </Columns>
    </Screen>
  );
}
