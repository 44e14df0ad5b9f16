import moment from 'moment';
import {useMemo} from 'react';
import {useTimeZones} from '../../../hooks/useManagedClub';
import type {Option} from '../../../types/option';
import {getTimeZoneCity} from '../getTimeZoneCity';

/** The selected zone comes first. A device can name it by an alias that the server does not list. */
export function useTimeZoneOptions(selectedZone: string): Option<string>[] {
  const timeZones = useTimeZones().data;
  return useMemo(() => {
    const otherOptions = (timeZones ?? [])
      .filter(({name}) => name !== selectedZone)
      .map(({name, utcOffsetMinutes}) => ({
        value: name,
        label: getTimeZoneCity(name),
        description: moment().utcOffset(utcOffsetMinutes).format('[UTC]Z'),
      }))
      .sort((first, second) => (first.label < second.label ? -1 : 1));
    return [{value: selectedZone, label: getTimeZoneCity(selectedZone)}, ...otherOptions];
  }, [timeZones, selectedZone]);
}
