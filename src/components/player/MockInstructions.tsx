import Bookmark from 'lucide-react-native/icons/bookmark';
import Repeat from 'lucide-react-native/icons/repeat';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { translateExamText } from '../../i18n/examText';
import type { Schemas } from '../../services/api';
import { useTheme } from '../../theme';
import { formatNumber, formatSignedNumber } from '../../utils/formatNumber';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { SectionHeader } from '../SectionHeader';
import { StatRow } from '../StatRow';

const INSTRUCTIONS = [
  { key: 'timer', icon: Timer, tone: 'warning' },
  { key: 'review', icon: Bookmark, tone: 'info' },
  { key: 'offline', icon: Repeat, tone: 'success' },
] as const;

export function MockInstructions({
  paper,
}: {
  paper: Schemas['Paper'];
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const durationMinutes = paper.durationMinutes ?? 0;
  return (
    <>
      <Card>
        <StatRow
          stats={[
            {
              value: formatNumber(paper.questionCount),
              label: t('attempt.mockStart.questions', {
                count: paper.questionCount,
              }),
            },
            {
              value: formatNumber(durationMinutes),
              label: t('attempt.mockStart.minutes', { count: durationMinutes }),
            },
            {
              value: formatNumber(paper.maxScore),
              label: t('attempt.mockStart.marks'),
            },
          ]}
        />
      </Card>
      <SectionHeader title={t('attempt.mockStart.instructions')} />
      <ListCard>
        {INSTRUCTIONS.map(({ key, icon, tone }) => (
          <ListRow
            key={key}
            leading={<IconTile icon={icon} size={44} {...colors.tones[tone]} />}
            title={t(`attempt.mockStart.${key}Title`)}
            subtitle={t(`attempt.mockStart.${key}Message`)}
          />
        ))}
      </ListCard>
      <SectionHeader title={t('attempt.mockStart.sections')} />
      <ListCard>
        {paper.sections.map(section => (
          <ListRow
            key={section.name}
            title={translateExamText(section.name)}
            subtitle={t('attempt.mockStart.sectionSummary', {
              count: section.questionIds.length,
              correct: formatSignedNumber(section.marksCorrect),
              wrong: formatSignedNumber(section.marksWrong),
            })}
          />
        ))}
      </ListCard>
    </>
  );
}
