import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {ErrorBanner} from '../../../components/ErrorBanner';
import type {useFormSubmit} from '../../../hooks/useFormSubmit';

interface SubmitSectionProps {
  label: string;
  submission: ReturnType<typeof useFormSubmit>;
  /** Pass these in a long form, where a field's error can be scrolled out of view. */
  fieldErrors?: object;
  disabled?: boolean;
}

export function SubmitSection({label, submission, fieldErrors = {}, disabled}: SubmitSectionProps) {
  const {t} = useTranslation('console');
  return (
    <>
      {Object.keys(fieldErrors).length > 0 && <Banner tone="danger" message={t('checkFields')} />}
      <ErrorBanner error={submission.error} />
      <Button
        label={label}
        loading={submission.isSubmitting}
        disabled={disabled}
        requiresConnection
        onPress={submission.submit}
      />
    </>
  );
}
