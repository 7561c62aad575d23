import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { translateExamText } from '../../i18n/examText';
import type { Schemas } from '../../services/api';
import { createThemedStyles, spacing, useTheme, type Tone } from '../../theme';
import { formatDateTime, formatFullDate } from '../../utils/formatDate';
import { formatPercent } from '../../utils/formatNumber';
import { formatPercentile, formatScore } from '../../utils/formatResult';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { Card } from '../Card';
import { ExamIcon } from '../ExamIcon';
import { IconTile } from '../IconTile';
import { StatRow } from '../StatRow';
import { RankTiles } from './RankTiles';

type ResultSummary = Schemas['ResultSummary'];

const STATUS_TONES: Record<ResultSummary['status'], Tone> = {
  awaiting: 'warning',
  published: 'success',
  revised: 'info',
  held: 'warning',
  absent: 'neutral',
  disqualified: 'error',
};

const STATUS_ICONS = {
  awaiting: Hourglass,
  held: CirclePause,
  absent: CalendarX,
  disqualified: Ban,
};

function ResultDetails({ result }: { result: ResultSummary }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const { status } = result;

  if (status !== 'published' && status !== 'revised') {
    return (
      <>
        <View style={styles.note}>
          <IconTile
            icon={STATUS_ICONS[status]}
            isRound
            {...colors.tones[STATUS_TONES[status]]}
          />
          <AppText color="secondaryText" align="center">
            {t(`results.list.notes.${status}`, {
              date: result.resultsAt && formatDateTime(result.resultsAt),
            })}
          </AppText>
        </View>
        {status === 'disqualified' && (
          <Button
            label={t('results.list.getHelp')}
            variant="secondary"
            size="small"
            onPress={() => navigation.navigate('Help')}
          />
        )}
      </>
    );
  }
  return (
    <>
      <StatRow
        stats={[
          {
            value: formatScore(result.score ?? 0, result.maxScore ?? 0),
            label: t('results.list.score'),
          },
          {
            value: formatPercentile(result.percentile ?? 0),
            label: t('results.list.percentile'),
          },
          {
            value: formatPercent(result.accuracy ?? 0),
            label: t('results.counts.accuracy'),
          },
        ]}
      />
      <RankTiles result={result} />
      <Button
        label={t('results.list.seeAnalysis')}
        accessibilityLabel={t('results.list.seeAnalysisOf', {
          title: translateExamText(result.title),
        })}
        size="small"
        trailingIcon={ChevronRight}
        onPress={() =>
          navigation.navigate('Analysis', { attemptId: result.id })
        }
      />
    </>
  );
}

export function ExamResultCard({
  result,
}: {
  result: ResultSummary;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <ExamIcon examCode={result.examCode} />
        <View style={styles.text}>
          <AppText variant="label" headingLevel={3}>
            {translateExamText(result.title)}
          </AppText>
          <View style={styles.statusRow}>
            <AppText variant="caption" color="secondaryText">
              {formatFullDate(result.takenAt)}
            </AppText>
            <Badge
              label={t(`results.list.statuses.${result.status}`)}
              tone={STATUS_TONES[result.status]}
            />
          </View>
        </View>
      </View>
      <ResultDetails result={result} />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexGrow: 1 },
  note: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
  },
}));
