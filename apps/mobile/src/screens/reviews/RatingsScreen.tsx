import { Screen } from '@/components/layout/Screen';
import { useMe } from '@/services/me';
import { Reputation } from './Reputation';

export function RatingsScreen() {
  return (
    <Screen title="Ratings received" back="/profile" scroll={false}>
      <Reputation truckerId={useMe().id} />
    </Screen>
  );
}
