import { Button } from '@/components/button/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';

export function NotFoundScreen() {
  return (
    <Screen title="Page not found">
      <EmptyState
        icon="map-outline"
        title="There is nothing at this address"
        message="The link may be old or mistyped."
      >
        <Button href="/" replace>
          Go to the start
        </Button>
      </EmptyState>
    </Screen>
  );
}
