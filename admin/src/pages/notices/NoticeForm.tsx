import { Button, Grid, Stack, Textarea, TextInput } from '@mantine/core';
import { useForm, type UseFormReturnType } from '@mantine/form';
import type { ReactElement } from 'react';
import { useNavigate } from 'react-router';
import { api } from '../../api/client';
import type { Schemas } from '../../api/types';
import { Callout, ProblemAlert } from '../../components/Callout';
import { UnsavedChangesPrompt } from '../../components/dialogs/UnsavedChangesPrompt';
import { SectionCard } from '../../components/SectionCard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { notifySuccess } from '../../utils/notify';
import { DeleteNoticeButton } from './DeleteNoticeButton';
import { DeliveryFields } from './DeliveryFields';
import { NoticePreview } from './NoticePreview';
import {
  buildNoticeInput,
  buildNoticeText,
  buildNoticeValues,
  validateNotice,
  type NoticeValues,
} from './noticeValues';

const MAX_TITLE_LENGTH = 120;
const MAX_BODY_LENGTH = 4000;

const SUBMIT_ACTIONS = {
  now: { label: 'Publish', outcome: 'published' },
  later: { label: 'Schedule', outcome: 'scheduled' },
  correction: { label: 'Save changes', outcome: 'saved' },
};

function TextFields({
  form,
}: {
  form: UseFormReturnType<NoticeValues>;
}): ReactElement {
  return (
    <SectionCard title="Text">
      <TextInput
        label="Title"
        maxLength={MAX_TITLE_LENGTH}
        {...form.getInputProps('title')}
      />
      <Textarea
        label="Message"
        autosize
        minRows={4}
        maxLength={MAX_BODY_LENGTH}
        {...form.getInputProps('body')}
      />
      <TextInput
        label="Title in Hindi"
        description="Optional. Without it, students who use Padak in Hindi read the text above."
        lang="hi"
        maxLength={MAX_TITLE_LENGTH}
        {...form.getInputProps('hindi.title')}
      />
      <Textarea
        label="Message in Hindi"
        lang="hi"
        autosize
        minRows={2}
        maxLength={MAX_BODY_LENGTH}
        {...form.getInputProps('hindi.body')}
      />
    </SectionCard>
  );
}

/** It has no form element, so that Enter in a field cannot publish an unfinished notice. */
export function NoticeForm({
  notice,
}: {
  notice?: Schemas['StaffNotice'];
}): ReactElement {
  const navigate = useNavigate();
  const form = useForm<NoticeValues>({
    initialValues: buildNoticeValues(notice),
    validate: validateNotice,
  });
  const isPublished = notice?.isPublished ?? false;
  const action =
    SUBMIT_ACTIONS[isPublished ? 'correction' : form.values.timing];
  const createNotice = api.useMutation('post', '/admin/notices');
  const updateNotice = api.useMutation('patch', '/admin/notices/{id}');

  async function returnToList(outcome: string): Promise<void> {
    form.resetDirty();
    notifySuccess(`The notice has been ${outcome}.`);
    await navigate('/notices', { replace: true });
  }

  const { handleSubmit, isSubmitting, error } = useFormSubmit(
    form,
    async values => {
      const body = isPublished
        ? buildNoticeText(values)
        : buildNoticeInput(values);
      await (notice
        ? updateNotice.mutateAsync({
            params: { path: { id: notice.id } },
            body,
          })
        : createNotice.mutateAsync({ body }));
      await returnToList(action.outcome);
    },
  );

  return (
    <Grid align="flex-start">
      <Grid.Col span={{ base: 12, sm: 7 }}>
        <Stack>
          <TextFields form={form} />
          {isPublished ? (
            <Callout tone="info">
              This notice is published, so only its text can change. Saving
              sends no new notification.
            </Callout>
          ) : (
            <DeliveryFields form={form} />
          )}
        </Stack>
      </Grid.Col>
      <Grid.Col span={{ base: 12, sm: 5 }} pos="sticky" top={16}>
        <NoticePreview values={form.values}>
          <ProblemAlert error={error} />
          <Button loading={isSubmitting} onClick={() => handleSubmit()}>
            {action.label}
          </Button>
          {notice && (
            <DeleteNoticeButton
              notice={notice}
              onDeleted={() => returnToList('deleted')}
            />
          )}
        </NoticePreview>
      </Grid.Col>
      <UnsavedChangesPrompt hasUnsavedChanges={form.isDirty} />
    </Grid>
  );
}
