import { ActionIcon, Group, Menu } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import {
  ArrowDown,
  ArrowUp,
  CornerDownRight,
  Ellipsis,
  Trash2,
} from 'lucide-react';
import type { ReactElement } from 'react';
import { api } from '../../../api/client';
import type { Schemas } from '../../../api/types';
import { ConfirmDialog } from '../../../components/dialogs/ConfirmDialog';
import { IconAction } from '../IconAction';
import { usePaperMutationOptions, type Paper } from '../paperQueries';
import {
  getQuestionNumber,
  listSectionQuestions,
  useSelectQuestion,
} from './questionSelection';
import { useMoveQuestion } from './useMoveQuestion';

interface QuestionActionsProps {
  paper: Paper;
  question: Schemas['AdminQuestion'];
  onDeleted(): void;
}

export function QuestionActions({
  paper,
  question,
  onDeleted,
}: QuestionActionsProps): ReactElement {
  const [isDeleting, deleteDialog] = useDisclosure();
  const selectQuestion = useSelectQuestion();
  const moveQuestion = useMoveQuestion(paper.id);
  const deleteMutation = api.useMutation(
    'delete',
    '/admin/papers/{id}/questions/{questionId}',
    usePaperMutationOptions(paper.id),
  );
  const { id: questionId, sectionId } = question;
  const sectionQuestions = listSectionQuestions(paper, sectionId);
  const index = sectionQuestions.indexOf(question);

  async function deleteQuestion(): Promise<void> {
    const { questions } = await deleteMutation.mutateAsync({
      params: {
        path: { id: paper.id, questionId },
        query: { version: question.version },
      },
    });
    const nextQuestion =
      questions[paper.questions.indexOf(question)] ?? questions.at(-1);
    onDeleted();
    selectQuestion(nextQuestion && { question: nextQuestion.id });
  }

  return (
    <Group gap={2}>
      <IconAction
        icon={ArrowUp}
        label="Move question up"
        disabled={index === 0}
        onClick={() =>
          moveQuestion(questionId, { sectionId, index: index - 1 })
        }
      />
      <IconAction
        icon={ArrowDown}
        label="Move question down"
        disabled={index === sectionQuestions.length - 1}
        onClick={() =>
          moveQuestion(questionId, { sectionId, index: index + 1 })
        }
      />
      <Menu position="bottom-end">
        <Menu.Target>
          <ActionIcon
            variant="subtle"
            color="gray"
            size={32}
            aria-label="More question actions"
          >
            <Ellipsis size={17} />
          </ActionIcon>
        </Menu.Target>
        <Menu.Dropdown>
          {paper.sections
            .filter(({ id }) => id !== sectionId)
            .map(({ id, name }) => (
              <Menu.Item
                key={id}
                leftSection={<CornerDownRight size={16} />}
                onClick={() =>
                  moveQuestion(questionId, {
                    sectionId: id,
                    index: listSectionQuestions(paper, id).length,
                  })
                }
              >
                Move to {name}
              </Menu.Item>
            ))}
          <Menu.Item
            c="red"
            leftSection={<Trash2 size={16} />}
            onClick={deleteDialog.open}
          >
            Delete question
          </Menu.Item>
        </Menu.Dropdown>
      </Menu>
      {isDeleting && (
        <ConfirmDialog
          title="Delete this question?"
          submitLabel="Delete question"
          isDestructive
          onSubmit={deleteQuestion}
          onClose={deleteDialog.close}
        >
          Question {getQuestionNumber(paper, questionId)} will be deleted. This
          can’t be undone.
        </ConfirmDialog>
      )}
    </Group>
  );
}
