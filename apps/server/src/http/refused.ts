import { toRefusal, type PlainCode, type Refusal } from '@family-chores/core';

/** Ends a request with a refusal, and rolls back any transaction that it is thrown in. */
export class Refused extends Error {
  readonly refusal: Refusal;

  constructor(refusal: Refusal | PlainCode) {
    super(toRefusal(refusal).code);
    this.refusal = toRefusal(refusal);
  }
}
