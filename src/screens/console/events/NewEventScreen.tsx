import {useTranslation} from 'react-i18next';
import {QueryState} from '../../../components/QueryState';
import {Screen} from '../../../components/Screen';
import {useManagedClub} from '../../../hooks/useManagedClub';
import type {ScreenProps} from '../../../types/navigation';
import {EventForm} from './EventForm';
import {createBlankValues} from './eventFormValues';

export function NewEventScreen({route}: ScreenProps<'NewEvent'>) {
  const {t} = useTranslation('console');
  const clubQuery = useManagedClub(route.params.clubId);
  return (
    <Screen title={t('editor.newTitle')} subtitle={clubQuery.data?.name}>
      <QueryState query={clubQuery}>
        {club => <EventForm club={club} initialValues={createBlankValues()} />}
      </QueryState>
    </Screen>
  );
}
