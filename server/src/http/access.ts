import type { Request } from 'express';
import type { StaffRole } from '../db/schema/index.ts';
import type { Dependencies } from '../dependencies.ts';
import { verifyAccessToken } from '../modules/auth/accessToken.ts';
import { loadSessionAccountId } from '../modules/auth/accountSessions.ts';
import {
  findSessionStaff,
  STAFF_SESSION_COOKIE,
  type Staff,
} from '../modules/staff/staffSession.ts';
import {
  loadActiveStudent,
  type ActiveStudent,
  type RequestedStudent,
} from '../modules/students/activeStudent.ts';
import { getCookie } from './cookies.ts';
import {
  ForbiddenError,
  UnauthorizedError,
  ValidationError,
} from './errors.ts';
import { idSchema } from './schemas.ts';

/** What a route's handler receives, by the route's `access`. */
interface CallerByAccess {
  public: object;
  account: { accountId: string };
  student: { student: ActiveStudent };
  /** Spares a busy route a query: its own statement must authorize the student with `ACTIVE_STUDENT_ID_SQL`. */
  requestedStudent: { requestedStudent: RequestedStudent };
}

/** Who may call a route: anyone, a signed-in account, one of its students, or staff with one of these roles. */
export type Access = keyof CallerByAccess | readonly StaffRole[];

export type Caller<RouteAccess extends Access> =
  RouteAccess extends keyof CallerByAccess
    ? CallerByAccess[RouteAccess]
    : { staff: Staff };

export const ALL_STAFF_ROLES = ['administrator', 'author', 'reviewer'] as const;

const studentHeaderSchema = idSchema.optional();

/** Null selects the account's first student. */
function getRequestedStudentId(request: Request): string | null {
  const result = studentHeaderSchema.safeParse(request.get('X-Student-Id'));
  if (!result.success) {
    throw new ValidationError([
      { field: 'X-Student-Id', message: 'expected a UUID' },
    ]);
  }
  return result.data ?? null;
}

function getAccountSessionId(
  { config, clock }: Dependencies,
  request: Request,
): string {
  const accessToken = request
    .get('Authorization')
    ?.match(/^Bearer (\S+)$/i)?.[1];
  if (!accessToken) {
    throw new UnauthorizedError(
      'unauthenticated',
      'the Authorization header holds no bearer token',
    );
  }
  return verifyAccessToken(config.TOKEN_SECRET, accessToken, clock.getNow());
}

async function authorizeStaff(
  { database, clock }: Dependencies,
  request: Request,
  roles: readonly StaffRole[],
): Promise<Staff> {
  const sessionToken = getCookie(request, STAFF_SESSION_COOKIE);
  const staff =
    sessionToken &&
    (await findSessionStaff(database, sessionToken, clock.getNow()));
  if (!staff) {
    throw new UnauthorizedError(
      'unauthenticated',
      'the staff session cookie is missing or expired',
    );
  }
  if (!roles.includes(staff.role)) {
    throw new ForbiddenError(
      'role_not_allowed',
      `role ${staff.role} is not one of ${roles.join(', ')}`,
    );
  }
  return staff;
}

export async function authorizeRequest(
  dependencies: Dependencies,
  request: Request,
  access: Access,
): Promise<Caller<Access>> {
  if (access === 'public') {
    return {};
  }
  if (typeof access !== 'string') {
    return { staff: await authorizeStaff(dependencies, request, access) };
  }
  const { database } = dependencies;
  const accountSessionId = getAccountSessionId(dependencies, request);
  if (access === 'account') {
    return {
      accountId: await loadSessionAccountId(database, accountSessionId),
    };
  }
  const requestedStudent = {
    accountSessionId,
    studentId: getRequestedStudentId(request),
  };
  return access === 'requestedStudent'
    ? { requestedStudent }
    : { student: await loadActiveStudent(database, requestedStudent) };
}
