import { useMutation } from '@tanstack/react-query';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useServerClock } from '../../hooks/useRuntime';
import type { ReferencePhoto } from '../../hooks/useStartExam';
import type { DeviceCheck } from '../../services/proctoring/deviceCheck';
import { PHOTO_LEAD_MINUTES } from '../../services/proctoring/examEntry';
import { radius, spacing, useBreakpoint } from '../../theme';
import { Button } from '../Button';
import { ListRow } from '../ListRow';

interface ReferencePhotoRowProps {
  deviceCheck: DeviceCheck;
  isOpen: boolean;
  photo: ReferencePhoto | null;
  onPhoto: (photo: ReferencePhoto) => void;
}

export function ReferencePhotoRow({
  deviceCheck,
  isOpen,
  photo,
  onPhoto,
}: ReferencePhotoRowProps): ReactElement {
  const { t } = useTranslation();
  const { isCompact } = useBreakpoint();
  const clock = useServerClock();
  const isCameraWorking = useStore(
    deviceCheck.store,
    state => state.camera === 'working',
  );
  const photoMutation = useMutation({
    mutationFn: deviceCheck.takeSnapshot,
    onSuccess: jpegBase64 =>
      onPhoto({ jpegBase64, takenAt: new Date(clock.getTime()).toISOString() }),
  });

  if (!isOpen) {
    return (
      <ListRow
        icon={UserRound}
        title={t('proctoring.photo.title')}
        subtitle={t('proctoring.photo.opensLater', {
          minutes: PHOTO_LEAD_MINUTES,
        })}
      />
    );
  }

  const button = (
    <Button
      label={t(photo ? 'proctoring.photo.retake' : 'proctoring.photo.take')}
      variant={photo ? 'secondary' : 'inverse'}
      size="small"
      isDisabled={!isCameraWorking}
      isBusy={photoMutation.isPending}
      onPress={() => photoMutation.mutate()}
    />
  );
  const thumbnail = photo && (
    <Image
      accessible
      aria-label={t('proctoring.photo.title')}
      source={{ uri: `data:image/jpeg;base64,${photo.jpegBase64}` }}
      style={styles.thumbnail}
    />
  );
  return (
    <>
      <ListRow
        icon={photo ? undefined : UserRound}
        leading={thumbnail}
        title={t('proctoring.photo.title')}
        subtitle={t(
          photoMutation.isError
            ? 'proctoring.photo.failed'
            : 'proctoring.photo.privacy',
        )}
        trailing={!isCompact && button}
      />
      {isCompact && <View style={styles.stackedButton}>{button}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 48, height: 48, borderRadius: radius.control },
  stackedButton: { paddingBottom: spacing.md },
});
