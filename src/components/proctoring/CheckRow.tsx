import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import type { DeviceStatus } from '../../services/proctoring/deviceCheck';
import { useTheme } from '../../theme';
import { Icon } from '../Icon';
import { ListRow, type ListRowProps } from '../ListRow';

interface CheckRowProps extends Pick<ListRowProps, 'title' | 'icon'> {
  status: DeviceStatus | 'offline';
  /** Shown before the status mark. */
  children?: ReactNode;
}

export function CheckRow({
  title,
  icon,
  status,
  children,
}: CheckRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const statusText = t(`proctoring.status.${status}`);
  const hasProblem = status !== 'working' && status !== 'checking';
  return (
    <ListRow
      title={title}
      subtitle={hasProblem ? statusText : undefined}
      icon={icon}
      accessory={children}
      trailing={
        <View accessible role="img" aria-label={`${title}: ${statusText}`}>
          {status === 'checking' && (
            <ActivityIndicator aria-hidden color={colors.secondaryText} />
          )}
          {status === 'working' && (
            <Icon icon={CircleCheck} size={22} color={colors.success} />
          )}
          {hasProblem && (
            <Icon icon={CircleAlert} size={22} color={colors.error} />
          )}
        </View>
      }
    />
  );
}
