import type { CallEvent, CallKind } from '@/domain/situation/calls';

/** No calculation reads `createdAt`. */
const CREATED_AT = new Date(0).toISOString();

export function createCalls(kinds: readonly CallKind[]): CallEvent[] {
  return kinds.map((kind, index) => ({ id: String(index), kind, createdAt: CREATED_AT }));
}
