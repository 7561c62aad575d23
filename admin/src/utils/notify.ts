import { notifications } from '@mantine/notifications';
import { getProblemMessage } from '../api/problemMessages';

export function notifySuccess(message: string): void {
  notifications.show({ color: 'green', message, withBorder: true });
}

export function notifyWarning(message: string): void {
  notifications.show({
    color: 'yellow',
    message,
    withBorder: true,
    autoClose: 10_000,
  });
}

export function notifyProblem(error: unknown): void {
  notifications.show({
    color: 'red',
    message: getProblemMessage(error),
    withBorder: true,
    autoClose: 10_000,
  });
}
