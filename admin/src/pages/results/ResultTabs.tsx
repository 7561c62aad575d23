import { Badge, Button, Group, NativeSelect, Tabs, Text } from '@mantine/core';
import { Download } from 'lucide-react';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { API_PREFIX } from '../../api/client';
import type { Schemas } from '../../api/types';
import { QueryView } from '../../components/QueryView';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { ItemAnalysisPanel } from './ItemAnalysisPanel';
import { RankTable } from './RankTable';
import { listViewableVersions } from './resultVersions';
import { ScoreSummary } from './ScoreSummary';
import { useItemAnalysis } from './useItemAnalysis';
import { VersionTable } from './VersionTable';

type ResultVersion = Schemas['ResultVersion'];

const tabSchema = z.enum(['scores', 'questions', 'ranks', 'versions']);

interface ResultTabsProps {
  results: Schemas['SessionResults'];
  /** Shown unless the URL names an older version. */
  newestVersion: ResultVersion;
}

export function ResultTabs({
  results,
  newestVersion,
}: ResultTabsProps): ReactElement {
  const [{ tab = 'scores', versionId }, setFilters] = useUrlFilters({
    tab: tabSchema,
    versionId: z.uuid(),
  });
  const versions = listViewableVersions(results);
  const version = versions.find(({ id }) => id === versionId) ?? newestVersion;
  const analysisQuery = useItemAnalysis(version.id);
  const suspectedKeyCount =
    analysisQuery.data?.questions.filter(
      item => item.suspectedKeyIndex !== null,
    ).length ?? 0;

  function getVersionLabel(option: ResultVersion): string {
    if (!option.publishedAt) {
      return 'Preview';
    }
    return `Version ${option.version} (${option === results.versions[0] ? 'live' : 'replaced'})`;
  }

  return (
    <Tabs
      value={tab}
      onChange={value => setFilters({ tab: tabSchema.parse(value) })}
      keepMounted={false}
    >
      <Group gap="xs" mb="md">
        <Tabs.List flex="1 1 auto" aria-label="Results">
          <Tabs.Tab value="scores">Scores</Tabs.Tab>
          <Tabs.Tab
            value="questions"
            rightSection={
              suspectedKeyCount > 0 && (
                <Badge color="red" size="md" my={-4}>
                  {suspectedKeyCount}{' '}
                  <Text span inherit visibleFrom="xs">
                    to check
                  </Text>
                </Badge>
              )
            }
          >
            Questions
          </Tabs.Tab>
          <Tabs.Tab value="ranks">Ranks</Tabs.Tab>
          <Tabs.Tab value="versions">Versions</Tabs.Tab>
        </Tabs.List>
        <Group gap="xs" wrap="nowrap" w={{ base: '100%', xs: 'auto' }}>
          <NativeSelect
            flex="1 1 auto"
            aria-label="Version shown"
            data={versions.map(option => ({
              value: option.id,
              label: getVersionLabel(option),
            }))}
            value={version.id}
            onChange={({ currentTarget: { value } }) =>
              setFilters({
                versionId: value === newestVersion.id ? undefined : value,
              })
            }
          />
          <Button
            component="a"
            href={`${API_PREFIX}/admin/result-versions/${version.id}/export`}
            download
            flex="none"
            variant="default"
            leftSection={<Download size={16} />}
          >
            Export CSV
          </Button>
        </Group>
      </Group>
      <Tabs.Panel value="scores">
        <ScoreSummary version={version} />
      </Tabs.Panel>
      <Tabs.Panel value="questions">
        <QueryView query={analysisQuery}>
          {analysis => (
            <ItemAnalysisPanel results={results} analysis={analysis} />
          )}
        </QueryView>
      </Tabs.Panel>
      <Tabs.Panel value="ranks">
        <RankTable versionId={version.id} />
      </Tabs.Panel>
      <Tabs.Panel value="versions">
        <VersionTable versions={results.versions} />
      </Tabs.Panel>
    </Tabs>
  );
}
