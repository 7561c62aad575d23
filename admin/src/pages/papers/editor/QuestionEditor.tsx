import { Stack } from '@mantine/core';
import type { ReactElement } from 'react';
import { api } from '../../../api/client';
import { Callout } from '../../../components/Callout';
import { SectionCard } from '../../../components/SectionCard';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { notifySuccess } from '../../../utils/notify';
import { usePaperMutationOptions, type Paper } from '../paperQueries';
import { QuestionPreview } from '../preview/QuestionPreview';
import { SaveBar } from '../SaveBar';
import { useVersionedForm } from '../useVersionedForm';
import classes from './editor.module.css';
import { FrozenQuestion } from './FrozenQuestion';
import { QuestionActions } from './QuestionActions';
import { QuestionFields } from './QuestionFields';
import {
  getQuestionNumber,
  listSectionQuestions,
  useSelectQuestion,
} from './questionSelection';
import {
  buildQuestionInput,
  buildQuestionValues,
  validateQuestion,
  type QuestionValues,
} from './questionValues';
import { useLivePreview } from './useLivePreview';

interface QuestionEditorProps {
  paper: Paper;
  /** Undefined for a new question. */
  questionId: string | undefined;
  initialSectionId: string;
}

export function QuestionEditor({
  paper,
  questionId,
  initialSectionId,
}: QuestionEditorProps): ReactElement {
  const question = paper.questions.find(({ id }) => id === questionId);
  const sectionId = question?.sectionId ?? initialSectionId;
  const versionedForm = useVersionedForm(
    question?.version ?? 0,
    buildQuestionValues(question),
    validateQuestion,
  );
  const { form, baseVersion, markSaved } = versionedForm;
  const preview = useLivePreview(form.values, paper.formulas);
  const selectQuestion = useSelectQuestion();
  const mutationOptions = usePaperMutationOptions(paper.id);
  const addMutation = api.useMutation(
    'post',
    '/admin/papers/{id}/questions',
    mutationOptions,
  );
  const updateMutation = api.useMutation(
    'put',
    '/admin/papers/{id}/questions/{questionId}',
    mutationOptions,
  );

  async function saveQuestion(values: QuestionValues): Promise<void> {
    const input = buildQuestionInput(values);
    const savedPaper = question
      ? await updateMutation.mutateAsync({
          params: { path: { id: paper.id, questionId: question.id } },
          body: { ...input, version: baseVersion },
        })
      : await addMutation.mutateAsync({
          params: { path: { id: paper.id } },
          body: { ...input, sectionId },
        });
    markSaved(values);
    notifySuccess('Question saved.');
    const addedQuestion =
      !question && listSectionQuestions(savedPaper, sectionId).at(-1);
    if (addedQuestion) {
      selectQuestion({ question: addedQuestion.id });
    }
  }

  const { handleSubmit, ...submitState } = useFormSubmit(form, saveQuestion);
  const heading = question
    ? `Question ${getQuestionNumber(paper, question.id)}`
    : 'New question';
  const errors = paper.problems.filter(
    ({ severity, questionIds }) =>
      severity === 'error' && questionIds.some(id => id === questionId),
  );

  // Edits that a freeze interrupted stay visible, so that the author can copy them.
  if (question && paper.frozenAt && !versionedForm.hasUnsavedChanges()) {
    return (
      <FrozenQuestion paper={paper} question={question} heading={heading} />
    );
  }
  return (
    <>
      <form noValidate onSubmit={handleSubmit}>
        <SectionCard
          title={heading}
          actions={
            question && (
              <QuestionActions
                paper={paper}
                question={question}
                onDeleted={versionedForm.discardChanges}
              />
            )
          }
        >
          {errors.map(({ message }) => (
            <Callout key={message} tone="warning" title="Fix before publishing">
              {message}
            </Callout>
          ))}
          <QuestionFields
            form={form}
            texProblems={preview.problems}
            topics={paper.syllabusTopics}
          />
        </SectionCard>
        <SaveBar
          label="Save question"
          versionedForm={versionedForm}
          deletionWarning={
            questionId && !question
              ? 'This question has been deleted. Saving adds it again.'
              : undefined
          }
          {...submitState}
        />
      </form>
      <Stack gap="sm" className={classes.preview}>
        {question && versionedForm.hasConflict && (
          <SectionCard title="Their version">
            <QuestionPreview
              paper={paper}
              question={question}
              heading={heading}
              showsAnswer
            />
          </SectionCard>
        )}
        <SectionCard
          title="Student’s view"
          description="With the answer shown, as in the review"
        >
          <QuestionPreview
            paper={paper}
            question={{ ...form.values, sectionId }}
            formulas={preview.formulas}
            heading={heading}
            showsAnswer
          />
        </SectionCard>
      </Stack>
    </>
  );
}
