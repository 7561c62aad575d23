import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useDataDownload } from '../../hooks/queries/useDataDownload';
import { showErrorToast } from '../../store/toastStore';
import { useTheme } from '../../theme';
import { ListRow } from '../ListRow';

export function DownloadDataRow(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { mutate: downloadData, isPending } = useDataDownload();

  function startDownload(): void {
    if (!isPending) {
      downloadData(undefined, {
        onError: showErrorToast,
      });
    }
  }

  return (
    <ListRow
      icon={Download}
      title={t('settings.downloadData')}
      subtitle={t('settings.downloadDataHint')}
      trailing={
        isPending && (
          <ActivityIndicator
            aria-label={t('common.loading')}
            color={colors.text}
          />
        )
      }
      onPress={startDownload}
    />
  );
}
