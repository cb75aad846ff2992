import { useLocalSearchParams } from 'expo-router';
import { Screen } from '@/components/layout/Screen';
import { Reputation } from './Reputation';

export function TruckerScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title="Trucker" back="/" scroll={false}>
      <Reputation truckerId={id} />
    </Screen>
  );
}
