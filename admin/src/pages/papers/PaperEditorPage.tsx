import { Tabs } from '@mantine/core';
import type { ReactElement } from 'react';
import { useSearchParams } from 'react-router';
import { z } from 'zod';
import { Callout } from '../../components/Callout';
import { Page } from '../../components/Page';
import { PageQueryView } from '../../components/QueryView';
import { useRouteParam } from '../../hooks/useRouteParam';
import { formatClassLevel } from '../../utils/classLevels';
import { formatDate } from '../../utils/formatDate';
import { formatCount } from '../../utils/formatNumber';
import { joinParts } from '../../utils/formatText';
import { PaperActions } from './editor/PaperActions';
import { QuestionsTab } from './editor/QuestionsTab';
import { KIND_LABELS } from './paperLabels';
import { usePaper, type Paper } from './paperQueries';
import { PaperStatusBadge } from './PaperStatusBadge';
import { PreviewTab } from './preview/PreviewTab';
import { SettingsTab } from './settings/SettingsTab';

const tabSchema = z
  .enum(['questions', 'settings', 'preview'])
  .catch('questions');

function PaperEditor({ paper }: { paper: Paper }): ReactElement {
  const [searchParams, setSearchParams] = useSearchParams();
  const tab = tabSchema.parse(searchParams.get('tab'));

  function selectTab(nextTab: string | null): void {
    if (nextTab && nextTab !== tab) {
      setSearchParams({ tab: nextTab }, { replace: true });
    }
  }

  return (
    <Page
      title={paper.title}
      parent={{ label: 'Papers', to: '/papers' }}
      subtitle={joinParts(
        paper.examTitle,
        formatClassLevel(paper.classLevel),
        KIND_LABELS[paper.kind],
        formatCount(paper.questionCount, 'question'),
        formatCount(paper.maxScore, 'mark'),
      )}
      status={<PaperStatusBadge paper={paper} />}
      actions={<PaperActions paper={paper} />}
    >
      {paper.frozenAt && (
        <Callout tone="info">
          The questions and marks froze at the first attempt, on{' '}
          {formatDate(paper.frozenAt)}. Duplicate the paper to make a new
          version.
          {paper.kind === 'exam' &&
            ' An administrator can correct a key under Results.'}
        </Callout>
      )}
      <Tabs value={tab} onChange={selectTab} keepMounted={false}>
        <Tabs.List mb="md">
          <Tabs.Tab value="questions">Questions</Tabs.Tab>
          <Tabs.Tab value="settings">Settings</Tabs.Tab>
          <Tabs.Tab value="preview">Preview</Tabs.Tab>
        </Tabs.List>
        <Tabs.Panel value="questions">
          <QuestionsTab paper={paper} />
        </Tabs.Panel>
        <Tabs.Panel value="settings">
          <SettingsTab paper={paper} />
        </Tabs.Panel>
        <Tabs.Panel value="preview">
          <PreviewTab paper={paper} />
        </Tabs.Panel>
      </Tabs>
    </Page>
  );
}

export function PaperEditorPage(): ReactElement {
  const paperQuery = usePaper(useRouteParam('paperId'));
  return (
    <PageQueryView query={paperQuery}>
      {paper => <PaperEditor key={paper.id} paper={paper} />}
    </PageQueryView>
  );
}
