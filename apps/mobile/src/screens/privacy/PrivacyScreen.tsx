import { DAYS_TO_DELETE } from '@brickbid/domain/privacy';
import { Button } from '@/components/button/Button';
import { Section } from '@/components/card/Section';
import type { IconName } from '@/components/icon/Icon';
import { Screen } from '@/components/layout/Screen';
import { IconRow } from '@/components/list/IconRow';
import { Body } from '@/components/text/Text';
import { useSession } from '@/stores/session';

type Point = [icon: IconName, title: string, text: string];

const SECTIONS: Record<string, Point[]> = {
  'What is collected': [
    [
      'person-outline',
      'Your account',
      'Email, name, phone and company, and the devices you sign in on. Your password is stored only as a hash.',
    ],
    [
      'cube-outline',
      "A client's orders",
      "Each site's address, map pin, contact and notes, what you paid, and a photo of the delivery.",
    ],
    [
      'bus-outline',
      "A trucker's work",
      'Vehicle, plate, base, service area and bids. Your position is taken only between Depart and Delivered.',
    ],
    [
      'chatbubbles-outline',
      'What you write',
      'Messages, reviews and reported problems. Uploaded photos lose their hidden location tags.',
    ],
  ],
  'Who sees it': [
    [
      'people-outline',
      'The other party',
      "Truckers see a site only to about 1 km until their bid is accepted. Clients see a bidder's name, company, vehicle and reviews, with each reviewer's name. Phone numbers are shared while an order is active.",
    ],
    [
      'storefront-outline',
      "The market's operator",
      "They run this server, and see accounts, orders and reported problems. Their screens don't show chats.",
    ],
    [
      'eye-off-outline',
      'No advertisers or trackers',
      'A map may load its pictures from a map provider, who then sees your network address and the area shown.',
    ],
  ],
  'How long it is kept': [
    ['navigate-outline', 'Until the delivery ends', "A truck's positions."],
    [
      'time-outline',
      '7 and 90 days',
      'A photo that was uploaded but never used goes after 7 days, and a sign-in after 90 days without use.',
    ],
    [
      'archive-outline',
      'Until you ask',
      "Everything else about you. The operator's earlier backups keep a copy until they are discarded, and restoring one erases you again.",
    ],
    [
      'receipt-outline',
      'For good, without your name',
      'Products, quantities, amounts, dates and stars stay under “Deleted user”, so that the accounts add up.',
    ],
  ],
  'How to ask': [
    [
      'download-outline',
      'For a copy',
      'Sign in, open Profile and choose “Request data deletion”. You can download your data there without deleting it.',
    ],
    [
      'trash-outline',
      'For deletion',
      `On the same screen, confirm with your password. You are hidden at once and erased within ${DAYS_TO_DELETE} days, once your orders, reported problems and refunds have closed.`,
    ],
    ['key-outline', "If you can't sign in", "Ask the market's operator for a password reset code."],
  ],
};

export function PrivacyScreen() {
  const signedIn = useSession(({ session }) => session !== null);
  return (
    <Screen title="Privacy" back="/">
      <Body>BrickBid holds what it takes to get bricks to a site, and erases it when you ask.</Body>
      {Object.entries(SECTIONS).map(([heading, points]) => (
        <Section key={heading} title={heading}>
          {points.map(([icon, title, text]) => (
            <IconRow key={title} icon={icon} title={title} subtitle={text} />
          ))}
        </Section>
      ))}
      <Button variant="outline" href={signedIn ? '/profile/deletion' : '/welcome'}>
        {signedIn ? 'Download or delete my data' : 'Sign in to ask'}
      </Button>
    </Screen>
  );
}
