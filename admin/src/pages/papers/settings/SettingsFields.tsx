import {
  Checkbox,
  NativeSelect,
  NumberInput,
  SimpleGrid,
  TextInput,
  type NumberInputProps,
} from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import type { ReactElement } from 'react';
import { api } from '../../../api/client';
import { Callout } from '../../../components/Callout';
import { MinutesInput } from '../../../components/MinutesInput';
import { QueryView } from '../../../components/QueryView';
import { RowsSkeleton } from '../../../components/Skeletons';
import { listClassLevels } from '../../../utils/classLevels';
import { KIND_OPTIONS } from '../paperLabels';
import type { SettingsValues } from './settingsValues';

const KIND_DESCRIPTIONS = {
  sample: 'Students see the answers at any time.',
  mock: 'Students see the answers after they submit.',
  exam: 'Hidden until a student starts its session.',
};

const GRID_COLUMNS = { base: 1, xs: 2 };

interface SettingsFieldsProps {
  form: Pick<UseFormReturnType<SettingsValues>, 'values' | 'getInputProps'>;
  /** Fixes the exam, class and type. */
  isInUse?: boolean;
  /** Fixes the marks, duration and shuffling. */
  isFrozen?: boolean;
}

export function MarksInput(props: NumberInputProps): ReactElement {
  return (
    <NumberInput
      max={100}
      decimalScale={2}
      allowNegative={false}
      hideControls
      {...props}
    />
  );
}

function ExamAndClassFields({
  form,
  isInUse,
}: SettingsFieldsProps): ReactElement {
  const examsQuery = api.useQuery('get', '/admin/exams');
  const exam = examsQuery.data?.items.find(
    ({ id }) => id === form.values.examId,
  );
  const eligibleClasses = listClassLevels(exam?.minClass, exam?.maxClass);
  return (
    <QueryView query={examsQuery} skeleton={<RowsSkeleton rowCount={1} />}>
      {({ items: exams }) =>
        exams.length === 0 ? (
          <Callout tone="warning">
            There are no exams yet. An administrator adds them under Exams.
          </Callout>
        ) : (
          <SimpleGrid cols={GRID_COLUMNS}>
            <NativeSelect
              label="Exam"
              disabled={isInUse}
              {...form.getInputProps('examId')}
            >
              <option value="">Choose an exam</option>
              {exams.map(({ id, title }) => (
                <option key={id} value={id}>
                  {title}
                </option>
              ))}
            </NativeSelect>
            <NativeSelect
              label="Class"
              disabled={isInUse}
              {...form.getInputProps('classLevel')}
            >
              <option value="">Choose a class</option>
              {listClassLevels().map(classLevel => (
                <option
                  key={classLevel}
                  value={classLevel}
                  disabled={!eligibleClasses.includes(classLevel)}
                >
                  Class {classLevel}
                </option>
              ))}
            </NativeSelect>
          </SimpleGrid>
        )
      }
    </QueryView>
  );
}

export function SettingsFields({
  form,
  isInUse,
  isFrozen,
}: SettingsFieldsProps): ReactElement {
  const { kind } = form.values;
  return (
    <>
      <TextInput
        label="Title"
        maxLength={120}
        data-autofocus
        {...form.getInputProps('title')}
      />
      <ExamAndClassFields form={form} isInUse={isInUse} />
      <SimpleGrid cols={kind === 'mock' ? GRID_COLUMNS : 1}>
        <NativeSelect
          label="Type"
          description={KIND_DESCRIPTIONS[kind]}
          data={KIND_OPTIONS}
          disabled={isInUse}
          {...form.getInputProps('kind')}
        />
        {kind === 'mock' && (
          <MinutesInput
            label="Duration"
            min={1}
            max={360}
            disabled={isFrozen}
            {...form.getInputProps('durationMinutes')}
          />
        )}
      </SimpleGrid>
      <SimpleGrid cols={GRID_COLUMNS}>
        <MarksInput
          label="Marks for a correct answer"
          disabled={isFrozen}
          {...form.getInputProps('marksCorrect')}
        />
        <MarksInput
          label="Marks lost for a wrong answer"
          disabled={isFrozen}
          {...form.getInputProps('marksWrong')}
        />
      </SimpleGrid>
      {kind === 'exam' && (
        <Checkbox
          label="Shuffle the questions within each section for every student"
          disabled={isFrozen}
          {...form.getInputProps('shuffleQuestions', { type: 'checkbox' })}
        />
      )}
    </>
  );
}
