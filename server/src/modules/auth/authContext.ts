import type { Request } from 'express';
import type { Dependencies } from '../../dependencies.ts';

/** The part of a route's context that rate-limited operations read. */
export interface AuthContext {
  dependencies: Dependencies;
  now: Date;
  request: Pick<Request, 'ip'>;
}
