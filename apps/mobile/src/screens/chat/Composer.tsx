import { FIELDS } from '@brickbid/domain/fields';
import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import { Platform, type TextInputKeyPressEvent } from 'react-native';
import { IconButton } from '@/components/button/IconButton';
import { Notice } from '@/components/feedback/Notice';
import { TextField } from '@/components/input/TextField';
import { OFFLINE_MESSAGE } from '@/services/api-error';
import { useOnline } from '@/services/connection';
import { queueMessage, setDraft, useDraft, type ThreadKey } from '@/stores/chat';
import { size } from '@/styles/tokens';

const MOST_ROWS = 4;
const CHARACTERS_IN_A_ROW = 30;

/** A phone's field grows with its text; a browser's has to be told its rows. */
const rowsFor = (text: string) =>
  Math.min(MOST_ROWS, text.split('\n').length + Math.floor(text.length / CHARACTERS_IN_A_ROW));

export function Composer({ thread }: { thread: ThreadKey }) {
  const online = useOnline();
  const draft = useDraft(thread);
  const body = draft.trim();
  const problem = FIELDS.message.problem(body);

  function send() {
    if (problem) return;
    queueMessage(thread, body);
    setDraft(thread, '');
  }

  function sendOnEnter(event: TextInputKeyPressEvent) {
    const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    send();
  }

  return (
    <>
      {!online && (
        <Notice tone="warning" icon="cloud-offline-outline">
          {OFFLINE_MESSAGE}. Messages will send when you reconnect.
        </Notice>
      )}
      <XStack alignItems="flex-end" gap="$sm">
        <View flex={1}>
          <TextField
            hideLabel
            multiline
            label="Message"
            placeholder="Write a message"
            value={draft}
            error={body ? problem : undefined}
            style={{ minHeight: size.target, maxHeight: MOST_ROWS * 32 }}
            onChangeText={(text) => setDraft(thread, text)}
            {...Platform.select({ web: { rows: rowsFor(draft), onKeyPress: sendOnEnter } })}
          />
        </View>
        <IconButton
          icon="send"
          label="Send"
          width="$control"
          height="$control"
          backgroundColor="$brand"
          pressStyle={{ backgroundColor: '$brandPressed' }}
          disabled={Boolean(problem)}
          onPress={send}
        />
      </XStack>
    </>
  );
}
