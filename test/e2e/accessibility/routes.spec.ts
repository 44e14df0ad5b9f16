import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';
import {createAuthSession} from '../../../server/src/accounts/authSessions';
import {expect, test} from '../support/fixtures';
import {createRouteScenario} from './routeScenario';

const SERIOUS_IMPACTS = ['serious', 'critical'];

test.use({
  serverOptions: {
    environment: {
      TERMS_URL: 'https://feltside.test/terms',
      PRIVACY_URL: 'https://feltside.test/privacy',
    },
  },
});

/** Navigates as the browser's Back and Forward buttons do, without reloading the app. */
async function openPath(page: Page, path: string) {
  const body = page.locator('body');
  const previousText = await body.innerText();
  await page.evaluate(url => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
  await expect(body).not.toHaveText(previousText, {useInnerText: true});
}

async function expectAccessibleScreen(page: Page, path: string) {
  await expect(page.getByRole('button').first()).toBeVisible();
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toHaveCount(0);

  const {violations} = await new AxeBuilder({page})
    // The app has no frames, so axe needs no second page to merge their results.
    .setLegacyMode()
    .options({resultTypes: ['violations']})
    .analyze();

  const seriousViolations = violations
    .filter(({impact}) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({id, nodes}) => nodes.map(({html, failureSummary}) => ({id, html, failureSummary})));
  expect.soft(seriousViolations, `serious violations at ${path}`).toEqual([]);
  // A redirect or an error state would mean that axe checked another screen.
  await expect(page).toHaveURL(path);
  await expect(
    page.getByRole('heading', {name: /couldn't load|can't find|have access/}),
  ).toHaveCount(0);
}

for (const colorScheme of ['light', 'dark'] as const) {
  // Axe measures contrast wrongly in the middle of a fade.
  const device = {colorScheme, reducedMotion: 'reduce'} as const;

  test(`axe finds nothing serious on any signed-in route, ${colorScheme} theme`, async ({
    server,
    openApp,
  }) => {
    test.slow();
    const {user, paths} = await createRouteScenario(server);
    const [mapPath, ...otherPaths] = paths;
    const page = await openApp({user, path: mapPath, ...device});
    await expect(page.getByRole('region', {name: 'Map of clubs'})).toBeVisible();

    await expectAccessibleScreen(page, mapPath);
    for (const path of otherPaths) {
      await openPath(page, path);
      await expectAccessibleScreen(page, path);
    }
  });

  test(`axe finds nothing serious on the sign-up routes, ${colorScheme} theme`, async ({
    server,
    openApp,
  }) => {
    const newUser = await createAuthSession(server.context, 'new@feltside.test');

    await expectAccessibleScreen(await openApp(device), '/sign-in');
    await expectAccessibleScreen(await openApp({user: newUser, ...device}), '/welcome');
  });
}
