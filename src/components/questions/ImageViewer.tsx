import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Schemas } from '../../services/api';
import { createThemedStyles, spacing } from '../../theme';
import { AppModal } from '../AppModal';
import { Button } from '../Button';
import { IconButton } from '../IconButton';

const MAX_SCALE = 5;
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
  const width = image.width * fitScale;
  const height = image.height * fitScale;
  const viewport = useSharedValue({ scale: 1, x: 0, y: 0 });

  function transformViewport(
    scaleChange: number,
    changeX: number,
    changeY: number,
  ): void {
    'worklet';
    const previous = viewport.get();
    const scale = clamp(previous.scale * scaleChange, 1, MAX_SCALE);
    const maxX = (width * (scale - 1)) / 2;
    const maxY = (height * (scale - 1)) / 2;
    viewport.set({
      scale,
      x: clamp(previous.x + changeX, -maxX, maxX),
      y: clamp(previous.y + changeY, -maxY, maxY),
    });
  }

  const gesture = useSimultaneousGestures(
    usePinchGesture({
      onUpdate: event => transformViewport(event.scaleChange, 0, 0),
    }),
    usePanGesture({
      averageTouches: true,
      onUpdate: event => transformViewport(1, event.changeX, event.changeY),
    }),
  );
  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = viewport.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureHandlerRootView style={styles.viewer}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.stage}>
          <Animated.View style={animatedStyle}>
            <Image
              accessible
              role="img"
              aria-label={image.description || t('questions.image')}
              source={{ uri }}
              resizeMethod="scale"
              style={{ width, height }}
            />
          </Animated.View>
        </View>
      </GestureDetector>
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
          onPress={() => transformViewport(1 / ZOOM_STEP, 0, 0)}
        />
        <IconButton
          icon={ZoomIn}
          label={t('questions.zoomIn')}
          variant="outlined"
          onPress={() => transformViewport(ZOOM_STEP, 0, 0)}
        />
      </View>
    </GestureHandlerRootView>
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
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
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
