import { Badge, Button, Group, Progress, Stack, Text } from '@mantine/core';
import { Check } from 'lucide-react';
import { Fragment, type ReactElement } from 'react';
import type { Schemas } from '../../api/types';
import { CellText } from '../../components/CellText';
import type { Column } from '../../components/DataTable';
import { RichText } from '../../components/RichText';
import { formatNumber, formatPercent } from '../../utils/formatNumber';
import { getOptionLetter } from '../../utils/optionLetters';
import { describeCorrection, formatCoefficient } from './itemStatistics';
import classes from './Results.module.css';

type Item = Schemas['ItemStatistics'];

function QuestionCell({
  item,
  formulas,
}: {
  item: Item;
  formulas: Schemas['Formulas'];
}): ReactElement {
  const correction = describeCorrection(item);
  return (
    <Stack gap={4}>
      <Text size="xs" c="dimmed">
        <b>Question {item.number}</b> · {item.section}
      </Text>
      <Text lineClamp={2}>
        <RichText text={item.text} formulas={formulas} />
      </Text>
      {correction && <Badge color="blue">{correction}</Badge>}
      {item.suspectedKeyIndex !== null && (
        <Group gap="xs">
          <Badge color="red">Check this key</Badge>
          <Text size="xs">
            Stronger students chose {getOptionLetter(item.suspectedKeyIndex)}.
          </Text>
        </Group>
      )}
    </Stack>
  );
}

function OptionCounts({
  item: { options, blankCount, acceptedIndexes, suspectedKeyIndex },
}: {
  item: Item;
}): ReactElement {
  const choices = [
    ...options.map(({ count }, index) => ({
      label: getOptionLetter(index),
      count,
    })),
    { label: 'Blank', count: blankCount },
  ];
  const totalCount = choices.reduce((sum, { count }) => sum + count, 0);
  return (
    <div className={classes.optionCounts}>
      {choices.map(({ label, count }, index) => {
        const isAccepted = acceptedIndexes.includes(index);
        const distractorColor =
          index === suspectedKeyIndex ? 'red.5' : 'gray.5';
        return (
          <Fragment key={label}>
            <Group
              gap={2}
              c={isAccepted ? 'green' : 'dimmed'}
              fw={isAccepted ? 700 : undefined}
            >
              {label}
              {isAccepted && (
                <Check
                  size={12}
                  strokeWidth={3}
                  role="img"
                  aria-label="(key)"
                />
              )}
            </Group>
            <Progress
              aria-hidden
              size={6}
              value={(100 * count) / Math.max(totalCount, 1)}
              color={isAccepted ? 'green.5' : distractorColor}
            />
            <Text inherit ta="right">
              {formatNumber(count)}
            </Text>
          </Fragment>
        );
      })}
    </div>
  );
}

export function listItemColumns(
  formulas: Schemas['Formulas'],
  onCorrect: (item: Item) => void,
): Column<Item>[] {
  return [
    {
      header: 'Question',
      kind: 'title',
      render: item => <QuestionCell item={item} formulas={formulas} />,
    },
    {
      header: 'Answers chosen',
      kind: 'text',
      width: 210,
      render: item => <OptionCounts item={item} />,
    },
    {
      header: 'Difficulty',
      align: 'right',
      render: ({ difficulty }) =>
        difficulty === null ? (
          '–'
        ) : (
          <CellText
            primary={formatPercent(difficulty)}
            secondary="correct"
            isBold
          />
        ),
    },
    {
      header: 'Point-biserial',
      align: 'right',
      render: ({ pointBiserial }) => (
        <Text
          fw={700}
          c={pointBiserial !== null && pointBiserial < 0 ? 'red' : undefined}
        >
          {formatCoefficient(pointBiserial)}
        </Text>
      ),
    },
    {
      header: 'Actions',
      kind: 'actions',
      render: item => (
        <Button variant="default" size="xs" onClick={() => onCorrect(item)}>
          Correct key…
        </Button>
      ),
    },
  ];
}
