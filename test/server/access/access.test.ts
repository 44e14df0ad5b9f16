import {tableIntentSchema} from '@feltside/contract';
import {describe, expect} from 'vitest';
import {test} from '../../support/serverTest';
import {createAccessScenario} from './accessScenario';
import {INTENT_CASES, MEMBERS, ROUTE_CASES} from './accessTable';

const ACCESS_REFUSALS = [
  'unauthenticated',
  'membership_required',
  'manager_required',
  'review_own_club',
  'not_found',
  'not_seated',
];
/** Image elements send no token, so this route has no caller to check. */
const IMAGE_DOWNLOAD = 'GET /api/images/:imageId';

function callRoute(scenario, caller, {route, createInput}) {
  return caller.call(route, createInput(scenario));
}

async function sendIntent(scenario, caller, {createInput}) {
  const player = await scenario.server.connectPlayer(caller);
  const messages = player.recordMessages();
  await player.sendIntent(createInput(scenario));
  return messages;
}

/** Sends the request as each caller in turn, and returns the replies of those not refused. */
async function collectAllowedReplies(scenario, testCase) {
  const sendRequest = testCase.route ? callRoute : sendIntent;
  const repliesByCaller = {};
  for (const [callerName, caller] of Object.entries(scenario.callers)) {
    // A refused handshake carries its code as the message.
    const reply = await sendRequest(scenario, caller, testCase).catch(({code, message}) => ({
      errorCode: code ?? message,
      message,
    }));
    expect(reply?.errorCode).not.toBe('internal_error');
    if (!ACCESS_REFUSALS.includes(reply?.errorCode)) {
      repliesByCaller[callerName] = reply;
    }
  }
  return repliesByCaller;
}

test('the table has a row for every route that the server registers', async ({server}) => {
  const {paths} = await (await fetch(`${server.url}/api/openapi.json`)).json();
  const registeredNames = Object.entries(paths).flatMap(([path, operations]) =>
    Object.keys(operations).map(
      method => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`,
    ),
  );
  expect([IMAGE_DOWNLOAD, ...ROUTE_CASES.map(({name}) => name)].sort()).toEqual(
    registeredNames.sort(),
  );
});

test('the table has a row for every intent', () => {
  const intentTypes = tableIntentSchema.options.map(option => option.shape.type.value);
  expect(INTENT_CASES.map(({name}) => name).sort()).toEqual(intentTypes.sort());
});

const NAMED_CASES = [...ROUTE_CASES, ...INTENT_CASES].map(testCase => [testCase.name, testCase]);

describe.each(['public', 'private'])('in a %s club', visibility => {
  test.for(NAMED_CASES)('%s allows exactly its audience', async ([, testCase], {server}) => {
    const scenario = await createAccessScenario(server, {isPrivate: visibility === 'private'});
    const replies = await collectAllowedReplies(scenario, testCase);
    expect(Object.keys(replies)).toEqual(testCase.audience[visibility]);
  });
});

test("no reply to an outsider names a private club's table or events", async ({server}) => {
  const scenario = await createAccessScenario(server, {isPrivate: true});
  const readerNames = new Set();
  for (const testCase of ROUTE_CASES.filter(({route}) => route.method === 'GET')) {
    for (const [callerName, reply] of Object.entries(
      await collectAllowedReplies(scenario, testCase),
    )) {
      if (JSON.stringify(reply).includes(scenario.gameName)) {
        readerNames.add(callerName);
      }
    }
  }
  expect(readerNames).toEqual(new Set(MEMBERS.private));
});
