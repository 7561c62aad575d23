import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Schemas } from '../../services/api';
import { createThemedStyles, spacing } from '../../theme';
import { AppModal } from '../AppModal';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import type { ZoomViewHandle } from './zoom';
import { ZoomView } from './ZoomView';

const ZOOM_STEP = 1.5;
const FIT_HEIGHT_RATIO = 0.7;

interface ZoomableImageProps {
  image: Schemas['QuestionImage'];
  uri: string;
  onClose: () => void;
}

function ZoomableImage({
  image,
  uri,
  onClose,
}: ZoomableImageProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const window = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const fitScale = Math.min(
    (window.width - spacing.xxl) / image.width,
    (window.height * FIT_HEIGHT_RATIO) / image.height,
  );
  const size = {
    width: image.width * fitScale,
    height: image.height * fitScale,
  };
  const zoomViewRef = useRef<ZoomViewHandle>(null);

  return (
    <View style={styles.viewer}>
      <ZoomView ref={zoomViewRef} size={size}>
        <Image
          accessible
          role="img"
          aria-label={image.description || t('questions.image')}
          source={{ uri }}
          resizeMethod="scale"
          style={size}
        />
      </ZoomView>
      <View style={[styles.toolbar, { paddingBottom: bottom + spacing.md }]}>
        <Button
          label={t('common.close')}
          variant="inverse"
          icon={X}
          onPress={onClose}
          style={styles.closeButton}
        />
        <IconButton
          icon={ZoomOut}
          label={t('questions.zoomOut')}
          variant="outlined"
          onPress={() => zoomViewRef.current?.zoomBy(1 / ZOOM_STEP)}
        />
        <IconButton
          icon={ZoomIn}
          label={t('questions.zoomIn')}
          variant="outlined"
          onPress={() => zoomViewRef.current?.zoomBy(ZOOM_STEP)}
        />
      </View>
    </View>
  );
}

/** Shows an image over the whole screen, to pinch, drag or zoom with buttons. */
export function ImageViewer({
  isVisible,
  ...imageProps
}: ZoomableImageProps & { isVisible: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <AppModal
      isVisible={isVisible}
      onClose={imageProps.onClose}
      label={t('questions.image')}
      position="center"
    >
      <ZoomableImage {...imageProps} />
    </AppModal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewer: {
    flex: 1,
    alignSelf: 'stretch',
    backgroundColor: colors.imageBackground,
  },
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  closeButton: { flex: 1, maxWidth: 240 },
}));
