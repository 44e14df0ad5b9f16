import fc from 'fast-check';
import {expect} from 'vitest';
import {MAX_BODY_BYTES} from '../../../server/src/http/limits';
import {test} from '../../support/serverTest';
import {createAccessScenario} from './accessScenario';
import {INTENT_CASES, ROUTE_CASES} from './accessTable';

const UNKNOWN_ID = 'ABCDEF00-0000-4000-8000-000000000000';
const BOUNDARY_VALUES = [
  ...[null, true, [], {}],
  ...[-1, 0, 0.5, 5e-324, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308],
  ...['', ' ', '\0', '%', '\\', "'; --", '__proto__', 'x'.repeat(2000), UNKNOWN_ID],
  ...['0000-01-01T00:00:00Z', '9999-12-31T23:59'],
];
const VALUES = [
  ...BOUNDARY_VALUES,
  ...fc.sample(fc.jsonValue({maxDepth: 1}), {seed: 1, numRuns: 6}),
];
const CURSORS = VALUES.flatMap(value => [value, [value, UNKNOWN_ID], [value, value]]).map(sortKey =>
  Buffer.from(JSON.stringify(sortKey)).toString('base64url'),
);

/** Yields copies of `input` in which one field, at any depth, has another value. */
function* generateMutations(input) {
  yield* VALUES;
  if (typeof input !== 'object' || input === null) {
    return;
  }
  for (const key of Object.keys(input)) {
    for (const value of generateMutations(input[key])) {
      yield Object.assign(structuredClone(input), {[key]: value});
    }
  }
}

function* generateRequests(route, input) {
  for (const [, name] of route.path.matchAll(/:(\w+)/g)) {
    yield* VALUES.map(value => ({...input, params: {...input.params, [name]: value}}));
  }
  for (const name of Object.keys(route.query?.shape ?? {})) {
    const values = name === 'cursor' ? [...VALUES, ...CURSORS] : VALUES;
    yield* values.map(value => ({...input, query: {...input.query, [name]: value}}));
  }
  for (const body of route.body ? generateMutations(input.body) : []) {
    yield {...input, body};
  }
}

/** Returns the inputs that `sendRequest` answers with a server fault. */
async function findFaults(inputs, sendRequest) {
  const faultyInputs = [];
  for (const input of inputs) {
    const errorCode = await sendRequest(input).then(
      () => null,
      error => error.code,
    );
    if (errorCode === 'internal_error' || errorCode === undefined) {
      faultyInputs.push(input);
    }
  }
  return faultyInputs;
}

test.for(ROUTE_CASES)(
  '$name answers malformed input without a fault',
  async (testCase, {server}) => {
    const {route, audience, createInput} = testCase;
    const scenario = await createAccessScenario(server, {isPrivate: false});
    const caller = scenario.callers[audience.public.at(-1)];
    const requests = generateRequests(route, createInput(scenario));
    expect(await findFaults(requests, input => caller.call(route, input))).toEqual([]);
  },
);

test.for(INTENT_CASES)(
  'intent $name answers malformed input without a fault',
  async ({createInput}, {server}) => {
    const scenario = await createAccessScenario(server, {isPrivate: false});
    const faults = await findFaults(generateMutations(createInput(scenario)), async intent => {
      // A socket for each intent stays under the message rate limit.
      const player = await server.connectPlayer(scenario.callers.owner);
      await player.sendIntent(intent ?? {}).finally(() => player.socket.disconnect());
    });
    expect(faults).toEqual([]);
  },
);

test.for([
  ['truncated JSON', 'application/json', '{"email":', 'invalid_input'],
  ['a prototype key', 'application/json', '{"__proto__":{"a":1}}', 'invalid_input'],
  ['an unknown media type', 'application/xml', '<email/>', 'invalid_input'],
  ['an oversized body', 'application/json', ' '.repeat(MAX_BODY_BYTES + 1), 'payload_too_large'],
])('%s is refused with a code', async ([, contentType, body, expectedCode], {server}) => {
  const response = await fetch(`${server.url}/api/sign-in-codes`, {
    method: 'POST',
    headers: {'content-type': contentType},
    body,
  });
  expect(await response.json()).toMatchObject({code: expectedCode});
});
