import Add from 'iconsax-react-nativejs/dist/esm/Add';
import UserAdd from 'iconsax-react-nativejs/dist/esm/UserAdd';
import {memo} from 'react';
import {Icon} from '../../../components/Icon';
import {Touchable} from '../../../components/Touchable';
import {translateTable as t} from '../../../utils/translateTable';
import type {SeatLayout} from '../layout/feltLayout';
import {createCenteredRect, getCenter} from '../layout/rect';
import type {OpenPanel} from '../panels/usePanel';
import {FeltText} from './FeltText';

interface EmptySeatProps {
  seatIndex: number;
  layout: SeatLayout;
  scale: number;
  /** A watcher may take the seat; a seated player may invite someone to it. */
  action: 'sit' | 'invite';
  openPanel: OpenPanel;
}

export const EmptySeat = memo(function EmptySeatView({
  seatIndex,
  layout,
  scale,
  action,
  openPanel,
}: EmptySeatProps) {
  const size = 56 * scale;
  return (
    <Touchable
      aria-label={t(`emptySeat.${action}Label`, {number: seatIndex + 1})}
      onPress={() => openPanel(action, seatIndex)}
      className="absolute items-center justify-center rounded-full border border-dashed border-soft/60 bg-ground/90"
      style={createCenteredRect(
        getCenter(layout.avatar).x,
        layout.avatar.top + 4 * scale,
        size,
        size,
      )}>
      <Icon
        icon={action === 'sit' ? Add : UserAdd}
        color={action === 'sit' ? 'accent' : 'soft'}
        size={17 * scale}
      />
      <FeltText size={9 * scale}>{t(`emptySeat.${action}`)}</FeltText>
    </Touchable>
  );
});
