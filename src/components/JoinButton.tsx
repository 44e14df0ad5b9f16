import {Button} from './Button';
import {ErrorBanner} from './ErrorBanner';
import {useJoinClub} from '../hooks/useJoinClub';

interface JoinButtonProps {
  clubId: string;
  /** The invite that the user came by. */
  code?: string;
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
