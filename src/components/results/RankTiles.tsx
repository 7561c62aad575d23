import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { Schemas } from '../../services/api';
import { createThemedStyles, radius, spacing } from '../../theme';
import { formatNumber } from '../../utils/formatNumber';
import { AppText } from '../AppText';

const MIN_TILE_WIDTH = 76;
/** From this rank the figure needs the smaller type. */
const LONG_RANK = 10_000;

type Standing = Pick<
  Schemas['ResultSummary'],
  | 'kind'
  | 'rankNational'
  | 'rankState'
  | 'rankClass'
  | 'cohortSizeNational'
  | 'cohortSizeState'
  | 'cohortSizeClass'
>;

interface RankTilesProps {
  standing: Standing;
  isOnHero?: boolean;
}

/** The ranks that a result has, each with the size of its cohort. */
export function RankTiles({
  standing,
  isOnHero = false,
}: RankTilesProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  if (standing.rankNational === null) {
    return null;
  }
  const figureVariant = standing.rankNational < LONG_RANK ? 'figure' : 'button';
  const ranks = [
    {
      scope: t(
        standing.kind === 'mock'
          ? 'results.ranks.mock'
          : 'results.ranks.national',
      ),
      rank: standing.rankNational,
      total: standing.cohortSizeNational,
    },
    {
      scope: t('results.ranks.state'),
      rank: standing.rankState,
      total: standing.cohortSizeState,
    },
    {
      scope: t('results.ranks.class'),
      rank: standing.rankClass,
      total: standing.cohortSizeClass,
    },
  ].flatMap(({ scope, rank, total }) =>
    rank && total
      ? [{ scope, rank: formatNumber(rank), total: formatNumber(total) }]
      : [],
  );

  return (
    <View style={styles.row}>
      {ranks.map(({ scope, rank, total }) => (
        <View
          key={scope}
          accessible
          role="group"
          aria-label={t('results.ranks.label', { scope, rank, total })}
          style={[styles.tile, isOnHero && styles.heroTile, { flexBasis }]}
        >
          <AppText
            variant="smallLabel"
            color={isOnHero ? 'onHero' : 'text'}
            align="center"
            style={styles.scope}
          >
            {scope}
          </AppText>
          <AppText
            variant={figureVariant}
            color={isOnHero ? 'heroFigure' : 'text'}
          >
            {rank}
          </AppText>
          <AppText
            variant="caption"
            color={isOnHero ? 'onHeroSecondary' : 'secondaryText'}
            align="center"
          >
            {t('results.ranks.outOf', { total })}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: 2,
    paddingVertical: 10,
    borderRadius: radius.control,
    backgroundColor: colors.selectedSurface,
  },
  heroTile: { backgroundColor: colors.heroSurface },
  scope: { alignSelf: 'stretch', marginBottom: 2 },
}));
