import {isMyTurn} from '@feltside/poker';
import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {useCountdown} from '../../../hooks/useCountdown';
import type {LiveTable} from '../../../store/tables';
import {formatCountdown} from '../../../utils/dates';

interface TurnReminderProps {
  table: LiveTable;
  className?: string;
  onReturn: () => void;
}

/** For a sheet that hides the felt: the table in view has no bubble to show its turn. */
export function TurnReminder({table: {view}, className, onReturn}: TurnReminderProps) {
  const {t} = useTranslation('table');
  const deadline = isMyTurn(view) ? (view.hand?.turn?.deadline ?? null) : null;
  const time = formatCountdown(useCountdown(deadline) * 1000);
  return (
    deadline !== null && (
      <Button
        size="small"
        icon={Timer1}
        label={t('turnReminder', {time})}
        className={className}
        onPress={onReturn}
      />
    )
  );
}
