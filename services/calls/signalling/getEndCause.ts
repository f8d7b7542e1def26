import type { SignallingEndCause } from './signallingClient';

const CAUSES_BY_STATUS_CODE: Record<number, SignallingEndCause> = {
  401: 'unauthorized',
  // Some servers answer a wrong password with 403 instead of another challenge.
  403: 'unauthorized',
  407: 'unauthorized',
  486: 'busy',
  600: 'busy',
  404: 'rejected',
  408: 'rejected',
  410: 'rejected',
  480: 'rejected',
  487: 'rejected',
  603: 'rejected',
  604: 'rejected',
};

/** `statusCode` is the INVITE's final response, or null if none arrived. */
export function getEndCause(statusCode: number | null): SignallingEndCause {
  return (statusCode === null ? undefined : CAUSES_BY_STATUS_CODE[statusCode]) ?? 'failed';
}
