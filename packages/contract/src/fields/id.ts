import * as z from 'zod';

/** A uuid in a request. It is lower-cased, because the server compares ids as strings. */
export const idSchema = z.uuid().toLowerCase();
