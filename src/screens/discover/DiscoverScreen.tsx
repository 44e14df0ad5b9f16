import {MAX_CLUB_SEARCH_LENGTH} from '@feltside/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type LayoutChangeEvent} from 'react-native';
import {ConnectionBanner} from '../../components/ConnectionBanner';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SearchField} from '../../components/SearchField';
import {SegmentedControl} from '../../components/SegmentedControl';
import {ClubMap} from './components/ClubMap';
import {EventFilterBar} from './components/EventFilterBar';
import {EventList} from './components/EventList';
import {useClubSearch} from './hooks/useClubSearch';

const TABS = ['map', 'events'] as const;

/** It has its own frame in place of Screen, because the map runs underneath the header. */
export function DiscoverScreen() {
  const {t} = useTranslation('discover');
  const search = useClubSearch();
  const [tab, setTab] = useState<(typeof TABS)[number]>('map');
  const [headerHeight, setHeaderHeight] = useState<number>();

  function measureHeader({nativeEvent: {layout}}: LayoutChangeEvent) {
    // In a browser, a screen that is not in front has no size.
    if (layout.height > 0) {
      setHeaderHeight(layout.height);
    }
  }

  return (
    <View className="flex-1 bg-ground">
      <View onLayout={measureHeader} className="z-10">
        <ScreenHeader
          title={
            <SegmentedControl
              options={TABS.map(value => ({value, label: t(`tabs.${value}`)}))}
              value={tab}
              onChange={setTab}
            />
          }
          headerContent={
            tab === 'map' ? (
              <SearchField
                label={t('search')}
                value={search.text}
                onChangeText={search.changeText}
                maxLength={MAX_CLUB_SEARCH_LENGTH}
              />
            ) : (
              <EventFilterBar />
            )
          }
        />
        <ConnectionBanner />
      </View>
      {headerHeight !== undefined && (
        <ClubMap search={search} headerHeight={headerHeight} isActive={tab === 'map'} />
      )}
      {tab === 'events' && (
        <View className="absolute inset-0 bg-ground" style={{paddingTop: headerHeight}}>
          <EventList />
        </View>
      )}
    </View>
  );
}
