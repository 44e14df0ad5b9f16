import type {Invitation} from '@feltside/contract';
import {useTranslation} from 'react-i18next';

/** "Marta invited you to a table at River Room". */
export function useInvitationHeadline({targetType, inviterName, club}: Invitation): string {
  const {t} = useTranslation('invites');
  return t(`headline.${targetType}`, {
    inviterName: inviterName ?? t('headline.unnamedInviter'),
    clubName: club.name,
  });
}
