import { Anchor, Button, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { CalendarClock, CirclePause } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { api } from '../../api/client';
import type { Schemas } from '../../api/types';
import { ReasonDialog } from '../../components/dialogs/ReasonDialog';
import { useServerTime } from '../../hooks/useServerTime';
import { formatDateTime, formatRelativeTime } from '../../utils/formatDate';
import { notifyProblem } from '../../utils/notify';
import { PublicationBanner } from './PublicationBanner';
import { PublishNowDialog } from './PublishNowDialog';
import { useSetSessionResults } from './useSessionResults';

/** The state and actions of results that students have not seen yet. */
export function FirstPublication({
  session,
}: {
  session: Schemas['StaffExamSession'];
}): ReactElement {
  const { id, resultsAt, resultsHeld, phase } = session;
  const now = useServerTime();
  const [isHolding, holdDialog] = useDisclosure();
  const [isPublishing, publishDialog] = useDisclosure();
  const setSessionResults = useSetSessionResults();
  const holdResults = api.useMutation(
    'post',
    '/admin/sessions/{id}/results/hold',
    { onSuccess: setSessionResults },
  );
  const releaseResults = api.useMutation(
    'post',
    '/admin/sessions/{id}/results/release',
    { onSuccess: setSessionResults, onError: notifyProblem },
  );
  const params = { path: { id } };
  const isDue = now >= Date.parse(resultsAt);

  const actions = (
    <>
      {!resultsHeld && (
        <Button variant="default" onClick={holdDialog.open}>
          Hold results…
        </Button>
      )}
      {resultsHeld && !isDue && (
        <Button
          variant="default"
          loading={releaseResults.isPending}
          onClick={() => releaseResults.mutate({ params })}
        >
          End the hold
        </Button>
      )}
      {phase === 'ended' && (
        <Button onClick={publishDialog.open}>Publish now…</Button>
      )}
    </>
  );

  return (
    <PublicationBanner
      icon={resultsHeld ? CirclePause : CalendarClock}
      title={
        resultsHeld
          ? 'Results are on hold'
          : `Results publish ${isDue ? 'shortly' : formatRelativeTime(resultsAt, now)}`
      }
      message={
        <>
          {isDue ? 'Due since' : 'Scheduled for'} {formatDateTime(resultsAt)}.{' '}
          <Anchor
            component={Link}
            to={`/sessions/${id}`}
            c="inherit"
            display="inline-block"
          >
            Change the time
          </Anchor>
        </>
      }
      actions={actions}
    >
      {isHolding && (
        <ReasonDialog
          title="Hold these results?"
          submitLabel="Hold results"
          onSubmit={reason =>
            holdResults.mutateAsync({ params, body: { reason } })
          }
          onClose={holdDialog.close}
        >
          <Text>
            They stay unpublished until you end the hold, even after their
            scheduled time.
          </Text>
        </ReasonDialog>
      )}
      {isPublishing && (
        <PublishNowDialog session={session} onClose={publishDialog.close} />
      )}
    </PublicationBanner>
  );
}
