import type { ReactElement } from 'react';
import { useSearchParams } from 'react-router';
import { Callout } from '../../components/Callout';
import { Page } from '../../components/Page';
import { PageQueryView } from '../../components/QueryView';
import { joinParts } from '../../utils/formatText';
import { ImportWizard } from './import/ImportWizard';
import { usePaper } from './paperQueries';

function ExistingPaperImport({ paperId }: { paperId: string }): ReactElement {
  const paperQuery = usePaper(paperId);
  return (
    <PageQueryView query={paperQuery}>
      {paper => (
        <Page
          title="Import questions"
          subtitle={joinParts(
            `Into ${paper.title}`,
            paper.examTitle,
            `Class ${paper.classLevel}`,
          )}
          parent={{ label: paper.title, to: `/papers/${paper.id}` }}
        >
          {paper.frozenAt ? (
            <Callout tone="info">
              A student has attempted this paper, so no questions can be added.
              Duplicate it to make a new version.
            </Callout>
          ) : (
            <ImportWizard paperId={paper.id} />
          )}
        </Page>
      )}
    </PageQueryView>
  );
}

export function QuestionImportPage(): ReactElement {
  const [searchParams] = useSearchParams();
  const paperId = searchParams.get('paperId');
  if (paperId) {
    return <ExistingPaperImport paperId={paperId} />;
  }
  return (
    <Page
      title="Import questions"
      subtitle="Into a new draft. Nothing is saved until the last step."
      parent={{ label: 'Papers', to: '/papers' }}
    >
      <ImportWizard />
    </Page>
  );
}
