import { countOf } from '@brickbid/domain/numbers';
import { Platform } from 'react-native';
import { Notice } from '@/components/feedback/Notice';
import { useOnline } from '@/services/connection';
import { retrySharing, useSharing } from '@/services/location-sharing';
import { useTrips } from '@/stores/trips';

const inBrowser = Platform.OS === 'web';

/** Tells the trucker what the client can see of the truck. */
export function SharingNotice({ orderId }: { orderId: string }) {
  const sharing = useSharing();
  const online = useOnline();
  const unsent = useTrips(({ trips }) => trips.find((trip) => trip.orderId === orderId)?.unsent.length ?? 0);
  const retry = { label: 'Share location', onPress: () => void retrySharing(orderId) };

  switch (sharing) {
    case 'not_allowed':
      return (
        <Notice tone="warning" title="Your location isn't shared" action={retry}>
          The delivery goes on, and the client sees “Live location unavailable”. To share it, allow location
          for BrickBid in your {inBrowser ? 'browser' : "phone's settings"}.
        </Notice>
      );
    case 'no_position':
      return (
        <Notice tone="warning" title="Can't find your position" action={retry}>
          The delivery goes on. Check that location is switched on for this device.
        </Notice>
      );
    case 'starting':
      return <Notice icon="locate-outline">Finding your position…</Notice>;
    case 'on':
      return online ? (
        <Notice tone="success" icon="navigate" title="Sharing your location">
          {inBrowser
            ? 'Keep this page on screen: a browser stops sharing when it is hidden.'
            : 'It stops at Delivered.'}
        </Notice>
      ) : (
        <Notice tone="warning" icon="cloud-offline-outline" title="Your route is being saved">
          {countOf(unsent, 'position')} will be sent when you are back online.
        </Notice>
      );
  }
}
