import { z } from 'zod';

/** PostgreSQL returns UUIDs in lower case; ids are compared as strings. */
export const idSchema = z.uuid().toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

export const classLevelSchema = z.int().min(1).max(10);

/** A class in a path or a query string. */
export const classLevelParameterSchema = z.coerce.number().int().min(1).max(10);

/** An instant in a request. Responses declare `z.date()`, which is sent as an ISO string. */
export const instantSchema = z.iso
  .datetime({ offset: true })
  .refine(
    value => value >= '1970' && value < '3000',
    'expected a year in 1970..2999',
  )
  .transform(value => new Date(value));

/** Required text, without outer spaces. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().min(1).max(maxLength);
}

/** One line of text in any script, with runs of white space collapsed. */
export function createNameSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(text => text.normalize().replace(/\s+/g, ' ').trim())
    .max(maxLength)
    .refine(text => /\p{Letter}/u.test(text), 'expected at least one letter')
    .refine(
      text => !/[\p{Control}\p{Bidi_Control}]/u.test(text),
      'expected no control character',
    );
}

/** The reason that a staff member gives for a change. */
export const reasonSchema = createTextSchema(500);
