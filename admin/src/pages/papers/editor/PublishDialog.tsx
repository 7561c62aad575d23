import { Anchor, Group, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { api } from '../../../api/client';
import { Callout } from '../../../components/Callout';
import { ConfirmDialog } from '../../../components/dialogs/ConfirmDialog';
import { notifySuccess } from '../../../utils/notify';
import { usePaperMutationOptions, type Paper } from '../paperQueries';
import { getQuestionNumber, useSelectQuestion } from './questionSelection';

const MAX_LINK_COUNT = 8;

const PUBLISHING_EFFECTS = {
  sample:
    'Students of this class will see the questions and their answers at once.',
  mock: 'Students of this class can take it at once. Its questions and marks freeze at the first attempt.',
  exam: 'It can then be scheduled. Students see it only after they start its session, and it freezes at the first attempt.',
};

export function PublishDialog({
  paper,
  onClose,
}: {
  paper: Paper;
  onClose(): void;
}): ReactElement {
  const selectQuestion = useSelectQuestion();
  const publishPaper = api.useMutation(
    'post',
    '/admin/papers/{id}/publish',
    usePaperMutationOptions(paper.id),
  );
  const hasErrors = paper.problems.some(({ severity }) => severity === 'error');

  function openQuestion(questionId: string): void {
    onClose();
    selectQuestion({ question: questionId });
  }

  return (
    <ConfirmDialog
      title={hasErrors ? 'Not ready to publish' : 'Publish this paper?'}
      submitLabel="Publish"
      width={540}
      isSubmitDisabled={hasErrors}
      onClose={onClose}
      onSubmit={async () => {
        await publishPaper.mutateAsync({ params: { path: { id: paper.id } } });
        notifySuccess('Paper published.');
      }}
    >
      {!hasErrors && (
        <Text>
          The paper is published as it was last saved.{' '}
          {PUBLISHING_EFFECTS[paper.kind]}
        </Text>
      )}
      {paper.problems.map(({ severity, message, questionIds }) => (
        <Callout
          key={message}
          tone={severity}
          title={severity === 'error' ? 'Must be fixed' : 'Worth checking'}
        >
          {message}
          <Group gap="0 0.75rem">
            {questionIds.slice(0, MAX_LINK_COUNT).map(id => (
              <Anchor
                key={id}
                component="button"
                type="button"
                onClick={() => openQuestion(id)}
              >
                Question {getQuestionNumber(paper, id)}
              </Anchor>
            ))}
            {questionIds.length > MAX_LINK_COUNT && (
              <span>and {questionIds.length - MAX_LINK_COUNT} more</span>
            )}
          </Group>
        </Callout>
      ))}
    </ConfirmDialog>
  );
}
