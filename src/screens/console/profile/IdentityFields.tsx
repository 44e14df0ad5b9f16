import type {ClubProfile} from '@feltside/contract';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {ClubLogo} from '../../../components/ClubLogo';
import {FormSwitchRow, FormTextField} from '../../../components/FormFields';
import {ImageField} from '../../../components/ImageField';

export function IdentityFields({control}: {control: Control<ClubProfile>}) {
  const {t} = useTranslation('console');
  const {field: logoField} = useController({control, name: 'logoId'});
  return (
    <>
      <ImageField
        label={t(logoField.value ? 'profile.changeLogo' : 'profile.addLogo')}
        imageId={logoField.value}
        onChange={logoField.onChange}
        renderPreview={logoUrl => <ClubLogo logoUrl={logoUrl} size={72} />}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('profile.name')}
        autoCapitalize="words"
      />
      <Card padding="rows">
        <FormSwitchRow
          control={control}
          name="isPrivate"
          label={t('profile.private')}
          description={t('profile.privateHint')}
        />
      </Card>
    </>
  );
}
