import * as z from 'zod';

/** Rounds to about 10 cm. PostgreSQL raises an underflow error for the square of 1e-200. */
function createDegreesSchema(maxDegrees: number) {
  return z
    .number()
    .min(-maxDegrees)
    .max(maxDegrees)
    .overwrite(degrees => Number(degrees.toFixed(6)));
}

export const latitudeSchema = createDegreesSchema(90);
export const longitudeSchema = createDegreesSchema(180);
