import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useAppConfig } from '../../hooks/queries/useAppConfig';
import { showToast } from '../../store/toastStore';
import { useTheme } from '../../theme';
import { IconTile } from '../IconTile';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';

export function SupportCard(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const supportEmail = useAppConfig().data?.supportEmail;
  if (!supportEmail) {
    return null;
  }
  return (
    <ListCard>
      <ListRow
        leading={
          <IconTile
            icon={Mail}
            size={40}
            foreground={colors.onPrimary}
            background={colors.primary}
          />
        }
        title={t('legal.contact')}
        subtitle={supportEmail}
        onPress={() =>
          Linking.openURL(`mailto:${supportEmail}`).catch(() =>
            showToast(t('legal.noMailApp'), 'error'),
          )
        }
      />
    </ListCard>
  );
}
