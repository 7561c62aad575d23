import {
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, spacing, useBreakpoint } from '../theme';
import { AppText, MAX_FONT_SCALE } from './AppText';
import { IconButton } from './IconButton';
import { TabBarHeightContext } from './screenLayout';

/** The bar does not scroll, so its title grows less than the content's text. */
const MAX_TITLE_SCALE = 1.5;
/** At 100% text size. With less room, `headerRight` moves under the title. */
const MIN_TITLE_WIDTH = 88;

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
  const minWidth =
    MIN_TITLE_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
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
      <View style={[styles.title, { minWidth }]}>
        {title ? (
          <AppText
            variant={isBackShown && !isWide ? 'heading' : 'title'}
            headingLevel={1}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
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
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  backButton: { marginLeft: -spacing.md },
  title: { flex: 1, marginRight: spacing.sm },
});
