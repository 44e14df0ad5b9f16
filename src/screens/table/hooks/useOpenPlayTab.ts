import {useNavigation} from '@react-navigation/native';

export function useOpenPlayTab(): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('Tabs', {screen: 'Play'}, {pop: true});
}
