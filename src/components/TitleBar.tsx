import {
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, useBreakpoint } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { TabBarHeightContext } from './screenLayout';

export interface TitleBarProps {
  title?: string;
  headerRight?: ReactNode;
  /** Defaults to true on a stack screen that has a screen below it. */
  hasBackButton?: boolean;
}

export function TitleBar({
  title,
  headerRight,
  hasBackButton,
}: TitleBarProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isWide } = useBreakpoint();
  const isTab = useContext(TabBarHeightContext) !== undefined;
  const { key } = useRoute();
  const isStacked = useNavigationState(
    state => state.routes.findIndex(route => route.key === key) > 0,
  );
  const isBackShown = hasBackButton ?? (!isTab && isStacked);
  if (!title && !headerRight && !isBackShown) {
    return null;
  }
  return (
    <View style={styles.header}>
      {isBackShown && (
        <IconButton
          icon={ChevronLeft}
          label={t('common.back')}
          onPress={navigation.goBack}
          style={styles.backButton}
        />
      )}
      <View style={styles.title}>
        {title ? (
          <AppText
            variant={isBackShown && !isWide ? 'heading' : 'title'}
            headingLevel={1}
            numberOfLines={2}
          >
            {title}
          </AppText>
        ) : null}
      </View>
      {headerRight}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
  backButton: { marginLeft: -spacing.md },
  title: { flex: 1, marginRight: spacing.sm },
});
