import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { translateExamText } from '../../i18n/examText';
import type { Schemas } from '../../services/api';
import { radius, spacing, useBreakpoint, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { Medal } from '../illustrations/Medal';
import { StatRow } from '../StatRow';

/** A certificate's public details. Only a valid one has its medal and a gold frame. */
export function CertificateSummary({
  certificate: { status, award, examTitle, initials, classLevel },
}: {
  certificate: Schemas['CertificateVerification'];
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isMedium, isPortraitTablet } = useBreakpoint();
  const isValid = status === 'valid';
  return (
    <Card style={styles.card}>
      <View
        style={[
          styles.frame,
          isMedium && styles.largeFrame,
          { borderColor: isValid ? colors.medalRim.gold : colors.border },
        ]}
      >
        <View style={styles.award}>
          {isValid && (
            <Medal
              size={isPortraitTablet ? 160 : 72}
              metal={award === 'merit' ? 'gold' : 'silver'}
            />
          )}
          <AppText
            variant={isMedium ? 'display' : 'button'}
            align="center"
            headingLevel={3}
          >
            {t(`results.certificate.awards.${award}`)}
          </AppText>
          <AppText
            variant={isMedium ? 'subtitle' : 'lead'}
            color="secondaryText"
            align="center"
          >
            {translateExamText(examTitle)}
          </AppText>
        </View>
        <Divider />
        <StatRow
          stats={[
            { value: initials, label: t('results.certificate.fields.student') },
            {
              value: String(classLevel),
              label: t('results.certificate.fields.class'),
            },
          ]}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm },
  frame: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card - spacing.sm,
    borderWidth: 2,
  },
  largeFrame: { gap: spacing.xl, padding: spacing.xxl },
  award: { alignItems: 'center', gap: spacing.sm },
});
