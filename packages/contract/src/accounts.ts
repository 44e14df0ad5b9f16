import * as z from 'zod';
import {clubReferenceSchema} from './clubs';
import {emailSchema, phoneSchema} from './fields/contact';
import {idSchema} from './fields/id';
import {countrySchema, currencySchema, languageSchema} from './fields/locale';
import {createRequiredLineSchema} from './fields/text';
import {defineRoute} from './route';
import {withMessage} from './validation';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_MINUTES = 10;
const MAX_DISPLAY_NAME_LENGTH = 40;

export const signInCodeSchema = z
  .string(withMessage('required'))
  .overwrite(text => text.normalize('NFKC').replace(/[\s.-]/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), withMessage('code_invalid'));

const profileSchema = z.object({
  displayName: z.string(),
  photoId: z.uuid().nullable(),
  photoUrl: z.string().nullable(),
  phone: z.string(),
  formattedPhone: z.string(),
  country: z.string(),
  language: languageSchema,
  currency: z.string(),
});
export type Profile = z.infer<typeof profileSchema>;

const userSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  /** Null until the first-run form is saved. */
  profile: profileSchema.nullable(),
});
export type User = z.infer<typeof userSchema>;

export const profileInputSchema = z.object({
  displayName: createRequiredLineSchema(MAX_DISPLAY_NAME_LENGTH),
  photoId: idSchema.nullable(),
  phone: phoneSchema,
  country: countrySchema,
  language: languageSchema,
  currency: currencySchema,
  isAdult: z.boolean().refine(Boolean, withMessage('adult_required')),
});
export type ProfileInput = z.infer<typeof profileInputSchema>;

const sessionSchema = z.object({token: z.string(), user: userSchema});
export type Session = z.infer<typeof sessionSchema>;

export const accountRoutes = {
  sendCode: defineRoute({
    method: 'POST',
    path: '/api/sign-in-codes',
    summary: 'E-mail a sign-in code',
    access: 'public',
    body: z.object({email: emailSchema, language: languageSchema.default('en')}),
  }),
  signIn: defineRoute({
    method: 'POST',
    path: '/api/sessions',
    summary: 'Exchange a sign-in code for a bearer token',
    access: 'public',
    body: z.object({email: emailSchema, code: signInCodeSchema}),
    response: sessionSchema,
  }),
  signOut: defineRoute({
    method: 'DELETE',
    path: '/api/sessions/current',
    summary: 'Revoke the bearer token and disconnect its sockets',
    access: 'session',
  }),
  getUser: defineRoute({
    method: 'GET',
    path: '/api/me',
    summary: 'Get the signed-in user',
    access: 'session',
    response: userSchema,
  }),
  saveProfile: defineRoute({
    method: 'PUT',
    path: '/api/me/profile',
    summary: 'Create or replace the profile',
    access: 'session',
    body: profileInputSchema,
    response: userSchema,
  }),
  listSoleManagedClubs: defineRoute({
    method: 'GET',
    path: '/api/me/sole-managed-clubs',
    summary: 'List the clubs that the user must hand over or close before deleting the account',
    access: 'player',
    response: z.array(clubReferenceSchema),
  }),
  deleteUser: defineRoute({
    method: 'DELETE',
    path: '/api/me',
    summary: "Delete the account: settle the user's seats and erase their personal data",
    access: 'session',
  }),
};
