import FileClock from 'lucide-react-native/icons/file-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormScreen } from '../../components/account/FormScreen';
import { LanguageChips } from '../../components/account/LanguageChips';
import { PublicPageLinks } from '../../components/account/PublicPageLinks';
import { SignInForm } from '../../components/account/SignInForm';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Logo } from '../../components/illustrations/Logo';
import { ListCard } from '../../components/ListCard';
import { ScreenLinkRow } from '../../components/settings/ScreenLinkRow';
import type { RootScreenProps } from '../../navigation/types';
import { usePreferencesStore } from '../../store/preferencesStore';
import { spacing, useBreakpoint } from '../../theme';

export function SignInScreen({
  navigation,
}: RootScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const { isCompact } = useBreakpoint();
  const deletionReceipt = usePreferencesStore(state => state.deletionReceipt);
  return (
    <FormScreen hasDoodles>
      <View style={styles.topSpace} />
      <View style={styles.brand}>
        <Logo size={isCompact ? 72 : 104} />
        <AppText variant="display" headingLevel={1} style={styles.appName}>
          {t('common.appName')}
        </AppText>
        <AppText variant="lead" color="secondaryText" align="center">
          {t('auth.tagline')}
        </AppText>
      </View>
      {deletionReceipt !== null && (
        <ListCard>
          <ScreenLinkRow
            screen="DeletionStatus"
            icon={FileClock}
            title={t('deletion.received')}
            subtitle={t('deletion.seeStatus')}
          />
        </ListCard>
      )}
      <SignInForm
        link={{
          label: t('auth.forgotPassword'),
          onPress: identifier =>
            navigation.navigate('ResetPassword', { identifier }),
        }}
      />
      <Button
        variant="secondary"
        label={t('navigation.titles.SignUp')}
        onPress={() => navigation.navigate('SignUp')}
      />
      <View style={styles.footer}>
        <LanguageChips />
        <PublicPageLinks pages={['Help', 'Privacy', 'Terms']} />
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  topSpace: { flexGrow: 1, maxHeight: 56, marginBottom: -spacing.md },
  brand: { alignItems: 'center', marginBottom: spacing.lg },
  appName: { marginTop: spacing.lg },
  footer: { marginTop: spacing.lg },
});
