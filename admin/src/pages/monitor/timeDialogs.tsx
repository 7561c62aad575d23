import { Text } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactElement } from 'react';
import { api } from '../../api/client';
import type { Schemas } from '../../api/types';
import {
  FormDialog,
  type ActionDialogProps,
} from '../../components/dialogs/FormDialog';
import {
  ReasonField,
  validateReason,
} from '../../components/dialogs/ReasonDialog';
import { MinutesInput } from '../../components/MinutesInput';
import { formatTime } from '../../utils/formatDate';
import { formatCount } from '../../utils/formatNumber';
import { notifySuccess } from '../../utils/notify';
import { validateMinutes } from '../../utils/validateMinutes';

const MAX_GRANTED_MINUTES = 240;

interface GrantTimeDialogProps extends ActionDialogProps {
  minutesLabel: string;
  onSubmit(grant: { minutes: number; reason: string }): Promise<unknown>;
}

function GrantTimeDialog({
  minutesLabel,
  onSubmit,
  children,
  ...dialogProps
}: GrantTimeDialogProps): ReactElement {
  const form = useForm<{ minutes: number | string; reason: string }>({
    initialValues: { minutes: 10, reason: '' },
    validate: {
      minutes: minutes => validateMinutes(minutes, MAX_GRANTED_MINUTES),
      reason: validateReason,
    },
  });
  return (
    <FormDialog
      {...dialogProps}
      form={form}
      onSubmit={({ minutes, reason }) =>
        onSubmit({ minutes: Number(minutes), reason })
      }
    >
      <Text>{children}</Text>
      <MinutesInput
        label={minutesLabel}
        data-autofocus
        {...form.getInputProps('minutes')}
      />
      <ReasonField {...form.getInputProps('reason')} />
    </FormDialog>
  );
}

interface ExtraTimeDialogProps {
  sessionId: string;
  /** Without it, every candidate gets the time. */
  candidate?: Schemas['Candidate'];
  onClose(): void;
}

export function ExtraTimeDialog({
  sessionId,
  candidate,
  onClose,
}: ExtraTimeDialogProps): ReactElement {
  const grantExtraTime = api.useMutation(
    'post',
    '/admin/sessions/{id}/extensions',
    {
      onSuccess({ extendedAttemptCount }, { body }) {
        const extraTime = formatCount(body.minutes, 'more minute');
        notifySuccess(
          candidate
            ? `${candidate.name} has ${extraTime}.`
            : `${formatCount(extendedAttemptCount, 'student')} in the exam got ${extraTime}. So will anyone who starts later.`,
        );
      },
    },
  );
  return (
    <GrantTimeDialog
      title={`Extra time for ${candidate?.name ?? 'everyone'}`}
      minutesLabel="Time to add"
      submitLabel="Give extra time"
      onSubmit={grant =>
        grantExtraTime.mutateAsync({
          params: { path: { id: sessionId } },
          body: { ...grant, enrolmentId: candidate?.enrolmentId },
        })
      }
      onClose={onClose}
    >
      {!candidate &&
        'It goes to everyone who hasn’t submitted, including those yet to start. '}
      A timer changes within 30 seconds, or when its device reconnects. Extra
      time can’t be taken back.
    </GrantTimeDialog>
  );
}

interface ReopenDialogProps {
  attemptId: string;
  studentName: string;
  onClose(): void;
}

export function ReopenDialog({
  attemptId,
  studentName,
  onClose,
}: ReopenDialogProps): ReactElement {
  const reopenAttempt = api.useMutation('post', '/admin/attempts/{id}/reopen', {
    onSuccess: ({ deadline }) =>
      notifySuccess(
        `${studentName} can continue until ${formatTime(deadline)} IST.`,
      ),
  });
  return (
    <GrantTimeDialog
      title={`Reopen the attempt of ${studentName}`}
      minutesLabel="Time from now"
      submitLabel="Reopen attempt"
      onSubmit={body =>
        reopenAttempt.mutateAsync({ params: { path: { id: attemptId } }, body })
      }
      onClose={onClose}
    >
      The student keeps their answers and resumes from Home. The time starts at
      once, so have them ready.
    </GrantTimeDialog>
  );
}
