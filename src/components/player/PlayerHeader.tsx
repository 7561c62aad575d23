import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { translateExamText } from '../../i18n/examText';
import type { LocalAttempt } from '../../services/attempts/types';
import {
  createThemedStyles,
  radius,
  spacing,
  useBreakpoint,
  visuallyHidden,
} from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Medal } from '../illustrations/Medal';
import { CameraPreview } from '../proctoring/CameraPreview';
import { SaveIndicator } from './SaveIndicator';
import { Timer } from './Timer';

interface PlayerHeaderProps {
  attempt: LocalAttempt;
  classLevel: number;
  onSubmit: () => void;
}

export function PlayerHeader({
  attempt,
  classLevel,
  onSubmit,
}: PlayerHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { isWide, isPortraitTablet } = useBreakpoint();
  const showsTitle = isWide || isPortraitTablet;
  const title = (
    <AppText
      variant="heading"
      headingLevel={1}
      numberOfLines={1}
      style={showsTitle ? styles.fill : visuallyHidden}
    >
      {`${translateExamText(attempt.title)} · ${t('common.classLevel', { classLevel })}`}
    </AppText>
  );
  const controls = (
    <>
      {attempt.proctored && !isWide && <CameraPreview style={styles.camera} />}
      {attempt.kind === 'mock' && (
        <IconButton
          icon={X}
          label={t('common.close')}
          onPress={navigation.goBack}
        />
      )}
      <Button
        label={t('attempt.player.submit')}
        variant="inverse"
        size="small"
        onPress={onSubmit}
      />
    </>
  );

  if (showsTitle) {
    return (
      <View style={[styles.header, styles.wideHeader]}>
        <Medal size={36} />
        {title}
        <SaveIndicator />
        <Timer deadline={attempt.deadline} />
        {controls}
      </View>
    );
  }
  return (
    <View style={styles.header}>
      {title}
      <View style={styles.fill}>
        <Timer deadline={attempt.deadline} />
        <SaveIndicator
          fallback={
            <AppText
              aria-hidden
              variant="caption"
              color="secondaryText"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {translateExamText(attempt.title)}
            </AppText>
          }
        />
      </View>
      {controls}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  wideHeader: {
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  fill: { flex: 1 },
  camera: { width: 48, height: 48, borderRadius: radius.control },
}));
