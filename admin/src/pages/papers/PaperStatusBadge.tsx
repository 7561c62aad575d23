import { Badge, Group } from '@mantine/core';
import { Lock } from 'lucide-react';
import type { ReactElement } from 'react';
import type { Schemas } from '../../api/types';

export function PaperStatusBadge({
  paper,
}: {
  paper: Schemas['AdminPaperSummary'];
}): ReactElement {
  return (
    <Group gap={6}>
      {paper.publishedAt ? (
        <Badge color="green">Published</Badge>
      ) : (
        <Badge color="yellow">Draft</Badge>
      )}
      {paper.frozenAt && <Badge leftSection={<Lock size={12} />}>Frozen</Badge>}
      {paper.sessionId && !paper.frozenAt && (
        <Badge color="blue">Scheduled</Badge>
      )}
    </Group>
  );
}
