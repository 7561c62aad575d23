import type { AxiosAdapter } from 'axios';
import { createHttpClient } from '../../src/platform/httpClient';
import {
  createApiClient,
  createTransport,
  type ApiClient,
} from '../../src/services/api/apiClient';
import {
  createFakeServer,
  FAKE_START_TIME,
  type FakeServer,
} from '../fakeServer';
import { FAKE_CODE } from '../fakeServer/accountRoutes';
import { FIXTURE_PASSWORD, type Fixtures } from '../fakeServer/fixtures';
import { startRealServer, type RealServer } from './realServer';

type Values<Name extends keyof Fixtures> = Parameters<Fixtures[Name]>[0];

export interface SeededStudent {
  id: string;
  identifier: string;
}

export interface SeededPaper {
  id: string;
  examId: string;
  questions: { id: string }[];
}

/** The set-up that the fake and the real server both offer. */
export interface Backend {
  adapter: AxiosAdapter;
  setTime(instant: string): Promise<void>;
  runJobs(): Promise<void>;
  getLatestCode(): Promise<string | undefined>;
  createStudent(values?: {
    identifier?: string;
    classLevel?: number;
  }): Promise<SeededStudent>;
  createExam(values?: Values<'createExam'>): Promise<{ id: string }>;
  createPaper(values?: Values<'createPaper'>): Promise<SeededPaper>;
  createScheduledExam(
    values?: Values<'createScheduledExam'>,
  ): Promise<{ session: { id: string }; paper: SeededPaper }>;
  createEnrolment(values: Values<'createEnrolment'>): Promise<{ id: string }>;
  createNotice(values?: Values<'createNotice'>): Promise<{ id: string }>;
}

export interface ContractBackend extends Backend {
  createApi(headers?: Record<string, string>): ApiClient;
  /** Signs in with the password, to a new Class 6 student by default. */
  signInStudent(
    student?: SeededStudent,
  ): Promise<{ api: ApiClient; student: SeededStudent }>;
  /** Schedules a new exam with its paper, and enrols `student` in it. */
  enrolInExam(
    student: SeededStudent,
    values?: Values<'createScheduledExam'>,
  ): Promise<{ enrolmentId: string; paper: SeededPaper }>;
}

function createFakeBackend({ adapter, clock, fixtures }: FakeServer): Backend {
  return {
    adapter,
    setTime: async instant => clock.setTime(instant),
    // The fake applies whatever is due before each request.
    runJobs: async () => {},
    getLatestCode: async () => FAKE_CODE,
    async createStudent({ classLevel = 6, ...values } = {}) {
      const account = fixtures.createAccount({
        ...values,
        students: [{ classLevel }],
      });
      return {
        id: account.students[0]?.id ?? '',
        identifier: account.identifier,
      };
    },
    createExam: async values => fixtures.createExam(values),
    createPaper: async values => fixtures.createPaper(values),
    createScheduledExam: async values => fixtures.createScheduledExam(values),
    createEnrolment: async values => fixtures.createEnrolment(values),
    createNotice: async values => fixtures.createNotice(values),
  };
}

export function createRealBackend({
  adapter,
  callProcedure,
}: RealServer): Backend {
  return {
    adapter,
    setTime: instant => callProcedure('setTime', instant),
    runJobs: () => callProcedure('runJobs'),
    async getLatestCode() {
      const messages =
        await callProcedure<{ code?: string }[]>('listSentMessages');
      return messages.at(-1)?.code;
    },
    createStudent: (values = {}) => callProcedure('createStudent', values),
    createExam: (values = {}) => callProcedure('createExam', values),
    createPaper: (values = {}) => callProcedure('createPaper', values),
    createScheduledExam: (values = {}) =>
      callProcedure('createScheduledExam', values),
    createEnrolment: values => callProcedure('createEnrolment', values),
    createNotice: (values = {}) => callProcedure('createNotice', values),
  };
}

function addClients(backend: Backend): ContractBackend {
  function createApi(headers: Record<string, string> = {}): ApiClient {
    const httpClient = createHttpClient('http://localhost').create({
      adapter: backend.adapter,
      headers,
    });
    return createApiClient(createTransport(httpClient));
  }

  return {
    ...backend,
    createApi,
    async signInStudent(existingStudent) {
      const student = existingStudent ?? (await backend.createStudent());
      const { accessToken } = await createApi().post('/auth/login', {
        body: { identifier: student.identifier, password: FIXTURE_PASSWORD },
      });
      const headers = {
        Authorization: `Bearer ${accessToken}`,
        'X-Student-Id': student.id,
      };
      return { student, api: createApi(headers) };
    },
    async enrolInExam(student, values) {
      const { session, paper } = await backend.createScheduledExam(values);
      const enrolment = await backend.createEnrolment({
        studentId: student.id,
        sessionId: session.id,
      });
      return { enrolmentId: enrolment.id, paper };
    },
  };
}

/**
 * Runs the same cases against the fake and the real server. Each case starts with no data
 * and a clock stopped at FAKE_START_TIME. The members of `backend` exist only inside a case.
 */
export function describeContract(
  title: string,
  defineCases: (backend: ContractBackend) => void,
): void {
  const backend = {} as ContractBackend;

  describe(`${title}, on the fake server`, () => {
    beforeEach(() => {
      Object.assign(
        backend,
        addClients(createFakeBackend(createFakeServer(() => 0))),
      );
    });
    defineCases(backend);
  });

  describe(`${title}, on the real server`, () => {
    let server: RealServer;
    beforeAll(async () => {
      server = await startRealServer();
    });
    beforeEach(async () => {
      Object.assign(backend, addClients(createRealBackend(server)));
      await server.callProcedure('deleteAllRows');
      await backend.setTime(FAKE_START_TIME);
    });
    afterAll(() => server.close());
    defineCases(backend);
  });
}
