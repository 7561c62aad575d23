import Camera from 'lucide-react-native/icons/camera';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import FileClock from 'lucide-react-native/icons/file-clock';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { FactRow } from '../../components/legal/FactRow';
import { SupportCard } from '../../components/legal/SupportCard';
import { ListCard } from '../../components/ListCard';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenLinkRow } from '../../components/settings/ScreenLinkRow';
import { ListSkeleton } from '../../components/Skeleton';
import { useAppConfig } from '../../hooks/queries/useAppConfig';

const SECTIONS = [
  { name: 'stored', icon: UserRound, tone: 'info' },
  { name: 'proctoring', icon: Camera, tone: 'warning' },
  { name: 'retention', icon: Clock, tone: 'neutral' },
  { name: 'visibility', icon: Eye, tone: 'info' },
  { name: 'providers', icon: Send, tone: 'warning' },
  { name: 'security', icon: LockKeyhole, tone: 'neutral' },
  { name: 'choices', icon: ShieldCheck, tone: 'success' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const configQuery = useAppConfig();
  return (
    <Screen title={t('navigation.titles.Privacy')} width="reading">
      <AppText variant="lead">{t('legal.privacy.intro')}</AppText>
      <QueryView
        query={configQuery}
        skeleton={<ListSkeleton rowCount={SECTIONS.length} />}
      >
        {({ snapshotRetentionDays }) => (
          <ListCard>
            {SECTIONS.map(({ name, ...appearance }) => (
              <FactRow
                key={name}
                {...appearance}
                title={t(`legal.privacy.${name}.title`)}
                text={t(`legal.privacy.${name}.text`, {
                  snapshotRetentionDays,
                })}
              />
            ))}
          </ListCard>
        )}
      </QueryView>
      <ListCard>
        <ScreenLinkRow screen="DeleteData" icon={Trash} />
        <ScreenLinkRow screen="DeletionStatus" icon={FileClock} />
      </ListCard>
      <SupportCard />
    </Screen>
  );
}
