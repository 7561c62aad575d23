import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../services/api';
import { spacing, useTheme } from '../../theme';
import { formatFullDate } from '../../utils/formatDate';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { ListCard } from '../ListCard';
import { ReceiptRow } from '../ReceiptRow';

const STATUS_APPEARANCES = {
  pending: { icon: Hourglass, tone: 'warning' },
  completed: { icon: CircleCheck, tone: 'success' },
  withdrawn: { icon: Undo2, tone: 'info' },
} as const;

export function DeletionReceipt({
  receipt,
}: {
  receipt: Schemas['DeletionReceipt'];
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { status, scope, requestedAt, dueAt, closedAt, receiptCode } = receipt;
  const { icon, tone } = STATUS_APPEARANCES[status];
  return (
    <>
      <Card style={styles.summary}>
        <IconTile icon={icon} size={64} isRound {...colors.tones[tone]} />
        <AppText variant="subtitle" align="center" headingLevel={2}>
          {t(`deletion.status.${status}.title`)}
        </AppText>
        <Badge tone={tone} label={t(`deletion.status.${status}.badge`)} />
      </Card>
      <ListCard>
        <ReceiptRow
          label={t('deletion.covers')}
          value={t(`deletion.scopes.${scope}`)}
        />
        <ReceiptRow
          label={t('deletion.requestedOn')}
          value={formatFullDate(requestedAt)}
        />
        <ReceiptRow
          label={t(`deletion.status.${status}.date`)}
          value={formatFullDate(closedAt ?? dueAt)}
        />
      </ListCard>
      <Card variant="accent" style={styles.code}>
        <AppText variant="smallLabel">{t('deletion.receipt.label')}</AppText>
        <AppText variant="heading" align="center" selectable>
          {receiptCode}
        </AppText>
        <AppText variant="caption" color="secondaryText" align="center">
          {t('deletion.receipt.advice')}
        </AppText>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', paddingVertical: spacing.xl },
  code: { alignItems: 'center', gap: spacing.xs },
});
