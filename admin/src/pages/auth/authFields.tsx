import {
  PasswordInput,
  TextInput,
  type PasswordInputProps,
  type TextInputProps,
} from '@mantine/core';
import { isEmail } from '@mantine/form';
import type { ReactElement } from 'react';

const MIN_PASSWORD_LENGTH = 12;

export const validateEmail = isEmail(
  'Enter an email address, such as name@example.org.',
);

export function validateNewPassword(password: string): string | null {
  return password.length < MIN_PASSWORD_LENGTH
    ? `Use at least ${MIN_PASSWORD_LENGTH} characters.`
    : null;
}

export function EmailField(props: TextInputProps): ReactElement {
  return (
    <TextInput
      label="Email address"
      type="email"
      autoComplete="username"
      size="md"
      maxLength={254}
      {...props}
    />
  );
}

export function PasswordField(props: PasswordInputProps): ReactElement {
  return (
    <PasswordInput
      label="Password"
      autoComplete="current-password"
      size="md"
      maxLength={128}
      {...props}
    />
  );
}

export function NewPasswordField(props: PasswordInputProps): ReactElement {
  return (
    <PasswordField
      label="New password"
      description={`${MIN_PASSWORD_LENGTH} characters or more. A few unrelated words work well.`}
      autoComplete="new-password"
      {...props}
    />
  );
}
