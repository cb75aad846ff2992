import type { DeletionStatus } from '@brickbid/domain/contract';
import { Section } from '@/components/card/Section';
import { QueryView } from '@/components/feedback/QueryView';
import { Screen } from '@/components/layout/Screen';
import { Muted } from '@/components/text/Text';
import { TextLink } from '@/components/text/TextLink';
import { useLiveUpdates } from '@/services/live-updates';
import { useMe } from '@/services/me';
import { useOwnDeletion } from '@/services/privacy';
import { useSession, type Session } from '@/stores/session';
import { blockerKey, BlockerRow } from './BlockerRow';
import { CountRows } from './CountRows';
import { Downloads } from './Downloads';
import { RequestButton, TakeBackButton } from './RequestButtons';
import { RequestCard } from './RequestCard';

function Details({ status }: { status: DeletionStatus }) {
  const { blockers, erased, kept } = status;
  return (
    <>
      <RequestCard status={status} />
      {blockers.length > 0 && (
        <Section rows title="Erasure waits for">
          {blockers.map((blocker) => (
            <BlockerRow key={blockerKey(blocker)} blocker={blocker} />
          ))}
        </Section>
      )}
      <Downloads />
      <Section title="What is erased">
        <CountRows counts={erased} />
      </Section>
      <Section title="What is kept, under “Deleted user”">
        {kept.length > 0 ? (
          <CountRows counts={kept} />
        ) : (
          <Muted>Only a record that an account was deleted.</Muted>
        )}
      </Section>
      <TextLink href="/privacy" alignSelf="center">
        How BrickBid treats your data
      </TextLink>
    </>
  );
}

/** Someone with no role has no socket otherwise, and its closing is how the app learns of the erasure. */
function Listening({ session }: { session: Session }) {
  useLiveUpdates(session);
  return null;
}

export function DeletionScreen() {
  const session = useSession((state) => state.session);
  const { role } = useMe();
  const deletion = useOwnDeletion();
  return (
    <Screen
      stage={deletion.data?.requested_at}
      title="Data deletion"
      back={role ? '/profile' : '/'}
      footer={deletion.data && (deletion.data.requested_at ? <TakeBackButton /> : <RequestButton />)}
    >
      {session && !session.role && <Listening session={session} />}
      <QueryView query={deletion}>{(status) => <Details status={status} />}</QueryView>
    </Screen>
  );
}
