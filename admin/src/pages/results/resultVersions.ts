import type { Schemas } from '../../api/types';
import { formatCount } from '../../utils/formatNumber';

type SessionResults = Schemas['SessionResults'];

/** "1 key correction, 2 verdicts", or an empty string. */
export function describePendingChanges({
  correctionCount,
  verdictCount,
  restoredAttemptCount,
}: Schemas['PendingResultChanges']): string {
  const countsByNoun = {
    'key correction': correctionCount,
    verdict: verdictCount,
    'restored attempt': restoredAttemptCount,
  };
  return Object.entries(countsByNoun)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun))
    .join(', ');
}

/** The next publication would differ from what students see now. */
export function hasUnpublishedResults({
  versions,
  pendingChanges,
}: SessionResults): boolean {
  return (
    versions.length === 0 ||
    Object.values(pendingChanges).some(count => count > 0)
  );
}

export function needsPreview(results: SessionResults): boolean {
  const { session, activity, preview, isPreviewStale } = results;
  return (
    session.hasAttempts &&
    activity === 'idle' &&
    hasUnpublishedResults(results) &&
    (preview === null || isPreviewStale)
  );
}

/** Newest first, starting with the preview while it matters. */
export function listViewableVersions(
  results: SessionResults,
): Schemas['ResultVersion'][] {
  return results.preview && hasUnpublishedResults(results)
    ? [results.preview, ...results.versions]
    : results.versions;
}
