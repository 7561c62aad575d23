import { useNavigation } from '@react-navigation/native';
import { millisecondsInMinute } from 'date-fns/constants';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFocusedServerTime } from '../../hooks/useFocusedServerTime';
import type { Schemas } from '../../services/api';
import { createThemedStyles, radius, spacing, useTheme } from '../../theme';
import { formatTimeAgo } from '../../utils/formatDate';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { NoticeIcon } from './NoticeIcon';
import { getNoticeText } from './noticeText';

interface NoticeRowProps {
  notice: Schemas['Notice'];
  hasExcerpt?: boolean;
}

export function NoticeRow({
  notice,
  hasExcerpt = false,
}: NoticeRowProps): ReactElement {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const styles = useStyles();
  const nowMs = useFocusedServerTime(millisecondsInMinute);
  const { title, body } = getNoticeText(notice, i18n.language);
  const age = formatTimeAgo(notice.publishedAt, nowMs);
  const summary = `${title}, ${age}`;
  return (
    <Touchable
      aria-label={
        notice.isRead ? summary : t('notices.unreadLabel', { summary })
      }
      onPress={() =>
        navigation.navigate('NoticeDetail', { noticeId: notice.id })
      }
      style={styles.row}
    >
      <View style={hasExcerpt && styles.topAligned}>
        <NoticeIcon notice={notice} />
        {!notice.isRead && <View style={styles.unreadDot} />}
      </View>
      <View style={styles.text}>
        <AppText variant="label" numberOfLines={3}>
          {title}
        </AppText>
        {hasExcerpt && (
          <AppText
            color={notice.isRead ? 'secondaryText' : 'text'}
            numberOfLines={2}
          >
            {body.replace(/\s+/g, ' ')}
          </AppText>
        )}
        <AppText variant="caption" color="secondaryText">
          {age}
        </AppText>
      </View>
      <Icon icon={ChevronRight} color={colors.secondaryText} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  topAligned: { alignSelf: 'flex-start' },
  text: { flex: 1, gap: spacing.xs },
  unreadDot: {
    position: 'absolute',
    top: -3,
    right: -3,
    width: 14,
    height: 14,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.solid.red,
  },
}));
