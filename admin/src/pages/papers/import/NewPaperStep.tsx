import { Button, Group } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import type { ReactElement } from 'react';
import type { Schemas } from '../../../api/types';
import { ProblemAlert } from '../../../components/Callout';
import { SectionCard } from '../../../components/SectionCard';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { SettingsFields } from '../settings/SettingsFields';
import {
  buildPaperSettings,
  type SettingsValues,
} from '../settings/settingsValues';

interface NewPaperStepProps {
  form: UseFormReturnType<SettingsValues>;
  submitLabel: string;
  onBack(): void;
  onSubmit(settings: Schemas['PaperSettings']): Promise<void>;
}

export function NewPaperStep({
  form,
  submitLabel,
  onBack,
  onSubmit,
}: NewPaperStepProps): ReactElement {
  const { handleSubmit, isSubmitting, error } = useFormSubmit(form, values =>
    onSubmit(buildPaperSettings(values)),
  );
  return (
    <form noValidate onSubmit={handleSubmit}>
      <SectionCard
        title="The new paper"
        description="It opens as a draft, which students can’t see."
      >
        <SettingsFields form={form} />
        <ProblemAlert error={error} />
        <Group justify="flex-end" gap="xs">
          <Button variant="default" onClick={onBack}>
            Back
          </Button>
          <Button type="submit" loading={isSubmitting}>
            {submitLabel}
          </Button>
        </Group>
      </SectionCard>
    </form>
  );
}
