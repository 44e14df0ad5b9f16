import {Button} from '../../../components/Button';
import {ErrorBanner} from '../../../components/ErrorBanner';
import {useJoinClub} from '../../../hooks/useJoinClub';

interface JoinButtonProps {
  clubId: string;
  code: string;
  label: string;
  variant?: 'filled' | 'text';
}

export function JoinButton({clubId, code, ...buttonProps}: JoinButtonProps) {
  const join = useJoinClub(clubId, code);
  return (
    <>
      <ErrorBanner error={join.error} />
      <Button {...buttonProps} requiresConnection loading={join.isPending} onPress={join.mutate} />
    </>
  );
}
