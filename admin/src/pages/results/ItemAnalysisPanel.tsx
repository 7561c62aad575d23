import { Card, Stack } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import type { Schemas } from '../../api/types';
import { DataTable } from '../../components/DataTable';
import { StatCard, StatGrid } from '../../components/StatCard';
import { formatCount } from '../../utils/formatNumber';
import { listItemColumns } from './itemColumns';
import { describeCorrection, formatCoefficient } from './itemStatistics';
import { KeyCorrectionDialog } from './KeyCorrectionDialog';

interface ItemAnalysisPanelProps {
  results: Schemas['SessionResults'];
  analysis: Schemas['ItemAnalysis'];
}

export function ItemAnalysisPanel({
  results,
  analysis: { kr20, questions, formulas },
}: ItemAnalysisPanelProps): ReactElement {
  const [selectedItem, setSelectedItem] = useState<
    Schemas['ItemStatistics'] | null
  >(null);
  const suspectedItems = questions.filter(
    item => item.suspectedKeyIndex !== null,
  );
  const otherItems = questions.filter(item => item.suspectedKeyIndex === null);
  return (
    <Stack>
      <StatGrid>
        <StatCard
          label="Reliability (KR-20)"
          value={formatCoefficient(kr20)}
          hint="0.70 or more is usually acceptable"
        />
        <StatCard
          label="Keys to check"
          value={suspectedItems.length}
          color={suspectedItems.length > 0 ? 'red' : undefined}
          hint={
            suspectedItems.length > 0 ? 'Listed first' : 'None looks doubtful'
          }
        />
        <StatCard
          label="Keys corrected"
          value={questions.filter(describeCorrection).length}
          hint={`Of ${formatCount(questions.length, 'question')}`}
        />
      </StatGrid>
      <Card padding={0}>
        <DataTable
          label="Item analysis"
          rows={[...suspectedItems, ...otherItems]}
          columns={listItemColumns(formulas, setSelectedItem)}
          getRowKey={item => item.questionId}
        />
      </Card>
      {selectedItem && (
        <KeyCorrectionDialog
          results={results}
          item={selectedItem}
          formulas={formulas}
          onClose={() => setSelectedItem(null)}
        />
      )}
    </Stack>
  );
}
