import {MAX_MEMBER_SEARCH_LENGTH} from '@feltside/contract';
import UserSearch from 'iconsax-react-nativejs/dist/esm/UserSearch';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDebounce} from 'use-debounce';
import {EmptyState} from '../../../components/EmptyState';
import {PagedList} from '../../../components/PagedList';
import {Screen} from '../../../components/Screen';
import {SearchField} from '../../../components/SearchField';
import {useManagedClub} from '../../../hooks/useManagedClub';
import {useMembers} from '../../../hooks/useMembers';
import type {ScreenProps} from '../../../types/navigation';
import {MemberCard} from './MemberCard';

const SEARCH_DEBOUNCE_MS = 250;

export function MembersScreen({route, navigation}: ScreenProps<'Members'>) {
  const {t} = useTranslation('console');
  const {clubId} = route.params;
  const club = useManagedClub(clubId).data;
  const [searchText, setSearchText] = useState('');
  const [search] = useDebounce(searchText, SEARCH_DEBOUNCE_MS);
  const membersQuery = useMembers(clubId, search);
  return (
    <Screen
      title={t('members.title')}
      subtitle={club?.name}
      scroll={false}
      headerContent={
        <SearchField
          label={t('members.search')}
          value={searchText}
          maxLength={MAX_MEMBER_SEARCH_LENGTH}
          onChangeText={setSearchText}
        />
      }>
      <PagedList
        query={membersQuery}
        items={membersQuery.data}
        keyExtractor={member => member.id}
        renderItem={member => (
          <MemberCard
            member={member}
            onPress={() => navigation.navigate('Member', {clubId, userId: member.id})}
          />
        )}
        empty={
          <EmptyState
            icon={UserSearch}
            title={t('members.noMatches')}
            action={{label: t('members.showAll'), onPress: () => setSearchText('')}}
          />
        }
      />
    </Screen>
  );
}
