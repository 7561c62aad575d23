import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useImageUri } from '../../hooks/queries/useImageUri';
import type { Schemas } from '../../services/api';
import { sizes, spacing, useTheme } from '../../theme';
import { IconTile } from '../IconTile';
import { Touchable } from '../Touchable';
import { ImageViewer } from './ImageViewer';

interface ImageZoomButtonProps {
  image: Schemas['QuestionImage'];
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** Overlays its parent's top right corner. It retries an image that failed to load. */
export function ImageZoomButton({
  image,
  label,
  style,
}: ImageZoomButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { data: uri, isError, refetch } = useImageUri(image);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  if (!uri && !isError) {
    return null;
  }
  return (
    <>
      <Touchable
        aria-label={uri ? label : t('questions.reloadImage')}
        onPress={uri ? () => setIsViewerOpen(true) : refetch}
        style={[styles.button, style]}
      >
        <IconTile
          icon={uri ? ZoomIn : RotateCcw}
          size={32}
          isRound
          {...colors.tones.neutral}
        />
      </Touchable>
      {uri ? (
        <ImageViewer
          isVisible={isViewerOpen}
          onClose={() => setIsViewerOpen(false)}
          image={image}
          uri={uri}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: spacing.sm,
  },
});
