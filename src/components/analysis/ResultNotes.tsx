import Hourglass from 'lucide-react-native/icons/hourglass';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../services/api';
import { formatNumber } from '../../utils/formatNumber';
import { Callout } from '../Callout';

/** Explains a revised result, and one that awaits a reviewer. */
export function ResultNotes({
  stats,
}: {
  stats: Schemas['ResultStats'];
}): ReactElement {
  const { t } = useTranslation();

  function describeChange(
    key: 'scoreChanged' | 'rankChanged',
    previous: number | null,
    current: number | null,
  ): string[] {
    return previous === null || current === null || previous === current
      ? []
      : [
          t(`results.notes.${key}`, {
            previous: formatNumber(previous),
            current: formatNumber(current),
          }),
        ];
  }

  const revisionSentences = [
    t('results.notes.revised'),
    ...describeChange('scoreChanged', stats.previousScore, stats.score),
    ...describeChange(
      'rankChanged',
      stats.previousRankNational,
      stats.rankNational,
    ),
  ];
  return (
    <>
      {stats.revision > 0 && (
        <Callout
          tone="info"
          icon={RefreshCw}
          title={t('results.notes.revisedTitle')}
          message={revisionSentences.join(' ')}
        />
      )}
      {stats.isUnderReview && (
        <Callout
          tone="info"
          icon={Hourglass}
          title={t('results.notes.underReviewTitle')}
          message={t('results.notes.underReview')}
        />
      )}
    </>
  );
}
