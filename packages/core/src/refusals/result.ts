import type { PlainCode, Refusal } from './refusal.schema';

export interface Failure {
  ok: false;
  refusal: Refusal;
}

export type Result<Value = null> = { ok: true; value: Value } | Failure;

export function ok<Value>(value: Value): Result<Value> {
  return { ok: true, value };
}

export function fail(refusal: Refusal | PlainCode): Failure {
  return { ok: false, refusal: toRefusal(refusal) };
}

export function toRefusal(refusal: Refusal | PlainCode): Refusal {
  return typeof refusal === 'string' ? { code: refusal } : refusal;
}
