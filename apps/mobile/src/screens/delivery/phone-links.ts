import { diallable, FIELDS } from '@brickbid/domain/fields';
import type { Point } from '@brickbid/domain/geo';
import { plainDigits } from '@brickbid/domain/numbers';
import { Platform } from 'react-native';

const isApple = () =>
  Platform.OS === 'web' ? /iPhone|iPad|Mac/.test(navigator.userAgent) : Platform.OS === 'ios';

/** Opens whichever navigation app the device has. */
export const directionsTo = ({ lat, lng }: Point): string =>
  isApple() ? `maps://?daddr=${lat},${lng}&dirflg=d` : `geo:${lat},${lng}?q=${lat},${lng}`;

export const callTo = (phone: string): string => `tel:${diallable(phone)}`;

/** A long number with a leading + or 0 comes first, so that "Gate 2 07700 900123" doesn't dial the 2. */
const PHONE_FORMS = [/\(?(?:\+|\b0)(?:[ ().-]{0,2}\d){9,}/, /\(?\+?\d(?:[ ().-]{0,2}\d){6,}/];

/** The phone number in a contact as the client typed it, such as "Sam, 07700 900123". */
export function phoneIn(contact: string): string | undefined {
  const text = plainDigits(contact);
  const found = PHONE_FORMS.map((form) => form.exec(text)?.[0]).find(Boolean);
  return found && !FIELDS.phone.problem(found) ? found : undefined;
}
