import { Card, Group, Stack, Switch, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Eye } from 'lucide-react';
import type { ReactElement } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { getQuestionNumber } from '../editor/questionSelection';
import { PagedItems } from '../PagedItems';
import type { Paper } from '../paperQueries';
import classes from './preview.module.css';
import { QuestionPreview } from './QuestionPreview';

export function PreviewTab({ paper }: { paper: Paper }): ReactElement {
  const [showsAnswers, { toggle }] = useDisclosure();
  if (paper.questionCount === 0) {
    return (
      <Card>
        <EmptyState
          icon={Eye}
          title="Nothing to preview yet"
          message="Add a question under Questions, and it appears here as students will see it."
        />
      </Card>
    );
  }
  return (
    <Stack>
      <Group justify="space-between" gap="xs">
        <Text c="dimmed">
          Each card is about as wide as a phone.
          {paper.shuffleQuestions &&
            ' Every student gets a different order within each section.'}
        </Text>
        <Switch label="Show answers" checked={showsAnswers} onChange={toggle} />
      </Group>
      <PagedItems items={paper.questions}>
        {questions => (
          <div className={classes.grid}>
            {questions.map(question => (
              <Card key={question.id}>
                <QuestionPreview
                  paper={paper}
                  question={question}
                  heading={`Question ${getQuestionNumber(paper, question.id)} of ${paper.questionCount}`}
                  showsAnswer={showsAnswers}
                />
              </Card>
            ))}
          </div>
        )}
      </PagedItems>
    </Stack>
  );
}
