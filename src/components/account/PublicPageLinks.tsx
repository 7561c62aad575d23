import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

type PublicPage =
  | 'Help'
  | 'Privacy'
  | 'Terms'
  | 'DeleteData'
  | 'DeletionStatus'
  | 'ResetPassword';

export function PublicPageLinks({
  pages,
}: {
  pages: PublicPage[];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.links}>
      {pages.map(page => (
        <Touchable
          key={page}
          onPress={() => navigation.navigate(page)}
          style={styles.link}
        >
          <AppText
            variant="caption"
            color="secondaryText"
            align="center"
            style={styles.label}
          >
            {t(`navigation.titles.${page}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
  label: { textDecorationLine: 'underline' },
});
