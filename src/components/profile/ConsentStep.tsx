import { valibotResolver } from '@hookform/resolvers/valibot';
import Camera from 'lucide-react-native/icons/camera';
import Clock from 'lucide-react-native/icons/clock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAppConfig } from '../../hooks/queries/useAppConfig';
import { consentFormSchema } from '../../services/account/formSchemas';
import { PublicPageLinks } from '../account/PublicPageLinks';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { CheckboxField } from '../form/CheckboxField';
import { FactRow } from '../legal/FactRow';
import { ListCard } from '../ListCard';
import { QueryView } from '../QueryView';
import { Screen } from '../Screen';
import { ListSkeleton } from '../Skeleton';
import { StepBadge } from './StepBadge';

const FACTS = [
  { name: 'stored', icon: UserRound, tone: 'info' },
  { name: 'proctoring', icon: Camera, tone: 'warning' },
  { name: 'retention', icon: Clock, tone: 'neutral' },
  { name: 'choices', icon: ShieldCheck, tone: 'success' },
] as const;

interface ConsentStepProps {
  onConsent: (noticeVersion: string) => void;
  children?: ReactNode;
}

export function ConsentStep({
  onConsent,
  children,
}: ConsentStepProps): ReactElement {
  const { t } = useTranslation();
  const configQuery = useAppConfig();
  const form = useForm({
    resolver: valibotResolver(consentFormSchema),
    defaultValues: { hasConsented: false },
  });
  return (
    <Screen
      title={t('profile.consent.title')}
      headerRight={<StepBadge step={1} />}
      width="form"
    >
      <AppText variant="lead">{t('profile.consent.intro')}</AppText>
      <QueryView
        query={configQuery}
        skeleton={<ListSkeleton rowCount={FACTS.length} />}
      >
        {({ snapshotRetentionDays, consentNoticeVersion }) => (
          <>
            <ListCard>
              {FACTS.map(({ name, ...appearance }) => (
                <FactRow
                  key={name}
                  {...appearance}
                  title={t(`profile.consent.${name}.title`)}
                  text={t(`profile.consent.${name}.text`, {
                    snapshotRetentionDays,
                  })}
                />
              ))}
            </ListCard>
            <CheckboxField
              control={form.control}
              name="hasConsented"
              label={t('profile.consent.agreement')}
            />
            <Button
              label={t('common.continue')}
              onPress={form.handleSubmit(() => onConsent(consentNoticeVersion))}
            />
          </>
        )}
      </QueryView>
      <PublicPageLinks pages={['Privacy', 'Terms']} />
      {children}
    </Screen>
  );
}
