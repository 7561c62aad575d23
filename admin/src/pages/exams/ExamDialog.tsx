import { SimpleGrid, Textarea, TextInput } from '@mantine/core';
import { isNotEmpty, matches, useForm } from '@mantine/form';
import type { ReactElement } from 'react';
import type { Schemas } from '../../api/types';
import { ClassSelect } from '../../components/ClassSelect';
import { FormDialog } from '../../components/dialogs/FormDialog';

interface ExamDialogProps {
  /** Absent for a new exam. */
  exam?: Schemas['Exam'];
  onSubmit(input: Schemas['ExamInput']): Promise<unknown>;
  onClose(): void;
}

export function ExamDialog({
  exam,
  onSubmit,
  onClose,
}: ExamDialogProps): ReactElement {
  const form = useForm({
    initialValues: {
      title: exam?.title ?? '',
      subject: exam?.subject ?? '',
      code: exam?.code ?? '',
      minClass: String(exam?.minClass ?? 1),
      maxClass: String(exam?.maxClass ?? 10),
      description: exam?.description ?? '',
    },
    validate: {
      title: isNotEmpty('Enter a title.'),
      subject: isNotEmpty('Enter a subject.'),
      code: matches(
        /^\s*[a-z][a-z\d]{1,11}\s*$/i,
        'Use 2 to 12 letters or digits, starting with a letter.',
      ),
      maxClass: (maxClass, { minClass }) =>
        Number(maxClass) < Number(minClass)
          ? `Choose Class ${minClass} or higher.`
          : null,
      description: isNotEmpty('Enter a description.'),
    },
  });
  return (
    <FormDialog
      title={exam ? 'Edit exam' : 'New exam'}
      submitLabel={exam ? 'Save exam' : 'Add exam'}
      width={560}
      form={form}
      onSubmit={values =>
        onSubmit({
          ...values,
          minClass: Number(values.minClass),
          maxClass: Number(values.maxClass),
        })
      }
      onClose={onClose}
    >
      <TextInput
        label="Title"
        data-autofocus
        maxLength={80}
        {...form.getInputProps('title')}
      />
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <TextInput
          label="Subject"
          maxLength={60}
          {...form.getInputProps('subject')}
        />
        <TextInput
          label="Code"
          description="A short name, such as MATH."
          maxLength={12}
          styles={{ input: { textTransform: 'uppercase' } }}
          {...form.getInputProps('code')}
        />
        <ClassSelect label="Lowest class" {...form.getInputProps('minClass')} />
        <ClassSelect
          label="Highest class"
          {...form.getInputProps('maxClass')}
        />
      </SimpleGrid>
      <Textarea
        label="Description"
        description="Students read this in the exam catalogue."
        autosize
        minRows={3}
        maxLength={1000}
        {...form.getInputProps('description')}
      />
    </FormDialog>
  );
}
