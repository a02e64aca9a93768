import { z } from 'zod';

export const httpUrl = z.url({ protocol: /^https?$/ });

/** The server gives a delivery up after 25 seconds. */
export const senderTimeout = z.coerce
  .number()
  .int()
  .min(100)
  .max(20_000)
  .default(10_000)
  .describe('a number of milliseconds from 100 to 20000');

/** Each description finishes the sentence "Set it to …". No value is repeated, since it may be a key. */
export function readSettings<Shape extends Record<string, z.ZodType>>(
  shape: Shape,
): z.output<z.ZodObject<Shape>> {
  const given = Object.fromEntries(Object.entries(process.env).filter(([, value]) => value));
  const { data, error } = z.object(shape).safeParse(given);
  if (!error) return data;
  const name = String(error.issues[0]?.path[0]);
  const fault = name in given ? 'not valid' : 'missing';
  throw new Error(`${name} is ${fault}: set it to ${shape[name]?.description}.`);
}
