import { Button, Card } from '@mantine/core';
import { FileQuestion } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { Link, Navigate, useSearchParams } from 'react-router';
import { EmptyState } from '../../../components/EmptyState';
import type { Paper } from '../paperQueries';
import classes from './editor.module.css';
import { QuestionEditor } from './QuestionEditor';
import { QuestionOutline } from './QuestionOutline';
import { useSelectQuestion } from './questionSelection';

function EmptyPaper({ paper }: { paper: Paper }): ReactElement {
  const selectQuestion = useSelectQuestion();
  const [section] = paper.sections;
  return (
    <Card className={classes.wideCard}>
      <EmptyState
        icon={FileQuestion}
        title="No questions yet"
        message="Write the first one, or import them from an Excel, CSV, Aiken or GIFT file."
        action={
          <>
            <Button
              variant="default"
              component={Link}
              to={`/papers/import?paperId=${paper.id}`}
            >
              Import questions
            </Button>
            <Button
              onClick={() => selectQuestion(section && { newIn: section.id })}
            >
              Write a question
            </Button>
          </>
        }
      />
    </Card>
  );
}

function SelectedQuestion({
  paper,
  selectedId,
}: {
  paper: Paper;
  selectedId: string | undefined;
}): ReactElement {
  // Resolved once, so that the editor keeps its text when someone else deletes the question or its section.
  const [{ question, sectionId }] = useState(() => {
    const savedQuestion = paper.questions.find(({ id }) => id === selectedId);
    const section = paper.sections.find(({ id }) => id === selectedId);
    return {
      question: savedQuestion,
      sectionId: savedQuestion?.sectionId ?? section?.id,
    };
  });
  if (sectionId) {
    return (
      <QuestionEditor
        paper={paper}
        questionId={question?.id}
        initialSectionId={sectionId}
      />
    );
  }
  return paper.questions.length > 0 ? (
    <Navigate to="." replace />
  ) : (
    <EmptyPaper paper={paper} />
  );
}

export function QuestionsTab({ paper }: { paper: Paper }): ReactElement {
  const [searchParams] = useSearchParams();
  const urlId = searchParams.get('question') ?? searchParams.get('newIn');
  const selectedId = urlId ?? paper.questions[0]?.id;
  return (
    <div className={classes.container}>
      {/* The default selection is stored in the URL, so that reordering never replaces the open question. */}
      {selectedId && urlId === null && (
        <Navigate to={`?question=${selectedId}`} replace />
      )}
      <div className={classes.layout}>
        <QuestionOutline paper={paper} selectedId={selectedId} />
        <SelectedQuestion
          key={selectedId}
          paper={paper}
          selectedId={selectedId}
        />
      </div>
    </div>
  );
}
