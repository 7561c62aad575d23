import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { Schemas } from '../../services/api';
import { createThemedStyles, radius, spacing } from '../../theme';
import { formatNumber } from '../../utils/formatNumber';
import { AppText } from '../AppText';

const MIN_TILE_WIDTH = 76;
/** Five digits need the smaller type. */
const MIN_FIVE_DIGIT_RANK = 10_000;

type RankedResult = Pick<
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
  result: RankedResult;
  isOnHero?: boolean;
}

/** The ranks that a result has, each with the size of its cohort. */
export function RankTiles({
  result,
  isOnHero = false,
}: RankTilesProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  if (result.rankNational === null) {
    return null;
  }
  const figureVariant =
    result.rankNational < MIN_FIVE_DIGIT_RANK ? 'figure' : 'button';
  const ranks = [
    {
      scope: t(
        result.kind === 'mock'
          ? 'results.ranks.mock'
          : 'results.ranks.national',
      ),
      rank: result.rankNational,
      total: result.cohortSizeNational,
    },
    {
      scope: t('results.ranks.state'),
      rank: result.rankState,
      total: result.cohortSizeState,
    },
    {
      scope: t('results.ranks.class'),
      rank: result.rankClass,
      total: result.cohortSizeClass,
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
