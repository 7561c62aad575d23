import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMockAttempts } from '../../hooks/queries/usePractice';
import type { Schemas } from '../../services/api';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { SectionHeader } from '../SectionHeader';
import { MockRow } from './MockRow';

interface MockSectionProps {
  examId: string;
  mocks: Schemas['PaperSummary'][];
}

export function MockSection({ examId, mocks }: MockSectionProps): ReactElement {
  const { t } = useTranslation();
  // A mock can be started without its past scores, which may never have been cached.
  const attempts = useMockAttempts(examId).data ?? [];
  return (
    <>
      <SectionHeader title={t('practice.mockTests')} />
      <ListCard>
        {mocks.length === 0 && (
          <ListRow
            title={t('practice.noMocks')}
            subtitle={t('practice.noMocksHint')}
          />
        )}
        {mocks.map(mock => (
          <MockRow
            key={mock.id}
            mock={mock}
            attempts={attempts.filter(({ paperId }) => paperId === mock.id)}
          />
        ))}
      </ListCard>
    </>
  );
}
