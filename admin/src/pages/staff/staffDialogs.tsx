import { Radio, Stack, TextInput, type RadioGroupProps } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import type { ReactElement } from 'react';
import { api } from '../../api/client';
import type { Schemas } from '../../api/types';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { capitalizeText } from '../../utils/formatText';
import { notifySuccess } from '../../utils/notify';
import { EmailField, validateEmail } from '../auth/authFields';

const ROLE_DESCRIPTIONS: Record<Schemas['StaffRole'], string> = {
  author: 'Writes, imports and publishes papers. Sees no student data.',
  reviewer: 'Reviews proctoring flags and snapshots. Sees no papers.',
  administrator: 'Does everything, including results, deletions and staff.',
};

function RoleField(props: Omit<RadioGroupProps, 'children'>): ReactElement {
  return (
    <Radio.Group label="Role" {...props}>
      <Stack gap="sm" mt={4}>
        {Object.entries(ROLE_DESCRIPTIONS).map(([role, description]) => (
          <Radio
            key={role}
            value={role}
            label={capitalizeText(role)}
            description={description}
            data-autofocus={role === props.value || undefined}
          />
        ))}
      </Stack>
    </Radio.Group>
  );
}

export function InvitationDialog({
  onClose,
}: {
  onClose(): void;
}): ReactElement {
  const inviteMember = api.useMutation('post', '/admin/staff', {
    onSuccess: ({ email }) =>
      notifySuccess(`An invitation has been sent to ${email}.`),
  });
  const form = useForm<Omit<Schemas['Staff'], 'id'>>({
    initialValues: { name: '', email: '', role: 'author' },
    validate: { name: isNotEmpty('Enter a name.'), email: validateEmail },
  });
  return (
    <FormDialog
      title="Invite a colleague"
      submitLabel="Send invitation"
      form={form}
      onSubmit={body => inviteMember.mutateAsync({ body })}
      onClose={onClose}
    >
      <TextInput
        label="Name"
        data-autofocus
        maxLength={80}
        {...form.getInputProps('name')}
      />
      <EmailField
        size="sm"
        autoComplete="off"
        description="The link in the invitation works for 7 days."
        {...form.getInputProps('email')}
      />
      <RoleField {...form.getInputProps('role')} />
    </FormDialog>
  );
}

export function RoleDialog({
  member,
  onClose,
}: {
  member: Schemas['StaffMember'];
  onClose(): void;
}): ReactElement {
  const updateMember = api.useMutation('patch', '/admin/staff/{id}', {
    onSuccess: ({ name, role }) =>
      notifySuccess(`${name} now has the ${role} role.`),
  });
  const form = useForm({ initialValues: { role: member.role } });
  return (
    <FormDialog
      title={`Change the role of ${member.name}`}
      submitLabel="Change role"
      form={form}
      onSubmit={body =>
        updateMember.mutateAsync({ params: { path: { id: member.id } }, body })
      }
      onClose={onClose}
    >
      <RoleField {...form.getInputProps('role')} />
    </FormDialog>
  );
}
