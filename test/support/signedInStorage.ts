/** A Playwright storage state that holds `token` where the web token store keeps it. */
export function createSignedInStorage(serverUrl: string, token: string) {
  return {
    cookies: [],
    origins: [{origin: serverUrl, localStorage: [{name: 'feltside.token', value: token}]}],
  };
}
