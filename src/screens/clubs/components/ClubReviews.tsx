import type {ClubDetail} from '@feltside/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Section} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {useReviews} from '../../../hooks/useReviews';
import {ExpandableList} from './ExpandableList';
import {ReviewCard} from './ReviewCard';
import {ReviewSheet} from './ReviewSheet';

export function ClubReviews({club}: {club: ClubDetail}) {
  const {t} = useTranslation('clubs');
  const [isWriting, setIsWriting] = useState(false);
  const isMember = club.membership?.status === 'active';
  const canReview = isMember && club.membership?.role === 'player';
  return (
    <Section
      title={t('reviews.title')}
      action={
        canReview && (
          <Button
            label={t(club.ownReview ? 'reviews.edit' : 'reviews.write')}
            variant="outline"
            size="small"
            requiresConnection
            onPress={() => setIsWriting(true)}
          />
        )
      }>
      {!isMember && (
        <Text variant="detail" color="soft">
          {t('reviews.membersOnly')}
        </Text>
      )}
      <ExpandableList
        query={useReviews(club.id)}
        renderItem={review => <ReviewCard key={review.id} clubId={club.id} review={review} />}
        emptyMessage={t('reviews.empty')}
      />
      <ReviewSheet club={club} visible={isWriting} onClose={() => setIsWriting(false)} />
    </Section>
  );
}
