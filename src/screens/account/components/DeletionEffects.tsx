import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import ProfileDelete from 'iconsax-react-nativejs/dist/esm/ProfileDelete';
import ReceiptText from 'iconsax-react-nativejs/dist/esm/ReceiptText';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {PlayingCardsGlyph} from '../../../components/glyphs';
import {ListRow} from '../../../components/ListRow';
import {Section} from '../../../components/Section';

const EFFECTS = [
  {key: 'data', icon: ProfileDelete},
  {key: 'seats', icon: PlayingCardsGlyph},
  {key: 'bookings', icon: Calendar},
  {key: 'records', icon: ReceiptText},
] as const;

export function DeletionEffects() {
  const {t} = useTranslation('account');
  return (
    <Section title={t('deletion.effectsTitle')}>
      <Card padding="rows">
        {EFFECTS.map(({key, icon}) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`deletion.effects.${key}.title`)}
            subtitle={t(`deletion.effects.${key}.message`)}
          />
        ))}
      </Card>
    </Section>
  );
}
