import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ExamCatalogue,
  ExamCatalogueSkeleton,
} from '../../components/exams/ExamCatalogue';
import { combineQueries, QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useEnrolments } from '../../hooks/queries/useEnrolments';
import { useExams, useSessions } from '../../hooks/queries/useExams';

export function ExamCatalogueScreen(): ReactElement {
  const { t } = useTranslation();
  const query = combineQueries({
    exams: useExams(),
    sessions: useSessions(),
    enrolments: useEnrolments(),
  });
  return (
    <Screen title={t('navigation.titles.Exams')} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<ExamCatalogueSkeleton />}>
        {catalogue => <ExamCatalogue {...catalogue} />}
      </QueryView>
    </Screen>
  );
}
