import { Box, Card, Text, UnstyledButton } from '@mantine/core';
import { CircleAlert, Plus } from 'lucide-react';
import {
  useState,
  type DragEvent,
  type ReactElement,
  type ReactNode,
} from 'react';
import type { Paper } from '../paperQueries';
import classes from './editor.module.css';
import {
  getQuestionNumber,
  listSectionQuestions,
  useSelectQuestion,
} from './questionSelection';
import { useMoveQuestion } from './useMoveQuestion';

const DRAG_DATA_TYPE = 'application/x-padak-question';

interface OutlineItemProps {
  label?: string;
  isSelected: boolean;
  /** Makes the item draggable. */
  draggedQuestionId?: string;
  onSelect(): void;
  onDropQuestion(questionId: string): void;
  children: ReactNode;
}

function OutlineItem({
  label,
  isSelected,
  draggedQuestionId,
  onSelect,
  onDropQuestion,
  children,
}: OutlineItemProps): ReactElement {
  const [isDropTarget, setIsDropTarget] = useState(false);

  function handleDragOver(event: DragEvent): void {
    if (event.dataTransfer.types.includes(DRAG_DATA_TYPE)) {
      event.preventDefault();
      setIsDropTarget(true);
    }
  }

  function handleDrop(event: DragEvent): void {
    event.preventDefault();
    setIsDropTarget(false);
    onDropQuestion(event.dataTransfer.getData(DRAG_DATA_TYPE));
  }

  return (
    <UnstyledButton
      className={classes.outlineItem}
      aria-label={label}
      aria-current={isSelected}
      data-drop-target={isDropTarget || undefined}
      draggable={draggedQuestionId !== undefined}
      onClick={isSelected ? undefined : onSelect}
      onDragStart={event =>
        event.dataTransfer.setData(DRAG_DATA_TYPE, draggedQuestionId ?? '')
      }
      onDragOver={handleDragOver}
      onDragLeave={() => setIsDropTarget(false)}
      onDrop={handleDrop}
    >
      {children}
    </UnstyledButton>
  );
}

interface QuestionOutlineProps {
  paper: Paper;
  /** A question's id, or the id of the section that gets a new question. */
  selectedId: string | undefined;
}

function OutlineSection({
  paper,
  section,
  selectedId,
}: QuestionOutlineProps & {
  section: Paper['sections'][number];
}): ReactElement {
  const selectQuestion = useSelectQuestion();
  const moveQuestion = useMoveQuestion(paper.id);
  const questions = listSectionQuestions(paper, section.id);
  const invalidIds = new Set(
    paper.problems
      .filter(({ severity }) => severity === 'error')
      .flatMap(({ questionIds }) => questionIds),
  );
  return (
    <Box role="group" aria-label={section.name} mb={4}>
      <Text size="xs" fw={700} p="xs" pb={4}>
        {section.name}
      </Text>
      {questions.map((question, index) => (
        <OutlineItem
          key={question.id}
          isSelected={question.id === selectedId}
          draggedQuestionId={paper.frozenAt ? undefined : question.id}
          onSelect={() => selectQuestion({ question: question.id })}
          onDropQuestion={id =>
            moveQuestion(id, { sectionId: section.id, index })
          }
        >
          <span className={classes.number}>
            {getQuestionNumber(paper, question.id)}
          </span>
          <Text span size="xs" flex={1} truncate>
            {question.text || question.image?.description}
          </Text>
          {invalidIds.has(question.id) && (
            <CircleAlert
              size={16}
              color="var(--mantine-color-error)"
              role="img"
              aria-label="Has a problem"
            />
          )}
        </OutlineItem>
      ))}
      {!paper.frozenAt && (
        <OutlineItem
          label={`Add question to ${section.name}`}
          isSelected={section.id === selectedId}
          onSelect={() => selectQuestion({ newIn: section.id })}
          onDropQuestion={id =>
            moveQuestion(id, { sectionId: section.id, index: questions.length })
          }
        >
          <span className={classes.number}>
            <Plus size={14} />
          </span>
          <Text span size="xs" c="dimmed">
            Add question
          </Text>
        </OutlineItem>
      )}
    </Box>
  );
}

export function QuestionOutline(props: QuestionOutlineProps): ReactElement {
  return (
    <Card
      component="nav"
      aria-label="Questions in this paper"
      padding="xs"
      className={classes.outline}
    >
      {props.paper.sections.map(section => (
        <OutlineSection key={section.id} section={section} {...props} />
      ))}
    </Card>
  );
}
