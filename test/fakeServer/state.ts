import type { Schemas } from '../../src/services/api';

export type FakeAccount = Schemas['Account'] & { password: string };

export type FakePaper = Schemas['Paper'] & {
  sessionId: string | null;
  solutions: Schemas['Solution'][];
};

export type FakeAttempt = Omit<Schemas['Attempt'], 'serverTime'>;

export type FakeNotice = Omit<Schemas['Notice'], 'isRead'> & {
  classLevel: number | null;
};

export interface FakeChallenge {
  identifier: string;
  password: string;
}

/** The fake's database. Tests read and change it directly. */
export interface FakeState {
  accounts: FakeAccount[];
  /** Token to account id. Clear one of these maps to expire its tokens. */
  accessTokens: Map<string, string>;
  refreshTokens: Map<string, string>;
  appConfig: Schemas['AppConfig'];
  challenges: Map<string, FakeChallenge>;
  deletionRequests: Schemas['DeletionRequest'][];
  exams: Schemas['Exam'][];
  syllabi: Schemas['Syllabus'][];
  sessions: Schemas['ExamSession'][];
  papers: FakePaper[];
  enrolments: Schemas['Enrolment'][];
  attempts: FakeAttempt[];
  /** By attempt id: the figures that the fake does not calculate, such as ranks and findings. */
  statsOverrides: Map<string, Partial<Schemas['ResultStats']>>;
  disqualifiedAttemptIds: string[];
  practiceAnswers: Schemas['PracticeAnswer'][];
  leaderboards: (Schemas['Leaderboard'] & { scope: 'national' | 'state' })[];
  certificates: (Schemas['CertificateVerification'] & { code: string })[];
  /** Oldest first. */
  notices: FakeNotice[];
  /** Each entry is a student id and a notice id, joined by a space. */
  noticeReads: Set<string>;
  proctorEvents: (Schemas['ProctorEvent'] & {
    attemptId: string;
    hasSnapshot: boolean;
  })[];
  replacedDevices: {
    attemptId: string;
    deviceId: string;
    replacedAt: string;
  }[];
}

export function createFakeState(): FakeState {
  return {
    accounts: [],
    accessTokens: new Map(),
    refreshTokens: new Map(),
    appConfig: {
      smsAvailable: true,
      consentNoticeVersion: '1',
      minimumAppVersion: '1.0.0',
      snapshotRetentionDays: 90,
      supportEmail: 'support@example.com',
      androidStoreUrl: null,
      iosStoreUrl: null,
      webPushPublicKey: null,
    },
    challenges: new Map(),
    deletionRequests: [],
    exams: [],
    syllabi: [],
    sessions: [],
    papers: [],
    enrolments: [],
    attempts: [],
    statsOverrides: new Map(),
    disqualifiedAttemptIds: [],
    practiceAnswers: [],
    leaderboards: [],
    certificates: [],
    notices: [],
    noticeReads: new Set(),
    proctorEvents: [],
    replacedDevices: [],
  };
}
