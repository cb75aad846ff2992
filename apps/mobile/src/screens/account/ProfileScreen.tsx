import { Section } from '@/components/card/Section';
import { Screen } from '@/components/layout/Screen';
import { ListRow } from '@/components/list/ListRow';
import { Rating } from '@/components/media/Rating';
import { AskFirstButton } from '@/components/overlay/AskFirstButton';
import { useMarket } from '@/services/market';
import { useMe } from '@/services/me';
import { signOut } from '@/services/tokens';
import { DemoRoles } from './DemoRoles';
import { AccountNotices } from './profile/AccountNotices';
import { IdentityCard } from './profile/IdentityCard';

export function ProfileScreen() {
  const me = useMe();
  const { demo } = useMarket();
  const { trucker } = me;

  return (
    <Screen tab title="Profile">
      <AccountNotices me={me} />
      <IdentityCard me={me} />
      {demo && <DemoRoles current={me.role} />}
      {me.role === 'operator' && (
        <Section rows title="Market">
          <ListRow icon="storefront-outline" title="Market settings" href="/operator/market" />
          <ListRow icon="flag-outline" title="Reported problems" href="/operator/problems" />
          <ListRow icon="key-outline" title="Password reset codes" href="/operator/password-reset" />
        </Section>
      )}
      <Section rows title="Account">
        <ListRow
          icon="create-outline"
          title="Edit profile"
          subtitle={trucker ? 'Details, vehicle and service area' : undefined}
          href="/profile/edit"
        />
        {trucker && (
          <ListRow
            icon="star-outline"
            title="Ratings received"
            trailing={<Rating average={trucker.rating_avg} count={trucker.rating_count} />}
            href="/profile/ratings"
          />
        )}
        <ListRow icon="notifications-outline" title="Notification settings" href="/profile/notifications" />
        <ListRow icon="lock-closed-outline" title="Change password" href="/profile/password" />
      </Section>
      <Section rows title="Your data">
        <ListRow icon="shield-checkmark-outline" title="Privacy" href="/privacy" />
        <ListRow
          icon="trash-outline"
          title="Request data deletion"
          subtitle="Or download a copy of it"
          href="/profile/deletion"
        />
      </Section>
      <AskFirstButton
        label="Sign out"
        variant="outline"
        icon="log-out-outline"
        title="Sign out?"
        message="Drafts and unsent messages will be removed from this device."
        confirmLabel="Sign out"
        onConfirm={signOut}
      />
    </Screen>
  );
}
