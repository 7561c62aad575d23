import { Button, Loader, SimpleGrid, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { RefreshCw } from 'lucide-react';
import type { ReactElement } from 'react';
import { api } from '../../api/client';
import type { Schemas } from '../../api/types';
import { ReasonDialog } from '../../components/dialogs/ReasonDialog';
import { formatCount, formatNumber } from '../../utils/formatNumber';
import { PublicationBanner } from './PublicationBanner';
import classes from './Results.module.css';
import { describePendingChanges } from './resultVersions';
import { useSetSessionResults } from './useSessionResults';

const IMPACT_COUNTS = [
  { label: 'Scores that rise', field: 'scoreRaisedCount' },
  { label: 'Scores that fall', field: 'scoreLoweredCount' },
  { label: 'Ranks that move', field: 'rankChangedCount' },
  { label: 'Students to notify', field: 'changedCount' },
] as const;

/** The changes made since the last publication, and what publishing them would move. */
export function Republication({
  results,
}: {
  results: Schemas['SessionResults'];
}): ReactElement {
  const { session, activity, pendingChanges } = results;
  const preview =
    activity === 'idle' && !results.isPreviewStale ? results.preview : null;
  const [isConfirming, dialog] = useDisclosure();
  const republishResults = api.useMutation(
    'post',
    '/admin/sessions/{id}/results/republish',
    { onSuccess: useSetSessionResults() },
  );
  const placeholder = activity === 'idle' ? '–' : <Loader size={20} />;
  return (
    <PublicationBanner
      icon={RefreshCw}
      title={`Not yet published: ${describePendingChanges(pendingChanges)}`}
      message="Students see the last version until you republish. Make every change first, so that they are notified once."
      actions={preview && <Button onClick={dialog.open}>Republish…</Button>}
    >
      <SimpleGrid cols={{ base: 2, sm: 4 }} spacing="xs">
        {IMPACT_COUNTS.map(({ label, field }) => (
          <div
            key={field}
            role="group"
            aria-label={label}
            className={classes.impact}
          >
            <Text size="xs">{label}</Text>
            <Text fz="h1" fw={800} lh={1.25} c="var(--padak-hero-figure)">
              {preview ? formatNumber(preview[field]) : placeholder}
            </Text>
          </div>
        ))}
      </SimpleGrid>
      {isConfirming && (
        <ReasonDialog
          title="Republish these results?"
          submitLabel="Republish"
          onSubmit={reason =>
            republishResults.mutateAsync({
              params: { path: { id: session.id } },
              body: { reason },
            })
          }
          onClose={dialog.close}
        >
          <Text>
            {preview &&
              `This changes ${formatCount(preview.scoreRaisedCount + preview.scoreLoweredCount, 'score')} and ${formatCount(preview.rankChangedCount, 'national rank')}. `}
            Only students whose result changes are notified, and the old version
            is kept.
          </Text>
        </ReasonDialog>
      )}
    </PublicationBanner>
  );
}
