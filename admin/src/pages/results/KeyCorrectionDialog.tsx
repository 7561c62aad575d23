import { Button, Checkbox, Paper, Radio, Stack } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactElement } from 'react';
import { api } from '../../api/client';
import type { Schemas } from '../../api/types';
import { Callout, ProblemAlert } from '../../components/Callout';
import { FormDialog } from '../../components/dialogs/FormDialog';
import {
  ReasonField,
  validateReason,
} from '../../components/dialogs/ReasonDialog';
import { RichText } from '../../components/RichText';
import { formatCount } from '../../utils/formatNumber';
import { joinParts } from '../../utils/formatText';
import { notifySuccess } from '../../utils/notify';
import { getOptionLetter } from '../../utils/optionLetters';
import { formatCoefficient } from './itemStatistics';
import { useSetSessionResults } from './useSessionResults';

interface CorrectionValues {
  rule: Schemas['MarkingRule'];
  acceptedIndexes: string[];
  reason: string;
}

interface KeyCorrectionDialogProps {
  results: Schemas['SessionResults'];
  item: Schemas['ItemStatistics'];
  formulas: Schemas['Formulas'];
  onClose(): void;
}

export function KeyCorrectionDialog({
  results: { session, corrections },
  item,
  formulas,
  onClose,
}: KeyCorrectionDialogProps): ReactElement {
  const correction = corrections.find(
    ({ questionId }) => questionId === item.questionId,
  );
  const params = { path: { id: session.id, questionId: item.questionId } };
  const setSessionResults = useSetSessionResults();

  function showImpact(results: Schemas['SessionResults']): void {
    setSessionResults(results);
    notifySuccess(
      `The key of question ${item.number} has been saved. Students don’t see it yet.`,
    );
    if (session.resultsPublishedAt) {
      window.scrollTo({ top: 0 });
    }
  }

  const correctKey = api.useMutation(
    'put',
    '/admin/sessions/{id}/key-corrections/{questionId}',
    { onSuccess: showImpact },
  );
  const removeCorrection = api.useMutation(
    'delete',
    '/admin/sessions/{id}/key-corrections/{questionId}',
    { onSuccess: showImpact },
  );
  const form = useForm<CorrectionValues>({
    initialValues: {
      rule: correction?.rule ?? 'acceptOptions',
      acceptedIndexes: (correction?.acceptedIndexes ?? []).map(String),
      reason: correction?.reason ?? '',
    },
    validate: {
      acceptedIndexes: (indexes, { rule }) =>
        rule === 'acceptOptions' && indexes.length === 0
          ? 'Tick at least one option.'
          : null,
      reason: validateReason,
    },
  });

  function saveCorrection({
    rule,
    acceptedIndexes,
    reason,
  }: CorrectionValues): Promise<unknown> {
    const body =
      rule === 'acceptOptions'
        ? { rule, reason, acceptedIndexes: acceptedIndexes.map(Number) }
        : { rule, reason };
    return correctKey.mutateAsync({ params, body });
  }

  return (
    <FormDialog
      title={`Correct the key of question ${item.number}`}
      submitLabel="Save and preview"
      width={600}
      form={form}
      onSubmit={saveCorrection}
      onClose={onClose}
    >
      <Paper
        p="sm"
        bg="var(--padak-muted-surface)"
        ff="Poppins"
        style={{ whiteSpace: 'pre-wrap' }}
      >
        <RichText text={item.text} formulas={formulas} />
      </Paper>
      {correction && (
        <Callout
          tone="info"
          action={
            <Button
              variant="default"
              size="xs"
              loading={removeCorrection.isPending}
              onClick={() =>
                removeCorrection.mutate({ params }, { onSuccess: onClose })
              }
            >
              Restore the author’s key
            </Button>
          }
        >
          This key has been corrected before.
        </Callout>
      )}
      <ProblemAlert error={removeCorrection.error} />
      <Radio.Group label="Correction" {...form.getInputProps('rule')}>
        <Stack gap="xs" mt={4}>
          <Radio
            value="acceptOptions"
            label="Accept another option, or several"
          />
          <Radio
            value="marksToAll"
            label="Give its marks to all, answered or not"
          />
          <Radio
            value="dropped"
            label="Drop the question, which lowers the maximum score"
          />
        </Stack>
      </Radio.Group>
      {form.values.rule === 'acceptOptions' && (
        <Checkbox.Group
          label="Options that earn the marks"
          {...form.getInputProps('acceptedIndexes')}
        >
          <Stack gap="xs" my={4}>
            {item.options.map(({ text, count, pointBiserial }, index) => (
              <Checkbox
                key={index}
                value={String(index)}
                label={
                  <RichText
                    text={`${getOptionLetter(index)}. ${text}`}
                    formulas={formulas}
                  />
                }
                description={joinParts(
                  index === item.originalIndex && 'The author’s key',
                  formatCount(count, 'student'),
                  pointBiserial !== null &&
                    `correlation ${formatCoefficient(pointBiserial)}`,
                )}
              />
            ))}
          </Stack>
        </Checkbox.Group>
      )}
      <ReasonField
        rows={2}
        description="Students read this beside the question."
        {...form.getInputProps('reason')}
      />
    </FormDialog>
  );
}
