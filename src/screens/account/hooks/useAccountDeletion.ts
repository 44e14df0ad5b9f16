import {useIsFocused} from '@react-navigation/native';
import {useMutation, useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../../components/Toast';
import {deleteUser, fetchSoleManagedClubs} from '../../../services/accounts';
import {endSession} from '../../../store/session';

/** Refetches on returning from the console, where a club is handed over or closed. */
export function useSoleManagedClubs() {
  return useQuery({
    queryKey: ['console', 'soleManagedClubs'],
    queryFn: fetchSoleManagedClubs,
    enabled: useIsFocused(),
  });
}

export function useDeleteAccount() {
  const {t} = useTranslation('account');
  return useMutation({
    mutationFn: deleteUser,
    onSuccess: () => {
      showToast({tone: 'success', message: t('deletion.done')});
      endSession();
    },
  });
}
