import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, type ListRowProps } from '../ListRow';

interface ScreenLinkRowProps extends Partial<Omit<ListRowProps, 'onPress'>> {
  screen:
    | 'ChangeIdentifier'
    | 'ChangePassword'
    | 'DeleteData'
    | 'DeletionStatus'
    | 'DeviceCheck'
    | 'Help'
    | 'Licences'
    | 'Privacy'
    | 'RequestDeletion'
    | 'Terms';
}

/** A row that opens `screen`. Its default title is that screen's. */
export function ScreenLinkRow({
  screen,
  ...rowProps
}: ScreenLinkRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      title={t(`navigation.titles.${screen}`)}
      onPress={() => navigation.navigate(screen)}
      {...rowProps}
    />
  );
}
