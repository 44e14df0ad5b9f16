import {useQuery} from '@tanstack/react-query';
import {View} from 'react-native';
import {Spinner} from './Spinner';

const QUIET_ZONE = 16;

interface QrCodeProps {
  value: string;
  /** The accessible name. */
  label: string;
  size: number;
}

/** Black on white in both themes, as scanners expect. The encoder loads on first use. */
export function QrCode({value, label, size}: QrCodeProps) {
  const {data: encoder} = useQuery({
    queryKey: ['qrEncoder'],
    queryFn: async () => ({QrSvg: (await import('react-native-qrcode-svg')).default}),
    staleTime: 'static',
    networkMode: 'always',
    meta: {persist: false},
  });
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="items-center justify-center self-center rounded-card border border-line bg-white"
      style={{width: size, height: size}}>
      {encoder ? (
        <encoder.QrSvg value={value} size={size - 2 * QUIET_ZONE} />
      ) : (
        <Spinner color="on-accent" />
      )}
    </View>
  );
}
