import BadgeCheck from 'lucide-react-native/icons/badge-check';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { QueryView } from '../../components/QueryView';
import { CertificateSummary } from '../../components/results/CertificateSummary';
import { Screen } from '../../components/Screen';
import { ListSkeleton } from '../../components/Skeleton';
import { useCertificateVerification } from '../../hooks/queries/useCertificate';
import type { RootScreenProps } from '../../navigation/types';
import { hasErrorCode, type Schemas } from '../../services/api';
import { spacing, useBreakpoint, useTheme } from '../../theme';

function Verification({
  certificate,
}: {
  certificate: Schemas['CertificateVerification'];
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isMedium } = useBreakpoint();
  const { status } = certificate;
  const isValid = status === 'valid';
  return (
    <View style={[styles.verification, isMedium && styles.centered]}>
      <View style={styles.status}>
        <IconTile
          icon={isValid ? BadgeCheck : TriangleAlert}
          size={88}
          foreground={colors.onSolid}
          background={isValid ? colors.solid.green : colors.solid.orange}
          isRound
        />
        <AppText
          variant={isMedium ? 'title' : 'subtitle'}
          align="center"
          headingLevel={2}
        >
          {t(`results.certificate.${status}Title`)}
        </AppText>
        <AppText variant="lead" color="secondaryText" align="center">
          {t(`results.certificate.${status}`)}
        </AppText>
      </View>
      <CertificateSummary certificate={certificate} />
    </View>
  );
}

/** The public page behind a certificate's QR code. */
export function CertificateVerificationScreen({
  route,
}: RootScreenProps<'CertificateVerification'>): ReactElement {
  const { t } = useTranslation();
  const query = useCertificateVerification(route.params.code);
  return (
    <Screen
      title={t('navigation.titles.CertificateVerification')}
      width="reading"
    >
      {hasErrorCode(query.error, 'not_found', 'invalid_request') ? (
        <EmptyState
          icon={SearchX}
          badgeColor="orange"
          title={t('results.certificate.unknownTitle')}
          message={t('results.certificate.unknown')}
        />
      ) : (
        <QueryView query={query} skeleton={<ListSkeleton rowCount={4} />}>
          {certificate => <Verification certificate={certificate} />}
        </QueryView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  verification: { gap: spacing.md },
  centered: { marginVertical: 'auto', paddingBottom: spacing.xxl },
  status: {
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
  },
});
