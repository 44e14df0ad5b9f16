import {MAX_REVIEW_LENGTH, reviewInputSchema, type ClubDetail} from '@feltside/contract';
import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {ErrorBanner} from '../../../components/ErrorBanner';
import {FormTextField} from '../../../components/FormFields';
import {Sheet} from '../../../components/Sheet';
import {showToast} from '../../../components/Toast';
import {useFormSubmit} from '../../../hooks/useFormSubmit';
import {useSaveReview} from '../../../hooks/useReviews';
import {translateIssue} from '../../../services/apiError';
import {StarsField} from './Stars';

const EMPTY_REVIEW = {stars: 0, text: ''};

interface ReviewSheetProps {
  club: ClubDetail;
  visible: boolean;
  onClose: () => void;
}

export function ReviewSheet({club, visible, onClose}: ReviewSheetProps) {
  const {t} = useTranslation('clubs');
  const saveReview = useSaveReview(club.id);
  const form = useForm({resolver: zodResolver(reviewInputSchema), defaultValues: EMPTY_REVIEW});
  const stars = useController({control: form.control, name: 'stars'});
  const {submit, isSubmitting, error} = useFormSubmit(form, async review => {
    await saveReview.mutateAsync(review);
    showToast({message: t('reviews.published'), tone: 'success'});
    onClose();
  });

  const {reset} = form;
  useEffect(() => {
    if (!visible) {
      reset(club.ownReview ?? EMPTY_REVIEW);
    }
  }, [visible, club.ownReview, reset]);

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('reviews.formTitle')}
      subtitle={club.name}
      isDirty={form.formState.isDirty}>
      <StarsField
        label={t('reviews.rating')}
        value={stars.field.value}
        onChange={stars.field.onChange}
        error={stars.fieldState.error && translateIssue(stars.fieldState.error.message)}
      />
      <FormTextField
        control={form.control}
        name="text"
        label={t('reviews.text')}
        hint={t('reviews.textHint', {maxLength: MAX_REVIEW_LENGTH})}
        multiline
        style={{height: 112}}
      />
      <ErrorBanner error={error} />
      <Button
        label={t('reviews.publish')}
        loading={isSubmitting}
        requiresConnection
        onPress={submit}
      />
    </Sheet>
  );
}
