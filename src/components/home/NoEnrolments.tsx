import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useExams } from '../../hooks/queries/useExams';
import { useActiveStudent } from '../../hooks/useAccount';
import { isExamForClass } from '../../services/exams/eligibility';
import { EmptyState } from '../EmptyState';

export function NoEnrolments(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { classLevel } = useActiveStudent();
  const examCount = useExams().data?.filter(exam =>
    isExamForClass(exam, classLevel),
  ).length;
  return (
    <EmptyState
      icon={Plus}
      title={t('home.empty.title')}
      message={
        examCount
          ? t('home.empty.message', { count: examCount, classLevel })
          : undefined
      }
      action={{
        label: t('home.empty.browse'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Exams' }),
      }}
    />
  );
}
