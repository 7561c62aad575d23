import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../services/api';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { RichText } from './RichText';
import { useTextVariants } from './textVariants';

interface ExplanationCardProps {
  explanation: string;
  formulas: Schemas['Formulas'];
  classLevel: number;
  /** Shown under the explanation. */
  children?: ReactNode;
}

export function ExplanationCard({
  explanation,
  formulas,
  classLevel,
  children,
}: ExplanationCardProps): ReactElement | null {
  const { t } = useTranslation();
  const variants = useTextVariants(classLevel);
  if (!explanation && !children) {
    return null;
  }
  return (
    <Card style={styles.card}>
      {explanation ? (
        <>
          <AppText variant="label" headingLevel={2}>
            {t('questions.explanation')}
          </AppText>
          <RichText
            text={explanation}
            formulas={formulas}
            variant={variants.explanation}
          />
        </>
      ) : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
