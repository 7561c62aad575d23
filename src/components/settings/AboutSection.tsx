import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Code from 'lucide-react-native/icons/code';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useRuntime';
import { useBreakpoint } from '../../theme';
import { AppText } from '../AppText';
import { ListCard } from '../ListCard';
import { SectionHeader } from '../SectionHeader';
import { ScreenLinkRow } from './ScreenLinkRow';

export function AboutSection(): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useServices().device;
  const { deviceKind } = useBreakpoint();
  return (
    <>
      <SectionHeader title={t('settings.about')} />
      <ListCard>
        <ScreenLinkRow
          screen="DeviceCheck"
          icon={Smartphone}
          title={t(`proctoring.deviceCheck.titles.${deviceKind}`)}
        />
        <ScreenLinkRow screen="Help" icon={CircleQuestionMark} />
        <ScreenLinkRow screen="Privacy" icon={ShieldCheck} />
        <ScreenLinkRow screen="Terms" icon={FileText} />
        <ScreenLinkRow screen="Licences" icon={Code} />
      </ListCard>
      <AppText variant="caption" color="secondaryText" align="center">
        {t('settings.version', { appVersion })}
      </AppText>
    </>
  );
}
