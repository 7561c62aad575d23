import type { MantineColor } from '@mantine/core';
import {
  Activity,
  CirclePause,
  FilePen,
  FileX,
  RefreshCw,
  ScanFace,
  Trash2,
  type LucideIcon,
} from 'lucide-react';
import type { Schemas } from '../../api/types';
import { formatDate } from '../../utils/formatDate';
import { formatCount } from '../../utils/formatNumber';
import { formatSession } from '../../utils/formatSession';
import { describePendingChanges } from '../results/resultVersions';

interface PendingTask {
  icon: LucideIcon;
  color: MantineColor;
  title: string;
  detail: string;
  path: string;
}

interface SessionCause extends Pick<PendingTask, 'icon' | 'color'> {
  titleSuffix: string;
  sectionPath: string;
}

const SESSION_CAUSES: Record<Schemas['WaitingSession']['cause'], SessionCause> =
  {
    paperMissing: {
      icon: FileX,
      color: 'red',
      titleSuffix: 'without a paper',
      sectionPath: '/sessions',
    },
    paperUnpublished: {
      icon: FileX,
      color: 'red',
      titleSuffix: 'with an unpublished paper',
      sectionPath: '/sessions',
    },
    resultsHeld: {
      icon: CirclePause,
      color: 'yellow',
      titleSuffix: 'with results on hold',
      sectionPath: '/results',
    },
  };

/** One task per cause. It leads to the earliest session. */
function listSessionTasks(
  waitingSessions: Schemas['WaitingSession'][],
): PendingTask[] {
  return Object.entries(SESSION_CAUSES).flatMap(
    ([cause, { icon, color, titleSuffix, sectionPath }]) => {
      const sessions = waitingSessions.filter(
        session => session.cause === cause,
      );
      const [firstSession] = sessions;
      if (!firstSession) {
        return [];
      }
      return {
        icon,
        color,
        title: `${formatCount(sessions.length, 'session')} ${titleSuffix}`,
        detail: `${sessions.length > 1 ? 'First: ' : ''}${formatSession(firstSession.examTitle, firstSession)}`,
        path: `${sectionPath}/${firstSession.id}`,
      };
    },
  );
}

function findReviewTask(
  reviewSessions: Schemas['ReviewSession'][],
): PendingTask | false {
  const sessions = reviewSessions.filter(
    ({ pendingCount }) => pendingCount > 0,
  );
  const [firstSession] = sessions;
  if (!firstSession) {
    return false;
  }
  const attemptCount = sessions.reduce(
    (sum, { pendingCount }) => sum + pendingCount,
    0,
  );
  const isSingleSession = sessions.length === 1;
  return {
    icon: ScanFace,
    color: 'yellow',
    title: `${formatCount(attemptCount, 'flagged attempt')} to review`,
    detail: isSingleSession
      ? formatSession(firstSession.examTitle, firstSession)
      : `In ${sessions.length} sessions`,
    path: isSingleSession ? `/proctoring/${firstSession.id}` : '/proctoring',
  };
}

function buildRepublicationTask(
  republication: Schemas['PendingRepublication'],
): PendingTask {
  return {
    icon: RefreshCw,
    color: 'yellow',
    title: `Republish ${republication.examTitle}, Class ${republication.classLevel}`,
    detail: `Students don’t see ${describePendingChanges(republication)} yet`,
    path: `/results/${republication.sessionId}`,
  };
}

/** Most urgent first. */
export function listPendingTasks(
  overview: Schemas['Overview'],
  reviewSessions: Schemas['ReviewSession'][],
  republications: Schemas['PendingRepublication'][],
): PendingTask[] {
  const {
    attemptsInProgressCount,
    waitingSessions,
    pendingDeletionCount,
    oldestDeletionRequestedAt,
    draftPaperCount,
  } = overview;
  return [
    attemptsInProgressCount > 0 && {
      icon: Activity,
      color: 'green',
      title: `${formatCount(attemptsInProgressCount, 'student')} in an exam now`,
      detail: 'Watch for disconnections in the live monitor',
      path: '/monitor',
    },
    ...listSessionTasks(waitingSessions),
    findReviewTask(reviewSessions),
    ...republications.map(buildRepublicationTask),
    oldestDeletionRequestedAt !== null && {
      icon: Trash2,
      color: 'yellow',
      title: `${formatCount(pendingDeletionCount, 'deletion request')} to complete`,
      detail: `Waiting since ${formatDate(oldestDeletionRequestedAt)}`,
      path: '/deletion-requests',
    },
    draftPaperCount > 0 && {
      icon: FilePen,
      color: 'gray',
      title: formatCount(draftPaperCount, 'draft paper'),
      detail: 'Students see a paper once it is published',
      path: '/papers?status=draft',
    },
  ].filter(task => task !== false);
}
