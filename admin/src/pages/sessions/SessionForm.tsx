import { Button } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { api } from '../../api/client';
import type { Schemas } from '../../api/types';
import { ProblemAlert } from '../../components/Callout';
import { UnsavedChangesPrompt } from '../../components/dialogs/UnsavedChangesPrompt';
import { SectionCard } from '../../components/SectionCard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { notifySuccess } from '../../utils/notify';
import { listKeys } from '../../utils/options';
import { CancelSessionButton } from './CancelSessionButton';
import { NO_PAPER, PaperSelect } from './PaperSelect';
import {
  buildSchedule,
  calculateGrantedMs,
  calculateTimeline,
  validateSchedule,
  type Schedule,
  type ScheduleValues,
} from './schedule';
import { ScheduleFields } from './ScheduleFields';
import { SessionFormLayout } from './SessionFormLayout';
import { useUnscheduledPapers } from './useUnscheduledPapers';

interface SessionValues extends ScheduleValues {
  paperId: string;
}

type SessionInput = Schedule & { paperId: string | null };

function buildSessionInput(values: SessionValues): SessionInput {
  return { ...buildSchedule(values), paperId: values.paperId || null };
}

/** Only edited fields are sent, so that a save does not undo a colleague's change to another field. */
function pickChanges(
  initialValues: SessionValues,
  values: SessionValues,
): Partial<SessionInput> {
  const initialInput = buildSessionInput(initialValues);
  const input = buildSessionInput(values);
  const changedFields = listKeys(input).filter(
    field => input[field] !== initialInput[field],
  );
  // Unless it is sent, the server moves the end of enrolment with the start.
  if (changedFields.includes('startsAt')) {
    changedFields.push('enrolmentClosesAt');
  }
  return Object.fromEntries(changedFields.map(field => [field, input[field]]));
}

export function SessionForm({
  session,
}: {
  session: Schemas['StaffExamSession'];
}): ReactElement {
  const { id, examId, classLevel, paper, hasAttempts } = session;
  const isPublished = session.phase === 'published';
  const grantedMs = calculateGrantedMs(session);
  const form = useForm<SessionValues>({
    initialValues: {
      paperId: paper?.id ?? NO_PAPER,
      startsAt: session.startsAt,
      windowMinutes: session.windowMinutes,
      durationMinutes: session.durationMinutes,
      enrolmentClosesAt:
        session.enrolmentClosesAt === session.startsAt
          ? null
          : session.enrolmentClosesAt,
      resultsAt: session.resultsAt,
      proctored: session.proctored,
    },
    validate: values => validateSchedule(values, grantedMs),
  });
  const papersQuery = useUnscheduledPapers(examId);
  const otherPapers =
    papersQuery.data?.filter(
      candidate =>
        candidate.classLevel === classLevel && candidate.id !== paper?.id,
    ) ?? [];
  const updateSession = api.useMutation('patch', '/admin/sessions/{id}');
  const { handleSubmit, isSubmitting, error } = useFormSubmit(
    form,
    async values => {
      await updateSession.mutateAsync({
        params: { path: { id } },
        body: pickChanges(form.getInitialValues(), values),
      });
      form.resetDirty(values);
      notifySuccess('The session has been saved.');
    },
  );

  const footer = !isPublished && (
    <>
      <ProblemAlert error={error} />
      <Button type="submit" loading={isSubmitting} disabled={!form.isDirty()}>
        Save changes
      </Button>
      {!hasAttempts && (
        <CancelSessionButton session={session} onCancelled={form.resetDirty} />
      )}
    </>
  );
  const paperLink = (
    <Button
      component={Link}
      to={
        paper
          ? `/papers/${paper.id}`
          : `/papers?examId=${examId}&classLevel=${classLevel}&kind=exam`
      }
      variant="default"
      size="xs"
    >
      {paper ? 'Open paper' : 'Write or import one'}
    </Button>
  );

  return (
    <form noValidate onSubmit={handleSubmit}>
      <SessionFormLayout
        timeline={calculateTimeline(form.values, grantedMs)}
        footer={footer}
      >
        <SectionCard title="Paper" actions={paperLink}>
          <PaperSelect
            aria-label="Exam paper"
            papers={paper ? [paper, ...otherPapers] : otherPapers}
            disabled={hasAttempts || isPublished}
            {...form.getInputProps('paperId')}
          />
          <ProblemAlert error={papersQuery.error} />
        </SectionCard>
        <ScheduleFields
          form={form}
          hasAttempts={hasAttempts}
          isDisabled={isPublished}
        />
      </SessionFormLayout>
      <UnsavedChangesPrompt hasUnsavedChanges={form.isDirty} />
    </form>
  );
}
