import { z } from 'zod';

export const id = z.uuid().lowercase();
export const instant = z.int().min(0).describe('Milliseconds since 1970, UTC');
export const plainDate = z.iso.date().regex(/^[12]/, 'The year must be from 1000 to 2999');
export const plainTime = z.iso.time({ precision: -1 });
export const minorUnits = z.int().describe('In the minor unit of the currency, such as cents');
export const currencyCode = z.string().regex(/^[A-Z]{3}$/, 'Expected an ISO 4217 code');

export type Id = z.infer<typeof id>;
export type Instant = z.infer<typeof instant>;
/** A calendar date, as 2027-01-31. */
export type PlainDate = z.infer<typeof plainDate>;
/** A wall-clock time, as 18:30. */
export type PlainTime = z.infer<typeof plainTime>;
