import { SimpleGrid, Switch } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import type { ReactElement } from 'react';
import { IstDateTimeInput } from '../../components/IstDateTimeInput';
import { MinutesInput } from '../../components/MinutesInput';
import { SectionCard } from '../../components/SectionCard';
import type { ScheduleValues } from './schedule';

interface ScheduleFieldsProps<Values> {
  form: UseFormReturnType<Values>;
  /** Disables the fields that must be the same for every candidate. */
  hasAttempts?: boolean;
  isDisabled?: boolean;
}

export function ScheduleFields<Values extends ScheduleValues>({
  form,
  hasAttempts,
  isDisabled,
}: ScheduleFieldsProps<Values>): ReactElement {
  const isFixed = hasAttempts || isDisabled;
  return (
    <SectionCard title="Schedule">
      <SimpleGrid cols={{ base: 1, xs: 2, sm: 1, lg: 2 }}>
        <IstDateTimeInput
          label="Start"
          disabled={isFixed}
          {...form.getInputProps('startsAt')}
        />
        <IstDateTimeInput
          label="Enrolment closes"
          description="Leave empty to close it at the start."
          disabled={isDisabled}
          {...form.getInputProps('enrolmentClosesAt')}
        />
        <MinutesInput
          label="Start window"
          description="How long students have to begin. A long window lets the paper leak."
          disabled={isDisabled}
          {...form.getInputProps('windowMinutes')}
        />
        <MinutesInput
          label="Duration"
          description="Counted from each student’s own start."
          disabled={isFixed}
          {...form.getInputProps('durationMinutes')}
        />
        <IstDateTimeInput
          label="Results"
          description="They publish then, unless you hold them."
          disabled={isDisabled}
          {...form.getInputProps('resultsAt')}
        />
      </SimpleGrid>
      <Switch
        label="Proctored"
        description="Needs the camera and microphone, and takes a snapshot every minute."
        disabled={isFixed}
        {...form.getInputProps('proctored', { type: 'checkbox' })}
      />
    </SectionCard>
  );
}
