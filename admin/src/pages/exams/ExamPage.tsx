import { Tabs } from '@mantine/core';
import { CircleDashed } from 'lucide-react';
import type { ReactElement } from 'react';
import { api } from '../../api/client';
import type { Schemas } from '../../api/types';
import { NotFoundPage } from '../../components/MessagePages';
import { Page } from '../../components/Page';
import { PageQueryView, QueryView } from '../../components/QueryView';
import { useRouteParam } from '../../hooks/useRouteParam';
import {
  classLevelFilterSchema,
  useUrlFilters,
} from '../../hooks/useUrlFilters';
import { formatClassRange, listClassLevels } from '../../utils/classLevels';
import { joinParts } from '../../utils/formatText';
import { ExamActions } from './ExamActions';
import { SyllabusEditor } from './SyllabusEditor';

function SyllabusTabs({ exam }: { exam: Schemas['Exam'] }): ReactElement {
  const [{ classLevel = exam.minClass }, setFilters] = useUrlFilters({
    classLevel: classLevelFilterSchema.min(exam.minClass).max(exam.maxClass),
  });
  // The editor copies its initial values once, so it must not start from a cached response.
  const syllabiQuery = api.useQuery(
    'get',
    '/admin/exams/{id}/syllabi',
    { params: { path: { id: exam.id } } },
    { gcTime: 0 },
  );
  return (
    <QueryView query={syllabiQuery}>
      {({ items }) => {
        const syllabi = items.filter(({ sections }) => sections.length > 0);
        return (
          <Tabs
            variant="pills"
            value={String(classLevel)}
            onChange={value => setFilters({ classLevel: Number(value) })}
          >
            <Tabs.List aria-label="Class" mb="md">
              {listClassLevels(exam.minClass, exam.maxClass).map(level => (
                <Tabs.Tab
                  key={level}
                  value={String(level)}
                  px={10}
                  rightSection={
                    !syllabi.some(
                      syllabus => syllabus.classLevel === level,
                    ) && (
                      <CircleDashed
                        size={12}
                        role="img"
                        aria-label="(no syllabus)"
                      />
                    )
                  }
                >
                  Class {level}
                </Tabs.Tab>
              ))}
            </Tabs.List>
            <Tabs.Panel value={String(classLevel)}>
              <SyllabusEditor
                key={classLevel}
                examId={exam.id}
                classLevel={classLevel}
                syllabi={syllabi}
              />
            </Tabs.Panel>
          </Tabs>
        );
      }}
    </QueryView>
  );
}

export function ExamPage(): ReactElement {
  const examId = useRouteParam('examId');
  const examsQuery = api.useQuery('get', '/admin/exams');
  return (
    <PageQueryView query={examsQuery}>
      {({ items }) => {
        const exam = items.find(({ id }) => id === examId);
        return exam ? (
          <Page
            title={exam.title}
            subtitle={joinParts(
              exam.code,
              exam.subject,
              formatClassRange(exam),
            )}
            parent={{ label: 'Exams', to: '/exams' }}
            actions={<ExamActions exam={exam} />}
          >
            <SyllabusTabs exam={exam} />
          </Page>
        ) : (
          <NotFoundPage />
        );
      }}
    </PageQueryView>
  );
}
