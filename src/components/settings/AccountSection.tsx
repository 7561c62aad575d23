import AtSign from 'lucide-react-native/icons/at-sign';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsSmsAvailable } from '../../hooks/queries/useAppConfig';
import { useAccount } from '../../hooks/useAccount';
import { formatIdentifier } from '../../services/account/identifier';
import { SignOutRow } from '../account/SignOutRow';
import { ListCard } from '../ListCard';
import { SectionHeader } from '../SectionHeader';
import { ScreenLinkRow } from './ScreenLinkRow';

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const identifier = useAccount(state => state.account?.identifier ?? '');
  const isSmsAvailable = useIsSmsAvailable();
  return (
    <>
      <SectionHeader title={t('settings.account')} />
      <ListCard>
        <ScreenLinkRow
          screen="ChangeIdentifier"
          icon={AtSign}
          title={t(isSmsAvailable ? 'auth.identifier' : 'auth.email')}
          subtitle={formatIdentifier(identifier)}
        />
        <ScreenLinkRow screen="ChangePassword" icon={KeyRound} />
        <SignOutRow scope="everywhere" />
        <SignOutRow />
      </ListCard>
    </>
  );
}
