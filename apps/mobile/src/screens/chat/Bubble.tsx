import { formatDate, formatTime } from '@brickbid/domain/calendar';
import type { Message } from '@brickbid/domain/contract';
import { styled, View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import { Button } from '@/components/button/Button';
import { Body, Caption, Small } from '@/components/text/Text';
import { useOnline } from '@/services/connection';
import { useMarket } from '@/services/market';
import { useMe } from '@/services/me';
import { removeUnsent, type UnsentMessage } from '@/stores/chat';

const Bubble = styled(View, {
  maxWidth: '85%',
  gap: '$xxs',
  marginTop: '$sm',
  paddingHorizontal: '$md',
  paddingVertical: '$sm',
  borderRadius: '$panel',
  borderWidth: 1,
  variants: {
    kind: {
      theirs: { alignSelf: 'flex-start', backgroundColor: '$card', borderColor: '$card' },
      mine: { alignSelf: 'flex-end', backgroundColor: '$brandSoft', borderColor: '$brand' },
      waiting: { alignSelf: 'flex-end', borderStyle: 'dashed', borderColor: '$outline' },
      refused: { alignSelf: 'flex-end', backgroundColor: '$dangerSoft', borderColor: '$danger' },
    },
  } as const,
});

export function SentBubble({ message, startsDay }: { message: Message; startsDay: boolean }) {
  const market = useMarket();
  const mine = message.sender_id === useMe().id;
  const time = formatTime(message.at, market);
  return (
    <YStack>
      {startsDay && (
        <Caption bold marginTop="$lg" textAlign="center">
          {formatDate(message.at, market)}
        </Caption>
      )}
      <Bubble testID="message" kind={mine ? 'mine' : 'theirs'}>
        <Body userSelect="text">{message.body}</Body>
        <Caption textAlign="right">{mine ? `Sent ${time}` : time}</Caption>
      </Bubble>
    </YStack>
  );
}

export function UnsentBubble({ message: { id, body, refusal } }: { message: UnsentMessage }) {
  const online = useOnline();
  return (
    <Bubble testID="message" kind={refusal ? 'refused' : 'waiting'}>
      <Body userSelect="text">{body}</Body>
      {refusal ? (
        <>
          <Small role="alert" color="$danger">
            Not sent. {refusal}
          </Small>
          <Button small variant="quietDanger" alignSelf="flex-end" onPress={() => removeUnsent(id)}>
            Remove
          </Button>
        </>
      ) : (
        <Caption textAlign="right">{online ? 'Sending…' : 'Waiting to send'}</Caption>
      )}
    </Bubble>
  );
}
