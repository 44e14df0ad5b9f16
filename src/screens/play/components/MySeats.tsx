import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {PushDeniedBanner} from '../../../components/PushDeniedBanner';
import {Section} from '../../../components/Section';
import {resetBubblePositions, useBubblesStore} from '../../../store/bubbles';
import {MySeatCard} from './MySeatCard';

export function MySeats({tableIds}: {tableIds: string[]}) {
  const {t} = useTranslation('play');
  const hasMovedBubbles = useBubblesStore(state => Object.keys(state.droppedCenters).length > 0);
  return (
    <Section
      title={t('seats.title')}
      action={
        hasMovedBubbles && (
          <Button
            variant="tonal"
            size="small"
            label={t('seats.resetBubbles')}
            onPress={resetBubblePositions}
          />
        )
      }>
      {tableIds.map(tableId => (
        <MySeatCard key={tableId} tableId={tableId} />
      ))}
      <PushDeniedBanner message={t('seats.pushDenied')} />
    </Section>
  );
}
