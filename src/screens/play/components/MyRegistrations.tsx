import type {Registration} from '@feltside/contract';
import {useTranslation} from 'react-i18next';
import {RegistrationCard} from '../../../components/RegistrationCard';
import {Section} from '../../../components/Section';

export function MyRegistrations({registrations}: {registrations: Registration[]}) {
  const {t} = useTranslation('tournaments');
  return (
    <Section title={t('myTournaments')}>
      {registrations.map(registration => (
        <RegistrationCard key={registration.id} registration={registration} />
      ))}
    </Section>
  );
}
