import { i18n } from '../../i18n';
import type { Schemas } from '../../services/api';
import type { Colors } from '../../theme';
import { formatNumber } from '../../utils/formatNumber';
import { formatScore } from '../../utils/formatResult';
import { formatState } from '../../utils/indianStates';

type LeaderboardEntry = Schemas['LeaderboardEntry'];

const METALS = ['gold', 'silver', 'bronze'] as const;

export interface EntryProps {
  entry: LeaderboardEntry;
  maxScore: number;
}

interface EntryText {
  name: string;
  /** Undefined when the name already states it. */
  state: string | undefined;
  rank: string;
  score: string;
  accessibilityLabel: string;
}

export function getMetal({
  rank,
}: LeaderboardEntry): keyof Colors['medal'] | undefined {
  return METALS[rank - 1];
}

export function describeEntry({ entry, maxScore }: EntryProps): EntryText {
  const stateName = formatState(entry.state);
  const shownName = entry.isOwn
    ? i18n.t('results.leaderboard.you')
    : entry.name;
  const name =
    shownName ?? i18n.t('results.leaderboard.anonymous', { state: stateName });
  const state = shownName ? stateName : undefined;
  const figures = {
    rank: formatNumber(entry.rank),
    score: formatScore(entry.score, maxScore),
  };
  const accessibilityLabel = i18n.t('results.leaderboard.entryLabel', {
    ...figures,
    name: state ? `${name}, ${state}` : name,
  });
  return { name, state, ...figures, accessibilityLabel };
}

/** The medallists among the first three. A tie that does not fit stays off as a whole, so that equals look equal. */
export function selectPodiumEntries(
  entries: LeaderboardEntry[],
): LeaderboardEntry[] {
  const firstExcludedRank = entries[METALS.length]?.rank;
  return entries
    .slice(0, METALS.length)
    .filter(entry => entry.rank !== firstExcludedRank && getMetal(entry));
}
