import { useErasures } from '@/services/erasures';
import { useLiveUpdates } from '@/services/live-updates';
import { useLocationSharing } from '@/services/location-sharing';
import { useOutboxDelivery } from '@/services/outbox';
import { useDeviceRegistration } from '@/services/push';
import type { Session } from '@/stores/session';

/** What runs on every screen for someone with a role. */
export function BackgroundWork({ session }: { session: Session }) {
  useLiveUpdates(session);
  useErasures();
  useDeviceRegistration();
  useOutboxDelivery(session);
  useLocationSharing();
  return null;
}
