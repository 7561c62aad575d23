export type { ApiClient } from './apiClient';
export { ApiError, hasErrorCode, isNetworkError, isRefusal } from './ApiError';
export type { RequestBody, ResponseBody, Schemas } from './types';
