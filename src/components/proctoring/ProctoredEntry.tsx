import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceCheck } from '../../hooks/useDeviceCheck';
import type { ReferencePhoto } from '../../hooks/useStartExam';
import { BACKGROUND_LIMIT } from '../../services/proctoring/absenceRules';
import { getEntryTimes } from '../../services/proctoring/examEntry';
import { useBreakpoint } from '../../theme';
import { DeviceCheckPanel } from './DeviceCheckPanel';
import { ExamEntryLayout } from './ExamEntryLayout';
import { ReferencePhotoRow } from './ReferencePhotoRow';
import { SessionSummaryCard } from './SessionSummaryCard';
import type { ExamEntryProps } from './StartFooter';

/** Start needs both devices and a photo. It never needs a detected face. */
export function ProctoredEntry(props: ExamEntryProps): ReactElement {
  const { t } = useTranslation();
  const { isMedium } = useBreakpoint();
  const { deviceCheck, areDevicesWorking } = useDeviceCheck();
  const [photo, setPhoto] = useState<ReferencePhoto | null>(null);
  const isPhotoOpen =
    props.nowMs >= getEntryTimes(props.enrolment.session).photoOpensAtMs;

  function getUnmetRequirement(): string | undefined {
    if (!areDevicesWorking) {
      return t('proctoring.preExam.needsDevices');
    }
    return photo ? undefined : t('proctoring.preExam.needsPhoto');
  }

  return (
    <ExamEntryLayout
      {...props}
      photo={photo}
      unmetRequirement={getUnmetRequirement()}
    >
      {isMedium && <SessionSummaryCard enrolment={props.enrolment} />}
      <DeviceCheckPanel
        deviceCheck={deviceCheck}
        photoRow={
          <ReferencePhotoRow
            deviceCheck={deviceCheck}
            isOpen={isPhotoOpen}
            photo={photo}
            onPhoto={setPhoto}
          />
        }
        callouts={[
          {
            message: t('proctoring.preExam.stayInApp', {
              limit: BACKGROUND_LIMIT,
            }),
          },
          {
            tone: 'neutral',
            icon: ShieldCheck,
            message: t('proctoring.preExam.recording'),
          },
        ]}
      />
    </ExamEntryLayout>
  );
}
