import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMarkNoticeRead } from '../../hooks/queries/useNotices';
import { useIsOnline } from '../../hooks/useIsOnline';
import { translateExamText } from '../../i18n/examText';
import type { Schemas } from '../../services/api';
import { spacing, useBreakpoint } from '../../theme';
import { formatDateTime } from '../../utils/formatDate';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { NoticeIcon } from './NoticeIcon';
import { getNoticeText } from './noticeText';

interface NoticeProps {
  notice: Schemas['Notice'];
}

function NoticeAction({
  notice: { attemptId, examId },
}: NoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const style = useBreakpoint().isMedium && styles.largeAction;
  if (attemptId) {
    return (
      <Button
        label={t('notices.openResult')}
        onPress={() => navigation.navigate('Analysis', { attemptId })}
        style={style}
      />
    );
  }
  return examId ? (
    <Button
      label={t('notices.openExam')}
      onPress={() => navigation.navigate('ExamDetail', { examId })}
      style={style}
    />
  ) : null;
}

/** Shows a notice in full, and marks it as read. */
export function NoticeArticle({ notice }: NoticeProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { isMedium } = useBreakpoint();
  const isOnline = useIsOnline();
  const { mutate: markRead } = useMarkNoticeRead();
  const { id, isRead, exam, publishedAt } = notice;
  const { title, body } = getNoticeText(notice, i18n.language);

  useEffect(() => {
    if (!isRead && isOnline) {
      markRead(id);
    }
  }, [id, isRead, isOnline, markRead]);

  return (
    <Card style={[styles.card, isMedium && styles.largeCard]}>
      <View style={styles.header}>
        <NoticeIcon notice={notice} />
        <View style={styles.source}>
          <AppText variant="label">
            {exam ? translateExamText(exam.title) : t('common.appName')}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {formatDateTime(publishedAt)}
          </AppText>
        </View>
      </View>
      <Divider />
      <AppText
        variant={isMedium ? 'title' : 'subtitle'}
        headingLevel={2}
        selectable
      >
        {title}
      </AppText>
      <AppText
        variant={isMedium ? 'largeExplanation' : 'explanation'}
        selectable
      >
        {body}
      </AppText>
      <NoticeAction notice={notice} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  largeCard: { gap: spacing.xl, padding: spacing.xxl },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  largeAction: { minWidth: 240, alignSelf: 'flex-start' },
  source: { flex: 1, gap: 2 },
});
