import * as contract from '@feltside/contract';
import * as z from 'zod';

export const SAMPLE_ID = '7d5e1f0a-3c1b-4f6e-9a52-0b8c2d4e6f10';

/** Values for the fields whose schema is looser than their meaning. */
const VALUES_BY_FIELD = {
  close: '02:00',
  country: 'ES',
  currency: 'EUR',
  nextCursor: null,
  open: '18:00',
};
const VALUES_BY_FORMAT = {uuid: SAMPLE_ID, 'date-time': '2030-01-08T20:00:00.000Z'};
const VALUES_BY_TYPE = {boolean: true, integer: 2, null: null, number: 2, string: 'Sample'};

function createSample(schema, fieldName = '') {
  if (fieldName in VALUES_BY_FIELD) {
    return VALUES_BY_FIELD[fieldName];
  }
  const variants = schema.anyOf ?? schema.oneOf;
  if (variants) {
    return createSample(variants[0]);
  }
  if (schema.type === 'array') {
    return [createSample(schema.items)];
  }
  if (schema.type === 'object') {
    const fields = Object.entries(schema.properties ?? {});
    return Object.fromEntries(fields.map(([name, field]) => [name, createSample(field, name)]));
  }
  const [type] = [schema.type].flat();
  return (
    schema.const ?? schema.enum?.[0] ?? VALUES_BY_FORMAT[schema.format] ?? VALUES_BY_TYPE[type]
  );
}

export function fillPathParameters(pattern: string): string {
  return pattern.replace(/:\w+/g, SAMPLE_ID);
}

/** A reply to every route of the contract, built from its response schema, for `installFakeApi`. */
export function createSampleReplies() {
  const routes = Object.entries(contract)
    .filter(([exportName]) => exportName.endsWith('Routes'))
    .flatMap(([, routesByName]) => Object.values(routesByName))
    .filter(route => route.response);
  return Object.fromEntries(
    routes.map(({method, path, response}) => [
      `${method} ${fillPathParameters(path)}`,
      createSample(z.toJSONSchema(response, {unrepresentable: 'any'})),
    ]),
  );
}
