import {View} from 'react-native';

export function UserDot() {
  return (
    <View className="h-11 w-11 items-center justify-center rounded-full bg-violet/30">
      <View className="h-5 w-5 rounded-full border-[3px] border-white bg-violet-deep" />
    </View>
  );
}
