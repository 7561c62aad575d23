import { Text } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactElement } from 'react';
import { api } from '../../api/client';
import type { Schemas } from '../../api/types';
import { Callout } from '../../components/Callout';
import { ClassSelect } from '../../components/ClassSelect';
import { FormDialog } from '../../components/dialogs/FormDialog';
import {
  ReasonField,
  validateReason,
} from '../../components/dialogs/ReasonDialog';
import { notifySuccess } from '../../utils/notify';

interface ClassCorrectionDialogProps {
  student: Schemas['AdminStudent'];
  onClose(): void;
}

export function ClassCorrectionDialog({
  student,
  onClose,
}: ClassCorrectionDialogProps): ReactElement {
  const correctClass = api.useMutation('put', '/admin/students/{id}/class', {
    onSuccess: ({ name, classLevel }) =>
      notifySuccess(`${name} is now in Class ${classLevel}.`),
  });
  const form = useForm({
    initialValues: { classLevel: String(student.classLevel), reason: '' },
    validate: {
      classLevel: classLevel =>
        Number(classLevel) === student.classLevel
          ? 'Choose a different class.'
          : null,
      reason: validateReason,
    },
  });
  const withdrawnExamTitles = student.enrolments
    .filter(({ status }) => status === 'enrolled')
    .map(({ examTitle }) => examTitle);
  return (
    <FormDialog
      title={`Correct the class of ${student.name}`}
      submitLabel="Change class"
      form={form}
      onSubmit={({ classLevel, reason }) =>
        correctClass.mutateAsync({
          params: { path: { id: student.id } },
          body: { classLevel: Number(classLevel), reason },
        })
      }
      onClose={onClose}
    >
      <Text>
        Exams that the student has already started keep their class and ranks.
      </Text>
      <ClassSelect
        label="Class"
        data-autofocus
        {...form.getInputProps('classLevel')}
      />
      {withdrawnExamTitles.length > 0 && (
        <Callout tone="warning">
          This withdraws the student from {withdrawnExamTitles.join(', ')}. They
          will need to enrol again for the new class.
        </Callout>
      )}
      <ReasonField {...form.getInputProps('reason')} />
    </FormDialog>
  );
}
