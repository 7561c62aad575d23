import { Button, NativeSelect } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactElement } from 'react';
import { useNavigate } from 'react-router';
import { z } from 'zod';
import { api } from '../../api/client';
import type { Schemas } from '../../api/types';
import { ProblemAlert } from '../../components/Callout';
import { UnsavedChangesPrompt } from '../../components/dialogs/UnsavedChangesPrompt';
import { Page } from '../../components/Page';
import { QueryView } from '../../components/QueryView';
import { SectionCard } from '../../components/SectionCard';
import { RowsSkeleton } from '../../components/Skeletons';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import {
  classLevelFilterSchema,
  useUrlFilters,
} from '../../hooks/useUrlFilters';
import { listClassLevels } from '../../utils/classLevels';
import { formatCount } from '../../utils/formatNumber';
import { notifySuccess } from '../../utils/notify';
import {
  ClassPaperFields,
  getPaperId,
  type NewSessionsValues,
} from './ClassPaperFields';
import {
  buildSchedule,
  calculateTimeline,
  DEFAULT_WINDOW_MINUTES,
  validateSchedule,
} from './schedule';
import { ScheduleFields } from './ScheduleFields';
import { SessionFormLayout } from './SessionFormLayout';
import { useUnscheduledPapers } from './useUnscheduledPapers';

const PRESET_SCHEMAS = { examId: z.uuid(), classLevel: classLevelFilterSchema };

function NewSessionsForm({
  exams,
}: {
  exams: Schemas['Exam'][];
}): ReactElement {
  const navigate = useNavigate();
  const [preset] = useUrlFilters(PRESET_SCHEMAS);
  const presetExam = exams.find(({ id }) => id === preset.examId);
  const form = useForm<NewSessionsValues>({
    initialValues: {
      examId: presetExam?.id ?? '',
      classLevels: presetExam
        ? listClassLevels(presetExam.minClass, presetExam.maxClass).filter(
            level => level === preset.classLevel,
          )
        : [],
      paperIds: {},
      startsAt: null,
      windowMinutes: DEFAULT_WINDOW_MINUTES,
      durationMinutes: 60,
      enrolmentClosesAt: null,
      resultsAt: null,
      proctored: true,
    },
    validate: values => ({
      examId: values.examId ? null : 'Choose an exam.',
      classLevels:
        values.classLevels.length > 0 ? null : 'Choose at least one class.',
      ...validateSchedule(values),
    }),
  });
  const { examId, classLevels } = form.values;
  const exam = exams.find(({ id }) => id === examId);
  const papersQuery = useUnscheduledPapers(examId);
  const scheduleSessions = api.useMutation('post', '/admin/sessions');
  const { handleSubmit, isSubmitting, error } = useFormSubmit(
    form,
    async values => {
      const classes = classLevels.map(classLevel => ({
        classLevel,
        paperId: getPaperId(values, papersQuery.data ?? [], classLevel) || null,
      }));
      await scheduleSessions.mutateAsync({
        body: { ...buildSchedule(values), examId, classes },
      });
      form.resetDirty();
      notifySuccess(`${formatCount(classes.length, 'session')} scheduled.`);
      await navigate(`/sessions?examId=${examId}`);
    },
  );

  return (
    <form noValidate onSubmit={handleSubmit}>
      <SessionFormLayout
        timeline={calculateTimeline(form.values)}
        footer={
          <>
            <ProblemAlert error={error} />
            <Button type="submit" loading={isSubmitting}>
              Schedule{' '}
              {classLevels.length > 1
                ? `${classLevels.length} sessions`
                : 'session'}
            </Button>
          </>
        }
      >
        <SectionCard
          title="Exam and classes"
          description="Each class gets its own session and paper."
        >
          <NativeSelect
            label="Exam"
            data={[
              { value: '', label: 'Choose an exam' },
              ...exams.map(({ id, title }) => ({ value: id, label: title })),
            ]}
            {...form.getInputProps('examId')}
            onChange={event =>
              form.setValues({
                examId: event.currentTarget.value,
                classLevels: [],
                paperIds: {},
              })
            }
          />
          {exam && (
            <QueryView query={papersQuery} skeleton={<RowsSkeleton />}>
              {papers => (
                <ClassPaperFields form={form} exam={exam} papers={papers} />
              )}
            </QueryView>
          )}
        </SectionCard>
        <ScheduleFields form={form} />
      </SessionFormLayout>
      <UnsavedChangesPrompt hasUnsavedChanges={form.isDirty} />
    </form>
  );
}

export function NewSessionsPage(): ReactElement {
  const examsQuery = api.useQuery('get', '/admin/exams');
  return (
    <Page
      title="Schedule sessions"
      subtitle="Every time is in IST, wherever you are."
      parent={{ label: 'Sessions', to: '/sessions' }}
    >
      <QueryView query={examsQuery}>
        {({ items }) => <NewSessionsForm exams={items} />}
      </QueryView>
    </Page>
  );
}
