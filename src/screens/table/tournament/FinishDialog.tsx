import {StackActions, useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Dialog} from '../../../components/Dialog';
import {useTournament} from '../../../hooks/useTournaments';
import {describeFinish} from '../../../utils/places';

/** Shows the place and prize once the user is out, or has won. */
export function FinishDialog({eventId}: {eventId: string}) {
  const {t} = useTranslation(['tournaments', 'common']);
  const navigation = useNavigation();
  const entry = useTournament(eventId).data?.myEntry;
  const [isDismissed, setIsDismissed] = useState(false);
  if (!entry?.place) {
    return null;
  }
  const dismissDialog = () => setIsDismissed(true);
  return (
    <Dialog
      {...describeFinish(entry.place, entry.prize)}
      visible={!isDismissed}
      onClose={dismissDialog}>
      <Button
        label={t('finish.viewResults')}
        onPress={() => navigation.dispatch(StackActions.popTo('Event', {eventId}))}
      />
      <Button variant="text" label={t('common:actions.close')} onPress={dismissDialog} />
    </Dialog>
  );
}
