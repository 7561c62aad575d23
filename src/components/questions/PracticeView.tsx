import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../services/api';
import { sizes, spacing, useBreakpoint } from '../../theme';
import { useReducedMotion } from '../animation';
import { Badge } from '../Badge';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { IconButton } from '../IconButton';
import type { KeyboardAwareScrollViewRef } from '../KeyboardContainers';
import { ProgressBar } from '../ProgressBar';
import { Screen } from '../Screen';
import { ExplanationCard } from './ExplanationCard';
import {
  getOutcome,
  isCorrectChoice,
  NO_ANSWER,
  type PracticeAnswer,
} from './practiceAnswer';
import { PracticeHint } from './PracticeHint';
import { PracticeSteps } from './PracticeSteps';
import { QuestionHeading } from './QuestionHeading';
import { QuestionView, type QuestionContent } from './QuestionView';
import { SwipeView } from './SwipeView';

export interface PracticeQuestion
  extends
    QuestionContent,
    Pick<Schemas['Question'], 'id' | 'section' | 'topic'> {
  correctIndexes: number[];
  explanation: string;
}

interface PracticeViewProps<Question> {
  title: string;
  /** Read once, on mount: a question answered correctly stays in the round. */
  questions: Question[];
  formulas: Schemas['Formulas'];
  classLevel: number;
  /** Called when the answer is shown for a question with a chosen option. */
  onAnswer?: (
    question: Question,
    chosenIndex: number,
    isCorrect: boolean,
  ) => void;
}

/** A whole screen of untimed practice: one question at a time, then a summary. */
export function PracticeView<Question extends PracticeQuestion>({
  title,
  classLevel,
  onAnswer,
  ...initialContent
}: PracticeViewProps<Question>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isMedium, isShort } = useBreakpoint();
  const isLargeWindow = isMedium && !isShort;
  const isMotionReduced = useReducedMotion();
  const [{ questions, formulas }] = useState(initialContent);
  const [index, setIndex] = useState(0);
  const [answers, setAnswers] = useState<Record<string, PracticeAnswer>>({});
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const question = questions[index];
  const revealedCount = Object.values(answers).filter(
    ({ isRevealed }) => isRevealed,
  ).length;

  // A newly revealed explanation is often below the fold. It is laid out by the next frame.
  useEffect(() => {
    if (revealedCount > 0) {
      requestAnimationFrame(() =>
        scrollViewRef.current?.scrollToEnd({ animated: !isMotionReduced }),
      );
    }
  }, [revealedCount, isMotionReduced]);

  function restartRound(): void {
    setAnswers({});
    setIndex(0);
  }

  if (!question) {
    const correctCount = questions.filter(item =>
      isCorrectChoice(item.correctIndexes, answers[item.id]),
    ).length;
    return (
      <Screen title={title} width="reading">
        <EmptyState
          icon={Check}
          badgeColor="green"
          title={t('questions.practice.finished')}
          message={t(
            correctCount > 0
              ? 'questions.practice.summary'
              : 'questions.practice.summaryWithoutScore',
            { correctCount, total: questions.length },
          )}
          action={{ label: t('common.done'), onPress: navigation.goBack }}
        >
          <Button
            label={t('questions.practice.restart')}
            variant="secondary"
            onPress={restartRound}
          />
        </EmptyState>
      </Screen>
    );
  }

  const answer = answers[question.id] ?? NO_ANSWER;
  const isCorrect = isCorrectChoice(question.correctIndexes, answer);
  const nextLabel = t(
    index === questions.length - 1
      ? 'questions.practice.finish'
      : 'common.next',
  );
  const moveBy = (step: number): void => setIndex(Math.max(0, index + step));
  const updateAnswer = (change: Partial<PracticeAnswer>): void =>
    setAnswers({ ...answers, [question.id]: { ...answer, ...change } });
  const revealAnswer = (): void => {
    updateAnswer({ isRevealed: true });
    if (answer.chosenIndex !== null) {
      onAnswer?.(question, answer.chosenIndex, isCorrect);
    }
  };

  const controls = (
    <View style={styles.controls}>
      <IconButton
        icon={ChevronLeft}
        label={t('common.previous')}
        variant="outlined"
        isDisabled={index === 0}
        onPress={() => moveBy(-1)}
        style={styles.arrow}
      />
      <Button
        label={
          answer.isRevealed ? nextLabel : t('questions.practice.showAnswer')
        }
        variant={answer.isRevealed ? 'primary' : 'inverse'}
        trailingIcon={answer.isRevealed ? ChevronRight : undefined}
        onPress={answer.isRevealed ? () => moveBy(1) : revealAnswer}
        style={styles.mainButton}
      />
      {!answer.isRevealed && (
        <IconButton
          icon={ChevronRight}
          label={nextLabel}
          variant="outlined"
          onPress={() => moveBy(1)}
          style={styles.arrow}
        />
      )}
    </View>
  );

  return (
    <Screen
      title={title}
      background="plain"
      width="reading"
      contentKey={question.id}
      scrollViewRef={scrollViewRef}
      footer={
        <>
          {isLargeWindow && (
            <PracticeSteps
              outcomes={questions.map(({ id, correctIndexes }) =>
                getOutcome(correctIndexes, answers[id]),
              )}
              currentIndex={index}
              onSelect={setIndex}
            />
          )}
          {controls}
        </>
      }
      footerWidth={isLargeWindow ? 'reading' : 'form'}
    >
      <ProgressBar
        label={t('questions.practice.progress')}
        value={index + 1}
        maximum={questions.length}
      />
      <SwipeView onSwipe={moveBy}>
        <QuestionHeading
          index={index}
          questionCount={questions.length}
          section={question.section}
        >
          {question.topic ? <Badge label={question.topic} tone="info" /> : null}
        </QuestionHeading>
        <QuestionView
          question={question}
          formulas={formulas}
          classLevel={classLevel}
          chosenIndex={answer.chosenIndex}
          correctIndexes={
            answer.isRevealed ? question.correctIndexes : undefined
          }
          onChoose={
            answer.isRevealed
              ? undefined
              : chosenIndex => updateAnswer({ chosenIndex })
          }
        />
        {answer.isRevealed && answer.chosenIndex !== null && (
          <Banner
            icon={isCorrect ? CircleCheck : Lightbulb}
            tone={isCorrect ? 'success' : 'warning'}
            message={t(
              isCorrect
                ? 'questions.practice.correct'
                : 'questions.practice.wrong',
            )}
          />
        )}
        {answer.isRevealed && (
          <ExplanationCard
            explanation={question.explanation}
            formulas={formulas}
            classLevel={classLevel}
          />
        )}
        {!answer.isRevealed && isLargeWindow && <PracticeHint />}
      </SwipeView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', gap: spacing.sm },
  arrow: { width: sizes.button },
  mainButton: { flex: 1 },
});
