import type {Review} from '@feltside/contract';
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar} from '../../../components/Avatar';
import {Card} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import {showErrorToast, showToast} from '../../../components/Toast';
import {useUser} from '../../../hooks/useAccount';
import {useConfirm} from '../../../hooks/useConfirm';
import {useDeleteReview, useReportReview} from '../../../hooks/useReviews';
import {formatDay} from '../../../utils/dates';
import {Stars} from './Stars';

interface ReviewCardProps {
  clubId: string;
  review: Review;
}

/** Deletes the user's own review, or reports another's. */
function ReviewAction({clubId, review}: ReviewCardProps) {
  const {t} = useTranslation('clubs');
  const confirm = useConfirm();
  const deleteReview = useDeleteReview(clubId);
  const reportReview = useReportReview();
  const isOwn = useUser()?.id === review.author.id;
  const action = isOwn ? 'delete' : 'report';

  async function runAction() {
    const isConfirmed = await confirm({
      title: t(`reviews.${action}.title`),
      message: t(`reviews.${action}.message`),
      confirmLabel: t(`reviews.${action}.confirm`),
      destructive: true,
    });
    if (isConfirmed) {
      const request = isOwn ? deleteReview.mutateAsync() : reportReview.mutateAsync(review.id);
      await request.then(() => showToast({message: t(`reviews.${action}.done`)}), showErrorToast);
    }
  }

  return (
    <IconButton
      icon={isOwn ? Trash : Flag}
      variant="plain"
      label={t(`reviews.${action}.label`, {name: review.author.displayName})}
      requiresConnection
      onPress={runAction}
      className="-mr-2"
    />
  );
}

export function ReviewCard({clubId, review}: ReviewCardProps) {
  const {displayName, photoUrl} = review.author;
  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-3">
        <Avatar name={displayName} photoUrl={photoUrl} size={40} />
        <View className="flex-1">
          <Text weight="semibold" numberOfLines={1}>
            {displayName}
          </Text>
          <Text variant="caption" color="soft">
            {formatDay(review.updatedAt)}
          </Text>
        </View>
        <ReviewAction clubId={clubId} review={review} />
      </View>
      <Stars value={review.stars} />
      {review.text !== '' && (
        <Text variant="label" weight="regular">
          {review.text}
        </Text>
      )}
    </Card>
  );
}
