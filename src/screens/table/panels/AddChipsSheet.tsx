import {getMaxTopUp, getMySeat} from '@feltside/poker';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {Sheet} from '../../../components/Sheet';
import {useKeyboardTapGuard} from '../../../hooks/useTapGuard';
import {ChipPurchaseForm} from './ChipPurchaseForm';
import type {PanelProps} from './panelProps';
import {TurnReminder} from './TurnReminder';

function TopUpForm({table, onClose}: Omit<PanelProps, 'visible'>) {
  const {view} = table;
  const {t} = useTranslation('errors');
  const isGuarded = useKeyboardTapGuard();
  // Fixed on opening, so that play does not change the amount. The server applies the final cap.
  const [max] = useState(getMaxTopUp(view.settings, getMySeat(view)?.stack ?? 0));
  return max > 0 ? (
    <ChipPurchaseForm
      type="addChips"
      table={table}
      range={{min: 1, max}}
      disabled={isGuarded}
      onPurchased={onClose}
    />
  ) : (
    <Banner message={t('codes.stack_at_maximum')} />
  );
}

export function AddChipsSheet({table, visible, onClose}: PanelProps) {
  const {t} = useTranslation('table');
  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('addChips.title')}
      subtitle={t('addChips.subtitle')}>
      <TurnReminder table={table} onReturn={onClose} />
      <TopUpForm table={table} onClose={onClose} />
    </Sheet>
  );
}
