/** Paths of the app's screens that the server links to, in notifications and e-mails. */
export const APP_PATHS = {
  booking: '/bookings/:bookingId',
  club: '/clubs/:clubId',
  console: '/clubs/:clubId/console',
  discover: '/discover',
  event: '/events/:eventId',
  invite: '/i/:code',
  payment: '/payments/:paymentId',
  requests: '/clubs/:clubId/requests',
  table: '/tables/:tableId',
  wallet: '/wallets/:clubId',
} as const;

/** Replaces each `:name` in `pattern` with the URL-encoded value of `params[name]`. */
export function buildPath(pattern: string, params: Record<string, string | number> = {}): string {
  return pattern.replace(/:(\w+)/g, (_match, name: string) => {
    const value = params[name];
    if (value === undefined) {
      throw new Error(`params.${name} is required by path ${pattern}`);
    }
    return encodeURIComponent(value);
  });
}
