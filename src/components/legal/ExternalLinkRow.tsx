import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { showToast } from '../../store/toastStore';
import { useTheme } from '../../theme';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';

interface ExternalLinkRowProps {
  title: string;
  url: string;
}

/** A row that opens `url` in the browser. */
export function ExternalLinkRow({
  title,
  url,
}: ExternalLinkRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ListRow
      title={title}
      trailing={<Icon icon={ExternalLink} color={colors.secondaryText} />}
      onPress={() =>
        Linking.openURL(url).catch(() =>
          showToast(t('legal.noBrowser'), 'error'),
        )
      }
    />
  );
}
