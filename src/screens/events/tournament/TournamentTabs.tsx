import type {EventStatus, Tournament} from '@feltside/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {EntrantList} from './EntrantList';
import {LevelList} from './LevelList';
import {PrizeList} from './PrizeList';

const PLAYERS_TAB_NAMES: Partial<Record<EventStatus, 'standings' | 'results'>> = {
  running: 'standings',
  finished: 'results',
};

export function TournamentTabs({tournament}: {tournament: Tournament}) {
  const {t} = useTranslation('tournaments');
  const playersTabName = PLAYERS_TAB_NAMES[tournament.event.status] ?? 'entrants';
  const [selectedTab, setSelectedTab] = useState<'prizes' | 'players' | 'levels'>();
  const tab = selectedTab ?? (playersTabName === 'entrants' ? 'prizes' : 'players');
  return (
    <>
      <SegmentedControl
        options={[
          {value: 'prizes', label: t('tabs.prizes')},
          {value: 'players', label: t(`tabs.${playersTabName}`)},
          {value: 'levels', label: t('tabs.levels')},
        ]}
        value={tab}
        onChange={setSelectedTab}
      />
      {tab === 'prizes' && <PrizeList tournament={tournament} />}
      {tab === 'players' && <EntrantList event={tournament.event} />}
      {tab === 'levels' && <LevelList tournament={tournament} />}
    </>
  );
}
