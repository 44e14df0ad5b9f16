import type {LinkingOptions} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {usePlatform} from '../platform/PlatformContext';
import type {RootStackParams} from '../types/navigation';
import {readLaunchUrl, subscribeToLinks} from './incomingLinks';
import {LINK_CONFIG} from './linking';

/** The navigator's linking options. Null until the link that started the app has been read. */
export function useLinking(): LinkingOptions<RootStackParams> | null {
  const platform = usePlatform();
  const [linking, setLinking] = useState<LinkingOptions<RootStackParams> | null>(null);

  useEffect(() => subscribeToLinks(platform), [platform]);

  useEffect(() => {
    void readLaunchUrl(platform).then(launchUrl =>
      setLinking({
        prefixes: platform.linkPrefixes,
        config: LINK_CONFIG,
        getInitialURL: () => launchUrl,
        // subscribeToLinks replaces the navigator's own listener, which drops a signed-out user's links.
        subscribe: () => undefined,
      }),
    );
  }, [platform]);

  return linking;
}
