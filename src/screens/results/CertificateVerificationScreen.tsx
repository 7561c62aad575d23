import BadgeCheck from 'lucide-react-native/icons/badge-check';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { Medal } from '../../components/illustrations/Medal';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ListSkeleton } from '../../components/Skeleton';
import { StatRow } from '../../components/StatRow';
import { useCertificateVerification } from '../../hooks/queries/useCertificate';
import { translateExamText } from '../../i18n/examText';
import type { RootScreenProps } from '../../navigation/types';
import { hasErrorCode, type Schemas } from '../../services/api';
import { spacing, useTheme } from '../../theme';

function Verification({
  certificate,
}: {
  certificate: Schemas['CertificateVerification'];
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { status, award } = certificate;
  const isValid = status === 'valid';
  return (
    <>
      <View style={styles.status}>
        <IconTile
          icon={isValid ? BadgeCheck : TriangleAlert}
          size={88}
          foreground={colors.onSolid}
          background={isValid ? colors.solid.green : colors.solid.orange}
          isRound
        />
        <AppText variant="subtitle" align="center" headingLevel={2}>
          {t(`results.certificate.${status}Title`)}
        </AppText>
        <AppText variant="lead" color="secondaryText" align="center">
          {t(`results.certificate.${status}`)}
        </AppText>
      </View>
      <Card>
        <View style={styles.award}>
          {isValid && (
            <Medal size={72} metal={award === 'merit' ? 'gold' : 'silver'} />
          )}
          <AppText variant="button" align="center" headingLevel={3}>
            {t(`results.certificate.awards.${award}`)}
          </AppText>
          <AppText variant="lead" align="center">
            {translateExamText(certificate.examTitle)}
          </AppText>
        </View>
        <Divider />
        <StatRow
          stats={[
            {
              value: certificate.initials,
              label: t('results.certificate.fields.student'),
            },
            {
              value: String(certificate.classLevel),
              label: t('results.certificate.fields.class'),
            },
          ]}
        />
      </Card>
    </>
  );
}

/** The public page behind a certificate's QR code. */
export function CertificateVerificationScreen({
  route,
}: RootScreenProps<'CertificateVerification'>): ReactElement {
  const { t } = useTranslation();
  const query = useCertificateVerification(route.params.code);
  return (
    <Screen title={t('navigation.titles.CertificateVerification')} width="form">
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
  status: {
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
  },
  award: { alignItems: 'center', gap: spacing.xs },
});
