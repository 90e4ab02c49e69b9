import { rawTimeZones } from '@vvo/tzdb';
import type { TimezoneChoice } from '@wedding/contract';
import { naturalOrder } from '../platform/naturalOrder';
import { isTimezone } from '../platform/wallClock';

/** Served to the app, so that a phone needs no timezone data of its own. */
export const listTimezones = (): TimezoneChoice[] =>
  rawTimeZones
    .filter((zone) => isTimezone(zone.name))
    .map((zone) => ({ name: zone.name, places: `${zone.countryName}: ${zone.mainCities.join(', ')}` }))
    .sort((a, b) => naturalOrder(a.name, b.name));
