import FileClock from 'lucide-react-native/icons/file-clock';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../ListCard';
import { SectionHeader } from '../SectionHeader';
import { DownloadDataRow } from './DownloadDataRow';
import { ScreenLinkRow } from './ScreenLinkRow';

export function DataSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('settings.data')} />
      <ListCard>
        <DownloadDataRow />
        <ScreenLinkRow screen="DeletionStatus" icon={FileClock} />
        <ScreenLinkRow screen="RequestDeletion" icon={Trash} isDestructive />
      </ListCard>
    </>
  );
}
