import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMarkAllNoticesRead } from '../../hooks/queries/useNotices';
import { showErrorToast } from '../../store/toastStore';
import { Button } from '../Button';

export function MarkAllReadButton(): ReactElement {
  const { t } = useTranslation();
  const { mutate: markAllRead, isPending } = useMarkAllNoticesRead();
  return (
    <Button
      label={t('notices.markAllRead')}
      variant="secondary"
      size="small"
      isBusy={isPending}
      onPress={() =>
        markAllRead(undefined, {
          onError: showErrorToast,
        })
      }
    />
  );
}
