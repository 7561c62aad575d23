import {
  memo,
  useCallback,
  useDeferredValue,
  useEffect,
  useRef,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { retryFailedImages } from '../../hooks/queries/useImageUri';
import { useAttempt } from '../../hooks/useAttempt';
import { useRuntime } from '../../hooks/useRuntime';
import type { Schemas } from '../../services/api';
import { spacing } from '../../theme';
import { formatSignedNumber } from '../../utils/formatNumber';
import { Badge } from '../Badge';
import { QuestionHeading } from '../questions/QuestionHeading';
import { QuestionView } from '../questions/QuestionView';
import { SwipeView } from '../questions/SwipeView';

function MarksBadges({
  marksCorrect,
  marksWrong,
}: Pick<Schemas['Paper'], 'marksCorrect' | 'marksWrong'>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Badge
        tone="success"
        label={t('attempt.player.marksCorrect', {
          count: marksCorrect,
          marks: formatSignedNumber(marksCorrect),
        })}
      />
      {marksWrong < 0 && (
        <Badge
          tone="error"
          label={t('attempt.player.marksWrong', {
            marks: formatSignedNumber(marksWrong),
          })}
        />
      )}
    </>
  );
}

const MemoizedMarksBadges = memo(MarksBadges);

interface AnswerableQuestionProps {
  paper: Schemas['Paper'];
  question: Schemas['Question'];
}

function AnswerableQuestion({
  paper,
  question,
}: AnswerableQuestionProps): ReactElement {
  const chosenIndex = useAttempt(
    state => state.responses[question.id]?.chosenIndex ?? null,
  );
  const chooseOption = useAttempt(state => state.chooseOption);
  const answerQuestion = useCallback(
    (optionIndex: number) => chooseOption(optionIndex, question.id),
    [chooseOption, question.id],
  );
  return (
    <QuestionView
      question={question}
      formulas={paper.formulas}
      classLevel={paper.classLevel}
      chosenIndex={chosenIndex}
      onChoose={answerQuestion}
    />
  );
}

const MemoizedAnswerableQuestion = memo(AnswerableQuestion);

interface CurrentQuestionProps {
  paper: Schemas['Paper'];
  contentStyle: StyleProp<ViewStyle>;
}

/** A background render prepares both adjacent questions, so that Next and Previous only reveal a mounted question. */
export function CurrentQuestion({
  paper,
  contentStyle,
}: CurrentQuestionProps): ReactElement | null {
  const questions = useAttempt(state => state.questions);
  const currentIndex = useAttempt(state => state.currentIndex);
  const deferredIndex = useDeferredValue(currentIndex);
  const moveBy = useAttempt(state => state.moveBy);
  const { queryClient } = useRuntime();
  const scrollViewRef = useRef<ScrollView>(null);
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
    // Revealing a question mounts nothing, so its failed images would not reload.
    retryFailedImages(queryClient);
  }, [currentIndex, queryClient]);

  const section = questions[currentIndex]?.section;
  if (section === undefined) {
    return null;
  }
  const { marksCorrect, marksWrong } =
    paper.sections.find(({ name }) => name === section) ?? paper;

  function renderQuestion(
    question: Schemas['Question'],
    index: number,
  ): ReactElement | null {
    const isCurrent = index === currentIndex;
    if (!isCurrent && Math.abs(index - deferredIndex) > 1) {
      return null;
    }
    return (
      <View
        key={question.id}
        // Fabric would flatten the visible view, and reparent its children on every move.
        collapsable={false}
        style={!isCurrent && styles.hidden}
      >
        <MemoizedAnswerableQuestion paper={paper} question={question} />
      </View>
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      persistentScrollbar
      contentContainerStyle={[styles.content, contentStyle]}
    >
      <SwipeView onSwipe={moveBy}>
        <QuestionHeading
          index={currentIndex}
          questionCount={questions.length}
          section={section}
        >
          <MemoizedMarksBadges
            marksCorrect={marksCorrect}
            marksWrong={marksWrong}
          />
        </QuestionHeading>
        {questions.map(renderQuestion)}
      </SwipeView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: spacing.xs, paddingBottom: spacing.md },
  hidden: { display: 'none' },
});
