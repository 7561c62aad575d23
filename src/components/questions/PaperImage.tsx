import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { useImageUri } from '../../hooks/queries/useImageUri';
import type { Schemas } from '../../services/api';
import { createThemedStyles, spacing, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

interface PaperImageProps {
  image: Schemas['QuestionImage'];
  maxHeight: number;
}

/** Reserves the image's size before it loads, so that options do not move under a finger. */
export function PaperImage({
  image,
  maxHeight,
}: PaperImageProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { data: uri, isError } = useImageUri(image);
  const aspectRatio = image.width / image.height;
  const maxWidth = Math.min(image.width, maxHeight * aspectRatio);
  if (isError && !uri) {
    return (
      <View style={styles.failure}>
        <Icon icon={ImageOff} color={colors.secondaryText} />
        <AppText variant="smallLabel" align="center">
          {t('questions.imageFailed')}
        </AppText>
        <AppText variant="caption" color="secondaryText" align="center">
          {image.description}
        </AppText>
      </View>
    );
  }
  return (
    <View style={[styles.frame, { maxWidth }]}>
      <View style={{ aspectRatio }}>
        {uri ? (
          <Image
            // A reused view would show the previous question's image until this one loads.
            key={uri}
            accessible
            role="img"
            aria-label={image.description || t('questions.image')}
            source={{ uri }}
            resizeMode="contain"
            style={styles.image}
          />
        ) : null}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    width: '100%',
    borderRadius: spacing.sm,
    overflow: 'hidden',
    backgroundColor: colors.skeleton,
  },
  image: {
    width: '100%',
    height: '100%',
    backgroundColor: colors.imageBackground,
  },
  failure: {
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: spacing.sm,
    backgroundColor: colors.mutedSurface,
  },
}));
