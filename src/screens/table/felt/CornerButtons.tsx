import {EXTRA_TIME_MS} from '@feltside/poker';
import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';
import VolumeHigh from 'iconsax-react-nativejs/dist/esm/VolumeHigh';
import VolumeSlash from 'iconsax-react-nativejs/dist/esm/VolumeSlash';
import {memo} from 'react';
import {Icon} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {Touchable} from '../../../components/Touchable';
import {useTapGuard} from '../../../hooks/useTapGuard';
import {updatePreferences, usePreferencesStore} from '../../../store/preferences';
import {translateTable as t} from '../../../utils/translateTable';
import {useIntent} from '../hooks/useIntent';
import type {Rect} from '../layout/rect';
import {FeltText} from './FeltText';
import {Slot} from './Slot';

const EXTRA_SECONDS = EXTRA_TIME_MS / 1000;

export function ExtraTimeButton(turn: {tableId: string; handNumber: number; turnNumber: number}) {
  const {send, isSending} = useIntent();
  const isGuarded = useTapGuard();
  return (
    <Touchable
      aria-label={t('extraTime', {seconds: EXTRA_SECONDS})}
      disabled={isGuarded || isSending}
      onPress={() => send({type: 'requestExtraTime', ...turn})}
      className="h-11 w-11 items-center justify-center rounded-full border border-line bg-card">
      <Icon icon={Timer1} size={16} />
      <FeltText size={10}>+{EXTRA_SECONDS}</FeltText>
    </Touchable>
  );
}

export const SoundButton = memo(function SoundButtonView(rect: Rect) {
  const soundsEnabled = usePreferencesStore(state => state.soundsEnabled);
  return (
    <Slot rect={rect}>
      <IconButton
        role="switch"
        aria-checked={soundsEnabled}
        variant="plain"
        icon={soundsEnabled ? VolumeHigh : VolumeSlash}
        label={t('sounds')}
        onPress={() => updatePreferences({soundsEnabled: !soundsEnabled})}
      />
    </Slot>
  );
});
