import { Badge, Card, Group } from '@mantine/core';
import { History } from 'lucide-react';
import type { ReactElement } from 'react';
import type { Schemas } from '../../api/types';
import { CellText } from '../../components/CellText';
import { DataTable, type Column } from '../../components/DataTable';
import { EmptyState } from '../../components/EmptyState';
import { formatDateTime } from '../../utils/formatDate';
import { formatCount, formatNumber } from '../../utils/formatNumber';

type ResultVersion = Schemas['ResultVersion'];

function listColumns(currentVersion: ResultVersion): Column<ResultVersion>[] {
  return [
    {
      header: 'Version',
      kind: 'title',
      render: version => (
        <Group gap="xs">
          <b>Version {version.version}</b>
          {version === currentVersion && <Badge color="green">Live</Badge>}
        </Group>
      ),
    },
    {
      header: 'Published',
      kind: 'text',
      render: ({ publishedAt, publisherName }) => (
        <CellText
          primary={publishedAt && formatDateTime(publishedAt)}
          secondary={publisherName}
        />
      ),
    },
    {
      header: 'Reason',
      kind: 'text',
      width: '30%',
      render: version => version.reason ?? 'First publication',
    },
    {
      header: 'Effect',
      render: ({
        version,
        candidateCount,
        scoreRaisedCount,
        scoreLoweredCount,
        rankChangedCount,
      }) =>
        version === 1 ? (
          `${formatCount(candidateCount, 'student')} ranked`
        ) : (
          <CellText
            primary={`${formatCount(rankChangedCount, 'rank')} moved`}
            secondary={`${formatCount(scoreRaisedCount, 'score')} rose, ${formatNumber(scoreLoweredCount)} fell`}
          />
        ),
    },
  ];
}

/** `versions` are the published ones, newest first. */
export function VersionTable({
  versions,
}: {
  versions: ResultVersion[];
}): ReactElement {
  const [currentVersion] = versions;
  return (
    <Card padding={0}>
      {currentVersion ? (
        <DataTable
          label="Published versions"
          rows={versions}
          columns={listColumns(currentVersion)}
          getRowKey={version => version.id}
          getRowLink={version => `?versionId=${version.id}`}
        />
      ) : (
        <EmptyState
          icon={History}
          title="Nothing is published yet"
          message="Every publication is kept here, with its reason and effect."
        />
      )}
    </Card>
  );
}
