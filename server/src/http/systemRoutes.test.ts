import * as contract from '@feltside/contract';
import {expect} from 'vitest';
import {test} from '../../../test/support/serverTest';

test('the OpenAPI document lists every route of the contract', async ({server}) => {
  const contractRoutes = Object.entries(contract)
    .filter(([name]) => name.endsWith('Routes'))
    .flatMap(([, routes]) => Object.values(routes))
    .map(({method, path}) => `${method} ${path.replace(/:(\w+)/g, '{$1}')}`);

  const {paths} = await (await fetch(`${server.url}/api/openapi.json`)).json();

  const documentedRoutes = Object.entries(paths).flatMap(([path, operations]) =>
    Object.keys(operations).map(method => `${method.toUpperCase()} ${path}`),
  );
  expect(documentedRoutes).toEqual(expect.arrayContaining(contractRoutes));
});
