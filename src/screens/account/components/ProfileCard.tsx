import type {Profile} from '@feltside/contract';
import {useNavigation} from '@react-navigation/native';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar} from '../../../components/Avatar';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';

export function ProfileCard({email, profile}: {email: string; profile: Profile}) {
  const {t} = useTranslation('account');
  const navigation = useNavigation();
  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-4">
        <Avatar name={profile.displayName} photoUrl={profile.photoUrl} size={68} />
        <View className="flex-1">
          <Text variant="heading" numberOfLines={2}>
            {profile.displayName}
          </Text>
          <Text variant="detail" color="soft" numberOfLines={1}>
            {email}
          </Text>
        </View>
      </View>
      <Button
        label={t('editProfile')}
        icon={Edit2}
        variant="tonal"
        size="small"
        onPress={() => navigation.navigate('EditProfile')}
      />
    </Card>
  );
}
