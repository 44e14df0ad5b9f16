import type {Session} from '@feltside/contract';
import {useMutation, useQuery} from '@tanstack/react-query';
import {Avatar} from '../../src/components/Avatar';
import {Banner} from '../../src/components/Banner';
import {Card} from '../../src/components/Card';
import {ListRow} from '../../src/components/ListRow';
import {QueryState} from '../../src/components/QueryState';
import {Section} from '../../src/components/Section';
import {showErrorToast} from '../../src/components/Toast';
import type {SignInAccessoryProps} from '../../src/platform/types';
import {httpClient} from '../../src/services/apiClient';
import {startSession} from '../../src/store/session';

const OUTBOX_POLL_INTERVAL_MS = 1000;

function useDevRoute<Data>(path: string, refetchInterval?: number) {
  return useQuery({
    queryKey: ['dev', path],
    queryFn: async () => (await httpClient.get<Data>(path)).data,
    refetchInterval,
    gcTime: 0,
    meta: {persist: false},
  });
}

function SampleAccounts() {
  const accountsQuery =
    useDevRoute<{email: string; displayName: string; description: string}[]>('/dev/accounts');
  const signIn = useMutation({
    mutationFn: async (email: string) =>
      (await httpClient.post<Session>('/dev/sessions', {email})).data,
    onSuccess: startSession,
    onError: showErrorToast,
  });
  return (
    <Section title="Sample accounts">
      <QueryState query={accountsQuery}>
        {accounts => (
          <Card padding="rows">
            {accounts.map(({email, displayName, description}) => (
              <ListRow
                key={email}
                title={displayName}
                subtitle={description}
                leading={<Avatar name={displayName} />}
                disabled={signIn.isPending}
                onPress={() => signIn.mutate(email)}
              />
            ))}
          </Card>
        )}
      </QueryState>
    </Section>
  );
}

function OutboxCode({email}: {email: string}) {
  const outboxQuery = useDevRoute<{to: string; text: string}[]>(
    '/dev/outbox',
    OUTBOX_POLL_INTERVAL_MS,
  );
  const code = outboxQuery.data?.find(mail => mail.to === email)?.text.match(/\d{6}/)?.[0];
  return code ? <Banner message={`Development outbox: the code is ${code}.`} /> : null;
}

export function DevSignInPanel({pendingEmail}: SignInAccessoryProps) {
  return pendingEmail ? <OutboxCode email={pendingEmail} /> : <SampleAccounts />;
}
