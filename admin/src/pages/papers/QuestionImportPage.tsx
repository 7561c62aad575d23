import { Button, Card } from '@mantine/core';
import { Lock } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link, useSearchParams } from 'react-router';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { PageQueryView } from '../../components/QueryView';
import { formatClassLevel } from '../../utils/classLevels';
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
            formatClassLevel(paper.classLevel),
          )}
          parent={{ label: paper.title, to: `/papers/${paper.id}` }}
        >
          {paper.frozenAt ? (
            <Card>
              <EmptyState
                icon={Lock}
                title="This paper is frozen"
                message="A student has attempted it, so no questions can be added. Duplicate it to make a new version."
                action={
                  <Button component={Link} to={`/papers/${paper.id}`}>
                    Open the paper
                  </Button>
                }
              />
            </Card>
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
