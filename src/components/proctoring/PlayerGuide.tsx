import Bookmark from 'lucide-react-native/icons/bookmark';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Columns } from '../Columns';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { QUESTION_STATUSES } from '../player/questionStatus';
import { StatusShape } from '../player/StatusShape';
import { SectionHeader } from '../SectionHeader';

/** Explains the player's saving, review marks and palette before the timer starts. */
export function PlayerGuide(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('proctoring.guide.title')} />
      <ListCard>
        <ListRow
          icon={CloudCheck}
          title={t('proctoring.guide.saving')}
          subtitle={t('proctoring.guide.savingHint')}
        />
        <ListRow
          icon={Bookmark}
          title={t('attempt.mockStart.reviewTitle')}
          subtitle={t('proctoring.guide.reviewHint')}
        />
        <View style={styles.legend}>
          <Columns
            minColumnWidth={80}
            maxColumnCount={QUESTION_STATUSES.length}
            gap={spacing.md}
          >
            {QUESTION_STATUSES.map(status => (
              <View key={status} style={styles.entry}>
                <StatusShape status={status} size={36} />
                <AppText variant="caption" align="center">
                  {t(`attempt.palette.statuses.${status}`)}
                </AppText>
              </View>
            ))}
          </Columns>
        </View>
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  legend: { paddingVertical: spacing.lg },
  entry: { alignItems: 'center', gap: spacing.sm },
});
