export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

export function getAuthSessionRoom(authSessionId: string): string {
  return `auth-session:${authSessionId}`;
}

export function getTableRoom(tableId: string): string {
  return `table:${tableId}`;
}
