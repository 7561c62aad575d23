import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ExamCatalogue,
  ExamCatalogueSkeleton,
} from '../../components/exams/ExamCatalogue';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useCatalogue } from '../../hooks/queries/useExams';

export function ExamCatalogueScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useCatalogue();
  return (
    <Screen title={t('navigation.titles.Exams')} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<ExamCatalogueSkeleton />}>
        {catalogue => <ExamCatalogue catalogue={catalogue} />}
      </QueryView>
    </Screen>
  );
}
