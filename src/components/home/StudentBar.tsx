import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, visuallyHidden } from '../../theme';
import { StudentSwitcher } from '../account/StudentSwitcher';
import { AppText } from '../AppText';
import { NoticeBell } from '../notices/NoticeBell';

export function StudentBar(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <AppText headingLevel={1} style={visuallyHidden}>
        {t('navigation.titles.Home')}
      </AppText>
      <StudentSwitcher />
      <NoticeBell />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
});
