import type {EventDetail} from '@feltside/contract';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {openTable} from '../../../store/tableInView';

/** An online cash event has the id of its table. */
export function CashTableEntry({event}: {event: EventDetail}) {
  const {t} = useTranslation('events');
  const navigation = useNavigation();
  return event.status === 'running' ? (
    <Button label={t('goToTable')} onPress={() => openTable(event.id)} />
  ) : (
    <Banner
      message={t('tableClosed')}
      action={{
        label: t('otherTables'),
        onPress: () => navigation.navigate('Club', {clubId: event.club.id}),
      }}
    />
  );
}
