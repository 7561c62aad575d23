import { Button, Group, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useTransition, type ReactElement } from 'react';
import { api } from '../../api/client';
import type { Schemas } from '../../api/types';
import { ReasonDialog } from '../../components/dialogs/ReasonDialog';
import {
  notifyProblem,
  notifySuccess,
  notifyWarning,
} from '../../utils/notify';
import classes from './Review.module.css';
import {
  useReloadAttemptReview,
  useSetAttemptReview,
} from './useAttemptReview';
import { useShortcuts } from './useShortcuts';

const DEFAULT_CLEARING_REASON = 'Reviewed, and no malpractice was found.';

type Verdict = NonNullable<Schemas['AttemptReview']['verdict']>['verdict'];

interface VerdictActionsProps {
  review: Schemas['AttemptReview'];
  onNext(): Promise<void>;
}

export function VerdictActions({
  review: { attemptId, studentName, reviewStatus },
  onNext,
}: VerdictActionsProps): ReactElement {
  const [isDisqualifying, disqualifyDialog] = useDisclosure();
  const [isReinstating, reinstateDialog] = useDisclosure();
  const [isClearing, startClearing] = useTransition();
  const setAttemptReview = useSetAttemptReview();
  const reloadAttemptReview = useReloadAttemptReview();
  const verdictMutation = api.useMutation(
    'put',
    '/admin/proctoring/attempts/{id}/verdict',
    { onSuccess: setAttemptReview },
  );

  async function saveVerdict(verdict: Verdict, reason: string): Promise<void> {
    const savedReview = await verdictMutation.mutateAsync({
      params: { path: { id: attemptId } },
      body: { verdict, reason },
    });
    if (savedReview.reviewStatus === 'pending') {
      await reloadAttemptReview(attemptId);
      notifyWarning(
        `New flags arrived while you were reviewing ${studentName}. Check them, then decide again.`,
      );
      return;
    }
    notifySuccess(`${studentName} has been ${verdict}.`);
    await onNext();
  }

  function clearAttempt(): void {
    if (reviewStatus === 'disqualified') {
      reinstateDialog.open();
    } else if (reviewStatus === 'cleared') {
      startClearing(onNext);
    } else {
      startClearing(() =>
        saveVerdict('cleared', DEFAULT_CLEARING_REASON).catch(notifyProblem),
      );
    }
  }

  useShortcuts({
    // A held key must not clear the attempts that follow.
    c: event => !event.repeat && !isClearing && clearAttempt(),
    d: () => !isClearing && disqualifyDialog.open(),
  });

  return (
    <Group gap="sm" justify="flex-end" className={classes.verdictActions}>
      <Text size="xs" c="dimmed" flex="1 1 10rem">
        Flags never change a score by themselves.
      </Text>
      <Group gap="xs" w={{ base: '100%', xs: 'auto' }}>
        <Button
          variant="default"
          c="red"
          px="sm"
          aria-keyshortcuts="D"
          disabled={isClearing}
          onClick={disqualifyDialog.open}
        >
          Disqualify…
        </Button>
        <Button
          aria-keyshortcuts="C"
          loading={isClearing}
          onClick={clearAttempt}
        >
          Clear and next
        </Button>
      </Group>
      {isDisqualifying && (
        <ReasonDialog
          title={`Disqualify ${studentName}?`}
          submitLabel="Disqualify"
          isDestructive
          onSubmit={reason => saveVerdict('disqualified', reason)}
          onClose={disqualifyDialog.close}
        >
          <Text>
            The attempt gets no rank or certificate. You can change this verdict
            later.
          </Text>
        </ReasonDialog>
      )}
      {isReinstating && (
        <ReasonDialog
          title={`Clear ${studentName}?`}
          submitLabel="Clear"
          onSubmit={reason => saveVerdict('cleared', reason)}
          onClose={reinstateDialog.close}
        >
          <Text>
            This overturns the disqualification, and the attempt is ranked
            again.
          </Text>
        </ReasonDialog>
      )}
    </Group>
  );
}
