import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { Schemas } from '../../services/api';
import { useTheme } from '../../theme';
import { Icon } from '../Icon';
import { Medal } from '../illustrations/Medal';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';

interface CertificateCardProps {
  award: Schemas['Award'];
  isBusy: boolean;
  onPress: () => void;
}

export function CertificateCard({
  award,
  isBusy,
  onPress,
}: CertificateCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const title = t(`results.certificate.awards.${award}`);
  return (
    <ListCard>
      <ListRow
        title={title}
        subtitle={t('results.certificate.description')}
        accessibilityLabel={t('results.certificate.save', { award: title })}
        leading={<Medal metal={award === 'merit' ? 'gold' : 'silver'} />}
        trailing={
          isBusy ? (
            <ActivityIndicator
              aria-label={t('common.loading')}
              color={colors.text}
            />
          ) : (
            <Icon icon={Download} size={22} />
          )
        }
        onPress={onPress}
      />
    </ListCard>
  );
}
