import { Badge, Card, Switch, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactElement } from 'react';
import type { Schemas } from '../../../api/types';
import { CellText } from '../../../components/CellText';
import { DataTable, type Column } from '../../../components/DataTable';
import { RichText } from '../../../components/RichText';
import { SectionCard } from '../../../components/SectionCard';
import { formatCount } from '../../../utils/formatNumber';
import { joinParts } from '../../../utils/formatText';
import { getOptionLetter } from '../../../utils/optionLetters';
import { PagedItems } from '../PagedItems';
import type { ImportPreview } from './useImportPreview';

type Row = Schemas['ImportPreviewRow'];

interface CellProps {
  row: Row;
  formulas: Schemas['Formulas'];
}

function QuestionCell({
  row: { text, question, error },
  formulas,
}: CellProps): ReactElement {
  if (!question) {
    return (
      <>
        <Text lineClamp={2}>{text}</Text>
        <Text size="xs" c="red">
          {error}
        </Text>
      </>
    );
  }
  return (
    <CellText
      primary={<RichText text={text} formulas={formulas} />}
      secondary={question.options.map((option, index) => (
        <Text key={index} span inherit display="inline-block" mr="md">
          <b>{getOptionLetter(index)}</b>{' '}
          <RichText text={option} formulas={formulas} />
        </Text>
      ))}
    />
  );
}

function listColumns({ formulas, table }: ImportPreview): Column<Row>[] {
  return [
    { header: table ? 'Row' : 'Line', width: 64, render: ({ row }) => row },
    {
      header: 'Question',
      kind: 'title',
      render: row => <QuestionCell row={row} formulas={formulas} />,
    },
    {
      header: 'Answer',
      width: '18%',
      render: ({ question }) =>
        question && (
          <Text c="green">
            <b>{getOptionLetter(question.correctIndex)}</b> ·{' '}
            <RichText
              text={question.options[question.correctIndex] || 'Image'}
              formulas={formulas}
            />
          </Text>
        ),
    },
    {
      header: 'Section',
      width: '15%',
      render: ({ question }) =>
        question && (
          <CellText
            primary={question.section || '–'}
            secondary={
              question.imageCount > 0 &&
              formatCount(question.imageCount, 'image')
            }
          />
        ),
    },
    {
      header: 'Outcome',
      width: 104,
      render: ({ question }) =>
        question ? (
          <Badge color="green">Ready</Badge>
        ) : (
          <Badge color="red">Problem</Badge>
        ),
    },
  ];
}

export function RowsCard({
  preview,
}: {
  preview: ImportPreview;
}): ReactElement {
  const [showsOnlyProblems, { toggle }] = useDisclosure();
  const invalidRows = preview.rows.filter(row => !row.question);
  const hasProblems = invalidRows.length > 0;
  return (
    <SectionCard
      title="Questions"
      description={joinParts(
        `${formatCount(preview.rows.length - invalidRows.length, 'question')} ready`,
        hasProblems &&
          `${formatCount(invalidRows.length, 'row')} with a problem: correct the file and choose it again, or import the rest`,
      )}
      actions={
        hasProblems && (
          <Switch
            label="Only problems"
            checked={showsOnlyProblems}
            onChange={toggle}
          />
        )
      }
    >
      <PagedItems
        items={showsOnlyProblems && hasProblems ? invalidRows : preview.rows}
      >
        {rows => (
          <Card.Section style={{ whiteSpace: 'pre-wrap' }}>
            <DataTable
              label="Rows of the file"
              rows={rows}
              columns={listColumns(preview)}
              getRowKey={({ row }) => row}
            />
          </Card.Section>
        )}
      </PagedItems>
    </SectionCard>
  );
}
