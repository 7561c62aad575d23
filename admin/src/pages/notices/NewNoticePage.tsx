import type { ReactElement } from 'react';
import { Page } from '../../components/Page';
import { NoticeForm } from './NoticeForm';

export function NewNoticePage(): ReactElement {
  return (
    <Page
      title="New notice"
      subtitle="You can correct the text later, but a notification can’t be taken back."
      parent={{ label: 'Notices', to: '/notices' }}
    >
      <NoticeForm />
    </Page>
  );
}
