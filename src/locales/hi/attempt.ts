import type { attempt as en } from '../en/attempt';

export const attempt: typeof en = {};
