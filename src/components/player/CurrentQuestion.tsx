import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useAttempt } from '../../hooks/useAttempt';
import type { Schemas } from '../../services/api';
import { spacing } from '../../theme';
import { formatSignedNumber } from '../../utils/formatNumber';
import { Badge } from '../Badge';
import { QuestionHeading } from '../questions/QuestionHeading';
import { QuestionView } from '../questions/QuestionView';
import { SwipeView } from '../questions/SwipeView';
import { selectCurrentResponse } from './questionStatus';

interface AnswerableQuestionProps {
  paper: Schemas['Paper'];
  question: Schemas['Question'];
}

function AnswerableQuestion({
  paper,
  question,
}: AnswerableQuestionProps): ReactElement {
  const chosenIndex = useAttempt(
    state => selectCurrentResponse(state)?.chosenIndex ?? null,
  );
  const chooseOption = useAttempt(state => state.chooseOption);
  return (
    <QuestionView
      question={question}
      formulas={paper.formulas}
      classLevel={paper.classLevel}
      chosenIndex={chosenIndex}
      onChoose={chooseOption}
    />
  );
}

interface CurrentQuestionProps {
  paper: Schemas['Paper'];
  contentStyle: StyleProp<ViewStyle>;
}

export function CurrentQuestion({
  paper,
  contentStyle,
}: CurrentQuestionProps): ReactElement | null {
  const { t } = useTranslation();
  const questions = useAttempt(state => state.questions);
  const index = useAttempt(state => state.currentIndex);
  const goToQuestion = useAttempt(state => state.goToQuestion);
  const scrollViewRef = useRef<ScrollView>(null);
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [index]);

  const question = questions[index];
  if (!question) {
    return null;
  }
  const { marksCorrect, marksWrong } =
    paper.sections.find(({ name }) => name === question.section) ?? paper;
  return (
    <ScrollView
      ref={scrollViewRef}
      persistentScrollbar
      contentContainerStyle={[styles.content, contentStyle]}
    >
      <SwipeView onSwipe={step => goToQuestion(index + step)}>
        <QuestionHeading
          index={index}
          questionCount={questions.length}
          section={question.section}
        >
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
        </QuestionHeading>
        <AnswerableQuestion paper={paper} question={question} />
      </SwipeView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
