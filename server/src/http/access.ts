import type { Request } from 'express';
import type { StaffRole } from '../db/schema/index.ts';
import type { Dependencies } from '../dependencies.ts';
import { verifyAccessToken } from '../modules/auth/accessToken.ts';
import {
  findSessionStaff,
  STAFF_SESSION_COOKIE,
  type Staff,
} from '../modules/staff/staffSession.ts';
import {
  loadActiveStudent,
  type ActiveStudent,
} from '../modules/students/activeStudent.ts';
import { getCookie } from './cookies.ts';
import {
  ForbiddenError,
  UnauthorizedError,
  ValidationError,
} from './errors.ts';
import { idSchema } from './schemas.ts';

/** Who may call a route: anyone, a signed-in account, one of its students, or staff with one of these roles. */
export type Access = 'public' | 'account' | 'student' | readonly StaffRole[];

export type Caller<RouteAccess extends Access> = RouteAccess extends 'public'
  ? object
  : RouteAccess extends 'account'
    ? { accountId: string }
    : RouteAccess extends 'student'
      ? { accountId: string; student: ActiveStudent }
      : { staff: Staff };

export const ALL_STAFF_ROLES = ['administrator', 'author', 'reviewer'] as const;

const studentHeaderSchema = idSchema.optional();

/** Null selects the account's first student. */
export function getRequestedStudentId(request: Request): string | null {
  const result = studentHeaderSchema.safeParse(request.get('X-Student-Id'));
  if (!result.success) {
    throw new ValidationError([
      { field: 'X-Student-Id', message: 'expected a UUID' },
    ]);
  }
  return result.data ?? null;
}

function authorizeAccount(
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
  const accountId = authorizeAccount(dependencies, request);
  if (access === 'account') {
    return { accountId };
  }
  return {
    accountId,
    student: await loadActiveStudent(
      dependencies.database,
      accountId,
      getRequestedStudentId(request),
    ),
  };
}
