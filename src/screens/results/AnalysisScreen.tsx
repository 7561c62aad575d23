import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  SkillsCard,
  TopicsCard,
} from '../../components/analysis/AccuracyCards';
import { AnswerCountsCard } from '../../components/analysis/AnswerCountsCard';
import { CertificateCard } from '../../components/analysis/CertificateCard';
import { ComparisonCard } from '../../components/analysis/ComparisonCard';
import { Feedback } from '../../components/analysis/Feedback';
import { ResultNotes } from '../../components/analysis/ResultNotes';
import { ReviewCard } from '../../components/analysis/ReviewCard';
import { ScoreHero } from '../../components/analysis/ScoreHero';
import { SectionsCard } from '../../components/analysis/SectionsCard';
import { TimeCard } from '../../components/analysis/TimeCard';
import { Columns } from '../../components/Columns';
import { IconButton } from '../../components/IconButton';
import { ResultGate } from '../../components/results/ResultGate';
import { Screen } from '../../components/Screen';
import { ListSkeleton, Skeleton } from '../../components/Skeleton';
import { useShareCertificate } from '../../hooks/queries/useCertificate';
import { useMistakeSets } from '../../hooks/queries/useMistakes';
import { useResultStats } from '../../hooks/queries/useResults';
import { translateExamText } from '../../i18n/examText';
import type { RootScreenProps } from '../../navigation/types';
import type { Schemas } from '../../services/api';
import { useBreakpoint } from '../../theme';

interface AnalysisProps {
  stats: Schemas['ResultStats'];
  onRefresh: () => Promise<unknown>;
}

function Analysis({ stats, onRefresh }: AnalysisProps): ReactElement {
  const { t } = useTranslation();
  const shareMutation = useShareCertificate(stats);
  const hasAnswers = stats.findings.summary !== 'blank';
  const { isMedium } = useBreakpoint();
  // The counts and the skills each go into whichever column is shorter.
  const hasChart = stats.averageScore !== null;
  const areSkillsInFirstColumn =
    isMedium && stats.findings.weakSections.length < 2;
  const countsCard = <AnswerCountsCard stats={stats} />;
  const skillsCard = hasAnswers && <SkillsCard stats={stats} />;
  // Stores this result's mistakes on the device, for a student who next opens them offline.
  useMistakeSets();

  function shareCertificate(): void {
    if (!shareMutation.isPending) {
      shareMutation.mutate();
    }
  }

  return (
    <Screen
      title={translateExamText(stats.title)}
      headerRight={
        stats.award && (
          <IconButton
            icon={Share2}
            label={t('results.certificate.share')}
            isDisabled={shareMutation.isPending}
            onPress={shareCertificate}
          />
        )
      }
      onRefresh={onRefresh}
    >
      <ResultNotes stats={stats} />
      <Columns>
        <>
          <ScoreHero stats={stats} />
          {hasChart && countsCard}
        </>
        <>
          {!hasChart && countsCard}
          <ComparisonCard stats={stats} />
          {stats.award && (
            <CertificateCard
              award={stats.award}
              isBusy={shareMutation.isPending}
              onPress={shareCertificate}
            />
          )}
        </>
        <>
          <SectionsCard stats={stats} />
          <Feedback stats={stats} />
          {areSkillsInFirstColumn && skillsCard}
        </>
        <>
          <ReviewCard stats={stats} />
          {hasAnswers && <TimeCard stats={stats} />}
          {hasAnswers && <TopicsCard stats={stats} />}
          {!areSkillsInFirstColumn && skillsCard}
        </>
      </Columns>
    </Screen>
  );
}

export function AnalysisScreen({
  route,
}: RootScreenProps<'Analysis'>): ReactElement {
  const { t } = useTranslation();
  const query = useResultStats(route.params.attemptId);
  const skeleton = (
    <Columns>
      <>
        <Skeleton height={240} />
        <Skeleton height={140} />
      </>
      <Skeleton height={392} />
      <ListSkeleton />
      <ListSkeleton />
    </Columns>
  );
  return (
    <ResultGate
      title={t('navigation.titles.Analysis')}
      query={query}
      skeleton={skeleton}
    >
      {stats => <Analysis stats={stats} onRefresh={query.refetch} />}
    </ResultGate>
  );
}
