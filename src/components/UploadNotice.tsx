import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveStudent } from '../hooks/useAccount';
import { useRuntime } from '../hooks/useRuntime';
import { useStudentUploads } from '../hooks/useUploads';
import { filterByKind, hasUnsentAnswers } from '../services/sync/uploads';
import { Button } from './Button';
import { Callout } from './Callout';

/** Tells the Student of unsent or refused answers after the attempt's screens have closed. */
export function UploadNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { uploadQueue } = useRuntime();
  const student = useActiveStudent();
  const hasUnsent = useStudentUploads(hasUnsentAnswers);
  const hasNewRefusal = useStudentUploads(uploads =>
    filterByKind(uploads, 'answer').some(
      ({ refusal }) => refusal && !refusal.isAcknowledged,
    ),
  );

  if (hasUnsent) {
    return (
      <Callout
        tone="warning"
        icon={CloudUpload}
        title={t('uploads.unsent.title')}
        message={t('uploads.unsent.message')}
      />
    );
  }
  if (hasNewRefusal) {
    return (
      <Callout
        tone="error"
        title={t('uploads.refused.title')}
        message={t('uploads.refused.message')}
      >
        <Button
          variant="secondary"
          size="small"
          label={t('uploads.refused.dismiss')}
          onPress={() => uploadQueue.acknowledgeRefusals(student.id)}
        />
      </Callout>
    );
  }
  return null;
}
