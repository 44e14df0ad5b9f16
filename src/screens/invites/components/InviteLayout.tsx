import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {BackButton} from '../../../components/BackButton';
import {OpenInAppBar} from '../../../components/OpenInAppBar';
import {Screen} from '../../../components/Screen';
import {Skeleton} from '../../../components/Skeleton';

/** The frame of each step of an invite: centred content, with `actions` at the bottom. */
export function InviteLayout({actions, children}: {actions?: ReactNode; children: ReactNode}) {
  return (
    <Screen footer={actions}>
      <OpenInAppBar />
      <View className="grow justify-center gap-5 pt-2">
        <View className="absolute left-0 top-0 z-10">
          <BackButton />
        </View>
        {children}
      </View>
    </Screen>
  );
}

export function InviteSkeleton() {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      className="items-center gap-4 pb-32">
      <Skeleton className="h-[88px] w-[88px] rounded-card" />
      <Skeleton className="h-6 w-4/5 rounded-full" />
      <Skeleton className="h-4 w-3/5 rounded-full" />
      <Skeleton className="mt-4 h-32 w-full rounded-card" />
    </View>
  );
}
