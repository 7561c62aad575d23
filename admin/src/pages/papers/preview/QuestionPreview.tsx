import { Badge, Group, Text } from '@mantine/core';
import { Check } from 'lucide-react';
import type { ReactElement } from 'react';
import type { Schemas } from '../../../api/types';
import { RichText } from '../../../components/RichText';
import { formatCount, formatNumber } from '../../../utils/formatNumber';
import { getOptionLetter } from '../../../utils/optionLetters';
import type { Paper } from '../paperQueries';
import classes from './preview.module.css';
import { QuestionImage } from './QuestionImage';

const MAX_LARGE_TEXT_CLASS = 2;

type PreviewedQuestion = Pick<
  Schemas['AdminQuestion'],
  'sectionId' | 'text' | 'image' | 'options' | 'optionImages' | 'explanation'
> & {
  correctIndex: number | null;
};

interface QuestionPreviewProps {
  paper: Paper;
  question: PreviewedQuestion;
  heading: string;
  showsAnswer: boolean;
  formulas?: Schemas['Formulas'];
}

/** A question as the app's player draws it. */
export function QuestionPreview({
  paper,
  question,
  heading,
  showsAnswer,
  formulas = paper.formulas,
}: QuestionPreviewProps): ReactElement {
  const section = paper.sections.find(({ id }) => id === question.sectionId);
  const marksCorrect = section?.marksCorrect ?? paper.marksCorrect;
  const marksWrong = section?.marksWrong ?? paper.marksWrong;
  return (
    <article
      aria-label={heading}
      className={classes.question}
      data-large-text={paper.classLevel <= MAX_LARGE_TEXT_CLASS || undefined}
    >
      <Group gap={4} ff="text">
        <div className={classes.heading}>
          <Text size="md" fw={700}>
            {heading}
          </Text>
          <Text size="xs" c="dimmed">
            {section?.name}
          </Text>
        </div>
        <Badge color="green">+{formatCount(marksCorrect, 'mark')}</Badge>
        {marksWrong < 0 && (
          <Badge color="red">−{formatNumber(-marksWrong)}</Badge>
        )}
      </Group>
      <RichText text={question.text} formulas={formulas} />
      {question.image && (
        <QuestionImage image={question.image} maxHeight={260} />
      )}
      <ol className={classes.options}>
        {question.options.map((option, index) => {
          const image = question.optionImages[index];
          const isKey = showsAnswer && index === question.correctIndex;
          return (
            <li
              key={index}
              className={classes.option}
              data-key={isKey || undefined}
            >
              <span className={classes.letter}>{getOptionLetter(index)}</span>
              <div className={classes.optionContent}>
                {image && <QuestionImage image={image} maxHeight={120} />}
                <RichText text={option} formulas={formulas} />
              </div>
              {isKey && (
                <Check size={18} role="img" aria-label="Correct answer" />
              )}
            </li>
          );
        })}
      </ol>
      {showsAnswer && question.explanation && (
        <div className={classes.explanation}>
          <Text ff="text" fw={700}>
            Why
          </Text>
          <RichText text={question.explanation} formulas={formulas} />
        </div>
      )}
    </article>
  );
}
