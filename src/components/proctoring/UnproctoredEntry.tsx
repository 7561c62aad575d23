import CameraOff from 'lucide-react-native/icons/camera-off';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Timer from 'lucide-react-native/icons/timer';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useBreakpoint } from '../../theme';
import { Callout } from '../Callout';
import { MarkingCard } from '../exams/SessionDetails';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { SectionColumns } from '../SectionColumns';
import { CheckRow } from './CheckRow';
import { ExamEntryLayout } from './ExamEntryLayout';
import { PlayerGuide } from './PlayerGuide';
import { SessionSummaryCard } from './SessionSummaryCard';
import type { ExamEntryProps } from './StartFooter';

export function UnproctoredEntry(props: ExamEntryProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isCompact, isMedium } = useBreakpoint();

  return (
    <ExamEntryLayout {...props}>
      <SessionSummaryCard enrolment={props.enrolment} />
      <SectionColumns>
        <>
          {!isCompact && <MarkingCard session={props.enrolment.session} />}
          <ListCard>
            {!props.isTakeover && (
              <ListRow
                icon={Timer}
                title={t('proctoring.preExam.duration', {
                  count: props.enrolment.session.durationMinutes,
                })}
                subtitle={t('proctoring.preExam.durationHint')}
              />
            )}
            <ListRow
              icon={PencilLine}
              title={t('proctoring.preExam.singleAttempt')}
              subtitle={t('proctoring.preExam.singleAttemptHint')}
            />
            <CheckRow
              icon={Wifi}
              title={t('proctoring.internet')}
              status={isOnline ? 'working' : 'offline'}
            />
          </ListCard>
          <Callout
            icon={CameraOff}
            message={t('proctoring.preExam.unproctored')}
          />
        </>
        {isMedium && <PlayerGuide />}
      </SectionColumns>
    </ExamEntryLayout>
  );
}
