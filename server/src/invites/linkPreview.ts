import {getImageUrl} from '@feltside/contract';
import type {Context} from '../context';
import {translate} from '../translate';
import {findInvite} from './storedInvites';

const APP_ICON_PATH = '/icon-512.png';

/** Plain text, which the caller must escape. */
export interface LinkPreview {
  title: string;
  description: string;
  imageUrl: string;
}

/** Written in the inviter's language. A private club reveals only its name and logo. */
export async function getLinkPreview(context: Context, code: string): Promise<LinkPreview> {
  const {PUBLIC_URL} = context.settings;
  const stored = await findInvite(context, code);
  if (!stored || stored.invite.revokedAt || stored.club.closedAt) {
    return {
      title: 'Feltside',
      description: translate('en', 'invitePreview.appDescription'),
      imageUrl: PUBLIC_URL + APP_ICON_PATH,
    };
  }

  const {invite, club, inviter, targetName} = stored;
  const showsTarget = !club.isPrivate && invite.targetType !== 'club';
  const inviterName = club.isPrivate ? null : inviter.displayName;
  return {
    title: showsTarget ? `${targetName} · ${club.name}` : club.name,
    description: inviterName
      ? translate(inviter.language, 'invitePreview.namedInvite', {inviterName})
      : translate(inviter.language, 'invitePreview.unnamedInvite'),
    imageUrl: PUBLIC_URL + (getImageUrl(club.logoId) ?? APP_ICON_PATH),
  };
}
