import type {Tournament} from '@feltside/contract';
import People from 'iconsax-react-nativejs/dist/esm/People';
import Ranking from 'iconsax-react-nativejs/dist/esm/Ranking';
import Timer from 'iconsax-react-nativejs/dist/esm/Timer';
import {memo, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, type Glyph} from '../../../components/Icon';
import {useTournamentLevel} from '../../../hooks/useTournamentLevel';
import {useTournament} from '../../../hooks/useTournaments';
import {formatPlace} from '../../../utils/places';
import {FeltText} from '../felt/FeltText';

function StripItem({icon, text}: {icon: Glyph; text: string}) {
  return (
    <View className="shrink flex-row items-center gap-1">
      <Icon icon={icon} color="link" size={14} bold />
      <FeltText size={12} weight="medium">
        {text}
      </FeltText>
    </View>
  );
}

function LevelItem({tournament}: {tournament: Tournament}) {
  const {t} = useTranslation('tournaments');
  const {number, countdown} = useTournamentLevel(tournament);
  const level = t('level', {number});
  return <StripItem icon={Timer} text={countdown === null ? level : `${level} · ${countdown}`} />;
}

function StripItems({tournament}: {tournament: Tournament}) {
  const {t} = useTranslation(['tournaments', 'events']);
  const {event, myEntry, remainingCount} = tournament;
  if (event.status !== 'running') {
    return <StripItem icon={Timer} text={t(`events:statuses.${event.status}`)} />;
  }
  return (
    <>
      <View className="flex-1">
        <LevelItem tournament={tournament} />
      </View>
      <StripItem icon={People} text={t('strip.remaining', {remainingCount})} />
      {myEntry?.table && (
        <StripItem icon={Ranking} text={t('strip.rank', {rank: formatPlace(myEntry.rank)})} />
      )}
    </>
  );
}

interface TournamentStripProps {
  eventId: string;
  handNumber: number | undefined;
}

/** The level and its time left, the players left and the user's rank, refreshed with each hand. */
export const TournamentStrip = memo(function TournamentStripView({
  eventId,
  handNumber,
}: TournamentStripProps) {
  const {data: tournament, refetch} = useTournament(eventId);
  useEffect(() => {
    void refetch({cancelRefetch: false});
  }, [refetch, eventId, handNumber]);
  return (
    <View
      testID="tournament-strip"
      className="mx-3 mt-1 h-6 flex-row items-center justify-center gap-3 rounded-full bg-violet/15 px-2.5">
      {tournament && <StripItems tournament={tournament} />}
    </View>
  );
});
