import { Button, Group, Stack, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useEffect, useState, type ReactElement } from 'react';
import { api } from '../../api/client';
import type { Schemas } from '../../api/types';
import { ProblemAlert } from '../../components/Callout';
import { useFormSubmit } from '../../hooks/useFormSubmit';

interface CodeFormProps {
  email: string;
  challenge: Schemas['CodeChallenge'];
  submitLabel: string;
  onSubmit(verification: {
    challengeId: string;
    code: string;
  }): Promise<unknown>;
  onBack(): void;
}

function removeSpaces(text: string): string {
  return text.replace(/\s/g, '');
}

export function CodeForm({
  email,
  challenge: { challengeId, resendAfterSeconds },
  submitLabel,
  onSubmit,
  onBack,
}: CodeFormProps): ReactElement {
  const [resendDelaySeconds, setResendDelaySeconds] =
    useState(resendAfterSeconds);
  useEffect(() => {
    const intervalId = setInterval(
      () => setResendDelaySeconds(seconds => Math.max(seconds - 1, 0)),
      1000,
    );
    return () => clearInterval(intervalId);
  }, []);
  const resendCode = api.useMutation('post', '/auth/otp/send', {
    meta: { skipsInvalidation: true },
    onSuccess: nextChallenge =>
      setResendDelaySeconds(nextChallenge.resendAfterSeconds),
  });
  const form = useForm({
    name: 'code',
    initialValues: { code: '' },
    validate: {
      code: code =>
        /^\d{6}$/.test(removeSpaces(code))
          ? null
          : 'Enter the 6 digits from the email.',
    },
  });
  const { handleSubmit, isSubmitting, error } = useFormSubmit(
    form,
    ({ code }) => onSubmit({ challengeId, code: removeSpaces(code) }),
  );
  return (
    <form noValidate onSubmit={handleSubmit}>
      <Stack>
        <Text role="status">
          We sent a {resendCode.isSuccess && 'new '}6-digit code to{' '}
          <b>{email}</b>. It works for 10 minutes.
        </Text>
        <TextInput
          label="Code"
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          size="md"
          maxLength={12}
          styles={{
            input: {
              fontSize: 'var(--mantine-font-size-xl)',
              fontWeight: 700,
              letterSpacing: '0.4em',
              textAlign: 'center',
            },
          }}
          {...form.getInputProps('code')}
        />
        <ProblemAlert error={error ?? resendCode.error} />
        <Button type="submit" size="md" loading={isSubmitting}>
          {submitLabel}
        </Button>
        <Group justify="space-between" gap={0}>
          <Button variant="subtle" px="xs" ml={-8} onClick={onBack}>
            Back
          </Button>
          {resendDelaySeconds > 0 ? (
            <Text c="dimmed">New code in {resendDelaySeconds} s</Text>
          ) : (
            <Button
              variant="subtle"
              px="xs"
              mr={-8}
              loading={resendCode.isPending}
              onClick={() => resendCode.mutate({ body: { challengeId } })}
            >
              Send a new code
            </Button>
          )}
        </Group>
      </Stack>
    </form>
  );
}
