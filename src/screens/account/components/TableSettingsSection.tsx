import ArrowSwapHorizontal from 'iconsax-react-nativejs/dist/esm/ArrowSwapHorizontal';
import VolumeHigh from 'iconsax-react-nativejs/dist/esm/VolumeHigh';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {PlayingCardsGlyph} from '../../../components/glyphs';
import {Section} from '../../../components/Section';
import {SwitchRow} from '../../../components/SwitchRow';
import {updatePreferences, usePreferencesStore} from '../../../store/preferences';

export function TableSettingsSection() {
  const {t} = useTranslation('account');
  const preferences = usePreferencesStore();
  return (
    <Section title={t('play.title')}>
      <Card padding="rows">
        <SwitchRow
          label={t('play.sounds')}
          icon={VolumeHigh}
          value={preferences.soundsEnabled}
          onChange={soundsEnabled => updatePreferences({soundsEnabled})}
        />
        <SwitchRow
          label={t('play.fourColorDeck')}
          description={t('play.fourColorDeckHint')}
          icon={PlayingCardsGlyph}
          value={preferences.fourColorDeck}
          onChange={fourColorDeck => updatePreferences({fourColorDeck})}
        />
        <SwitchRow
          label={t('play.autoSwitch')}
          description={t('play.autoSwitchHint')}
          icon={ArrowSwapHorizontal}
          value={preferences.autoSwitch}
          onChange={autoSwitch => updatePreferences({autoSwitch})}
        />
      </Card>
    </Section>
  );
}
