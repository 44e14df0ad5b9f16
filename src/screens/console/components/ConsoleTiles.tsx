import type {ManagedClub} from '@feltside/contract';
import {useNavigation} from '@react-navigation/native';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import DirectInbox from 'iconsax-react-nativejs/dist/esm/DirectInbox';
import Profile2User from 'iconsax-react-nativejs/dist/esm/Profile2User';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {PlayingCardsGlyph} from '../../../components/glyphs';
import {Icon, type Glyph} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {countRequests, useInbox} from '../../../hooks/useRequests';

interface TileProps {
  icon: Glyph;
  title: string;
  subtitle: string;
  isHighlighted?: boolean;
  onPress: () => void;
}

function Tile({icon, title, subtitle, isHighlighted = false, onPress}: TileProps) {
  return (
    <Card onPress={onPress} className="grow basis-2/5">
      <View
        className={`mb-2 h-10 w-10 items-center justify-center rounded-full ${isHighlighted ? 'bg-accent' : 'bg-violet/15'}`}>
        <Icon icon={icon} color={isHighlighted ? 'on-accent' : 'link'} size={20} bold />
      </View>
      <Text weight="semibold">{title}</Text>
      <Text variant="detail" color="soft">
        {subtitle}
      </Text>
    </Card>
  );
}

export function ConsoleTiles({club}: {club: ManagedClub}) {
  const {t} = useTranslation(['console', 'requests']);
  const navigation = useNavigation();
  const params = {clubId: club.id};
  const inbox = useInbox(club.id).data;
  const requestCount = inbox ? countRequests(inbox) : 0;
  return (
    <View className="flex-row flex-wrap gap-3">
      <Tile
        icon={DirectInbox}
        title={t('requests:title')}
        subtitle={requestCount > 0 ? t('menu.waiting', {count: requestCount}) : t('menu.requests')}
        isHighlighted={requestCount > 0}
        onPress={() => navigation.navigate('Requests', params)}
      />
      <Tile
        icon={Calendar}
        title={t('events.title')}
        subtitle={t('menu.events')}
        onPress={() => navigation.navigate('ClubEvents', params)}
      />
      <Tile
        icon={PlayingCardsGlyph}
        title={t('tables.title')}
        subtitle={t('menu.tables')}
        onPress={() => navigation.navigate('ClubTables', params)}
      />
      <Tile
        icon={Profile2User}
        title={t('members.title')}
        subtitle={t('menu.members', {count: club.memberCount})}
        onPress={() => navigation.navigate('Members', params)}
      />
    </View>
  );
}
