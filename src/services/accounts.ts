import {accountRoutes, type Language, type ProfileInput} from '@feltside/contract';
import {callRoute} from './apiClient';

export function sendSignInCode(body: {email: string; language: Language}) {
  return callRoute(accountRoutes.sendCode, {body});
}

export function createSession(body: {email: string; code: string}) {
  return callRoute(accountRoutes.signIn, {body});
}

export function revokeSession() {
  return callRoute(accountRoutes.signOut);
}

export function fetchUser() {
  return callRoute(accountRoutes.getUser);
}

export function saveProfile(body: ProfileInput) {
  return callRoute(accountRoutes.saveProfile, {body});
}

export function fetchSoleManagedClubs() {
  return callRoute(accountRoutes.listSoleManagedClubs);
}

export function deleteUser() {
  return callRoute(accountRoutes.deleteUser);
}
