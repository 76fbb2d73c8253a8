import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { MAX_MESSAGE } from '#core/schemas/concierge.js';
import { Failure, Field, IconButton, Stack, useBottomClearance } from '../../components/ui';
import { useOffline } from '../../stores/connection';
import { personalStore } from '../../stores/device';
import { GUTTER, SPACE } from '../../theme';
import { useSendMessage } from '../../data/threads';

// By thread, so that looking something up in the middle of a message loses nothing.
const useDrafts = personalStore('drafts', { drafts: z.record(z.string(), z.string().optional()).catch({}) });
const redraft = (id, edit) =>
  useDrafts.setState(({ drafts }) => ({ drafts: { ...drafts, [id]: edit(drafts[id] ?? '') || undefined } }));

export function Composer({ thread }) {
  const { t } = useTranslation('concierge');
  const body = useDrafts(({ drafts }) => drafts[thread.id] ?? '');
  // What was typed while the message was on its way stays.
  const sending = useSendMessage(thread.id, {
    onSuccess: (response, sent) => redraft(thread.id, (draft) => draft.replace(sent.body, '').trimStart()),
  });
  const disabled = useOffline() || sending.isPending || !body.trim();
  const send = () => disabled || sending.mutate({ body });

  // Only a browser's event has a `key`; a phone's Return key starts a new line.
  const sendOnEnter = (event) => {
    if (event.key !== 'Enter' || event.shiftKey || event.nativeEvent.isComposing) return;
    event.preventDefault();
    send();
  };
  return (
    <Stack gap="sm" style={[styles.composer, { paddingBottom: useBottomClearance() - SPACE.md }]}>
      <Failure error={sending.error} />
      <Field
        multiline
        hideLabel
        label={t('message')}
        placeholder={t('message')}
        value={body}
        maxLength={MAX_MESSAGE}
        onChangeText={(typed) => redraft(thread.id, () => typed)}
        onKeyPress={sendOnEnter}
        inputStyle={styles.growing}
        end={<IconButton icon="send" color="amberInk" label={t('send')} disabled={disabled} onPress={send} />}
      />
    </Stack>
  );
}

const styles = {
  composer: { paddingHorizontal: GUTTER, paddingTop: SPACE.sm },
  growing: { minHeight: 50, maxHeight: 140, paddingVertical: 15, fieldSizing: 'content' },
};
