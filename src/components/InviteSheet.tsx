import {formatInviteCode, type InviteLink, type InviteTarget} from '@feltside/contract';
import Copy from 'iconsax-react-nativejs/dist/esm/Copy';
import Export from 'iconsax-react-nativejs/dist/esm/Export';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useInviteLink} from '../hooks/useInvites';
import {usePlatform} from '../platform/PlatformContext';
import {Button} from './Button';
import {QrCode} from './QrCode';
import {QueryState} from './QueryState';
import {RevokeInviteButton} from './RevokeInviteButton';
import {Sheet} from './Sheet';
import {Skeleton} from './Skeleton';
import {Text} from './Text';
import {showToast} from './Toast';

const QR_CODE_SIZE = 176;

function ShareButtons({link}: {link: InviteLink}) {
  const {t} = useTranslation('invites');
  const {share, clipboard} = usePlatform();

  function shareLink() {
    const message = t(`share.message.${link.targetType}`, {
      targetName: link.targetName,
      clubName: link.club.name,
    });
    share
      .shareLink({message, url: link.url})
      .catch(() => showToast({message: t('share.shareFailed'), tone: 'danger'}));
  }

  function copyLink() {
    clipboard.copyText(link.url).then(
      () => showToast({message: t('share.copied'), tone: 'success'}),
      () => showToast({message: t('share.copyFailed'), tone: 'danger'}),
    );
  }

  return (
    <>
      {share.canShare && <Button label={t('share.share')} icon={Export} onPress={shareLink} />}
      <Button
        label={t('share.copy')}
        icon={Copy}
        variant={share.canShare ? 'tonal' : 'filled'}
        onPress={copyLink}
      />
    </>
  );
}

function LinkSkeleton() {
  return (
    <View className="gap-4">
      <Skeleton className="h-10 rounded-field" />
      <Skeleton className="h-44 w-44 self-center rounded-card" />
      <Skeleton className="h-11 w-52 self-center rounded-field" />
      <Skeleton className="mb-12 h-12 rounded-full" />
    </View>
  );
}

function InviteLinkPanel({target}: {target: InviteTarget}) {
  const {t} = useTranslation('invites');
  return (
    <QueryState query={useInviteLink(target)} skeleton={<LinkSkeleton />}>
      {link => (
        <>
          <Text variant="label" weight="regular" color="soft">
            {t(link.club.isPrivate ? 'share.privateHint' : 'share.publicHint', {
              targetName: link.targetName,
            })}
          </Text>
          <QrCode value={link.url} label={t('share.qrCode')} size={QR_CODE_SIZE} />
          <View className="items-center">
            <Text selectable variant="heading" className="tracking-widest">
              {formatInviteCode(link.code)}
            </Text>
            <Text selectable variant="detail" color="soft" className="text-center">
              {link.url}
            </Text>
          </View>
          <View className="gap-2">
            <ShareButtons link={link} />
            <RevokeInviteButton code={link.code} variant="text" />
          </View>
        </>
      )}
    </QueryState>
  );
}

interface InviteSheetProps {
  target: InviteTarget;
  visible: boolean;
  onClose: () => void;
  /** Shown above the link. */
  children?: ReactNode;
}

/** Shows the user's invite link to `target`, to share, copy, scan or revoke. */
export function InviteSheet({target, visible, onClose, children}: InviteSheetProps) {
  const {t} = useTranslation('invites');
  return (
    <Sheet visible={visible} onClose={onClose} title={t('share.title')}>
      {children}
      <InviteLinkPanel target={target} />
    </Sheet>
  );
}
