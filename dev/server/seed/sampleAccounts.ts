/** The logins on the dev entry's sign-in panel. */
export const SAMPLE_ACCOUNTS = {
  player: {
    email: 'alex@feltside.test',
    displayName: 'Alex',
    description: 'Player with chips at two clubs',
  },
  manager: {
    email: 'marta@feltside.test',
    displayName: 'Marta',
    description: 'Manager of River Room and The Back Room',
  },
  guest: {email: 'sam@feltside.test', displayName: 'Sam', description: 'Guest with no club yet'},
};
