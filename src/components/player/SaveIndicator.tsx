import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHasStorageFailure, useSaveStatus } from '../../hooks/useAttempt';
import { useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

/** Shows `fallback` in the states that `SaveAlerts` reports. */
export function SaveIndicator({
  fallback,
}: {
  fallback?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const status = useSaveStatus();
  const hasStorageFailure = useHasStorageFailure();
  // Mounting the other icon would delay the paint of the tapped option.
  const isSaved = useDeferredValue(status === 'saved');
  if (hasStorageFailure || (status !== 'saved' && status !== 'saving')) {
    return <>{fallback}</>;
  }
  return (
    <View style={styles.indicator}>
      <Icon
        icon={isSaved ? CloudCheck : CloudUpload}
        size={16}
        color={isSaved ? colors.success : colors.secondaryText}
      />
      <AppText
        variant="caption"
        color="secondaryText"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {t(`attempt.save.${status}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
});
