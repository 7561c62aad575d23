import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../Callout';
import { Screen } from '../Screen';
import { CandidateChip } from './CandidateChip';
import { StartFooter } from './StartFooter';

type ExamEntryLayoutProps = ComponentProps<typeof StartFooter> & {
  children: ReactNode;
};

/** The header and footer that proctored and unproctored sessions share. */
export function ExamEntryLayout({
  children,
  ...footerProps
}: ExamEntryLayoutProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('proctoring.preExam.title')}
      headerRight={<CandidateChip />}
      footer={<StartFooter {...footerProps} />}
    >
      {footerProps.isTakeover && (
        <Callout
          tone="info"
          icon={MonitorSmartphone}
          title={t('proctoring.takeover.title')}
          message={t('proctoring.takeover.message')}
        />
      )}
      {children}
    </Screen>
  );
}
