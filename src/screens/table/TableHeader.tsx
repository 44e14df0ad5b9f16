import {useNavigation} from '@react-navigation/native';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import Logout from 'iconsax-react-nativejs/dist/esm/Logout';
import UserAdd from 'iconsax-react-nativejs/dist/esm/UserAdd';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {BackButton} from '../../components/BackButton';
import {IconButton} from '../../components/IconButton';
import {Text} from '../../components/Text';
import {useColumnSize} from '../../hooks/useScreenLayout';
import {getSessionId, type LiveTable} from '../../store/tables';
import {FIXED_HEIGHT_TEXT_PROPS} from '../../theme/fonts';
import {TABLE_HEADER_HEIGHT} from '../../theme/tableLayout';
import {formatStakesWithin} from '../../utils/stakes';
import type {OpenPanel} from './panels/usePanel';

/** The width of the margins, Back and three actions. */
const RESERVED_WIDTH = 220;
const SUBTITLE_CHARACTER_WIDTH = 6.5;

interface HeaderActionsProps {
  hasHistory: boolean;
  /** Null at a cash table. */
  tournamentId: string | null;
  canInvite: boolean;
  canLeave: boolean;
  openPanel: OpenPanel;
}

const MemoizedBackButton = memo(BackButton);

const HeaderActions = memo(function HeaderActionsView({
  hasHistory,
  tournamentId,
  canInvite,
  canLeave,
  openPanel,
}: HeaderActionsProps) {
  const {t} = useTranslation(['table', 'history']);
  const navigation = useNavigation();
  return (
    <View className="flex-row gap-1">
      {hasHistory && (
        <IconButton icon={Clock} label={t('history:title')} onPress={() => openPanel('history')} />
      )}
      {tournamentId !== null && (
        <IconButton
          icon={Cup}
          label={t('watching.viewTournament')}
          onPress={() => navigation.navigate('Event', {eventId: tournamentId})}
        />
      )}
      {tournamentId === null && canInvite && (
        <IconButton icon={UserAdd} label={t('invite')} onPress={() => openPanel('invite')} />
      )}
      {canLeave && (
        <IconButton icon={Logout} label={t('leave.open')} onPress={() => openPanel('leave')} />
      )}
    </View>
  );
});

export function TableHeader({
  table,
  openPanel,
}: {
  table: LiveTable | undefined;
  openPanel: OpenPanel;
}) {
  const {t} = useTranslation('table');
  const maxSubtitleLength = (useColumnSize().width - RESERVED_WIDTH) / SUBTITLE_CHARACTER_WIDTH;
  const lineProps = {numberOfLines: 1, ...FIXED_HEIGHT_TEXT_PROPS};
  return (
    <View className="flex-row items-center gap-2 px-2.5" style={{height: TABLE_HEADER_HEIGHT}}>
      <MemoizedBackButton />
      <View className="flex-1">
        <Text {...lineProps} role="heading" weight="bold">
          {table?.info.name ?? t('title')}
        </Text>
        {table && (
          <Text {...lineProps} variant="caption" color="soft">
            {formatStakesWithin(table.view.settings, maxSubtitleLength)}
          </Text>
        )}
      </View>
      {table && (
        <HeaderActions
          hasHistory={getSessionId(table) !== undefined}
          tournamentId={table.view.settings.mode === 'tournament' ? table.info.eventId : null}
          canInvite={table.view.status === 'open'}
          canLeave={table.view.me !== null}
          openPanel={openPanel}
        />
      )}
    </View>
  );
}
