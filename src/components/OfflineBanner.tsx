import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../hooks/useIsOnline';
import { createThemedStyles } from '../theme';
import { Banner } from './Banner';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  return useIsOnline() ? null : (
    <Banner
      icon={WifiOff}
      message={t('common.offline')}
      style={styles.banner}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The warning tint alone is too close to the yellow at the top of a page.
  banner: { borderWidth: 1, borderColor: colors.selectedBorder },
}));
