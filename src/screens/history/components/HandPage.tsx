import type {PlayedHand} from '@feltside/contract';
import {STREETS} from '@feltside/poker';
import {memo} from 'react';
import {View} from 'react-native';
import {HandOverview} from './HandOverview';
import {PlayerResults} from './PlayerResults';
import {PotResult} from './PotResult';
import {StreetActions} from './StreetActions';

export const HandPage = memo(function HandPageView({hand}: {hand: PlayedHand}) {
  return (
    <View className="gap-3 px-5 pb-5">
      <HandOverview hand={hand} />
      {hand.pots.map((pot, potIndex) => (
        <PotResult key={potIndex} hand={hand} pot={pot} potIndex={potIndex} />
      ))}
      {STREETS.map(street => (
        <StreetActions key={street} hand={hand} street={street} />
      ))}
      <PlayerResults hand={hand} />
    </View>
  );
});
