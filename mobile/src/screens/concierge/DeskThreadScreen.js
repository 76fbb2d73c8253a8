import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { isAhead } from '#core/trip/itinerary.js';
import { PalateSummary } from '../../components/taste/PalateSummary';
import { Timeline } from '../../components/trip/Timeline';
import { Button, Card, Screen, Section, Segments, Stack, Text } from '../../components/ui';
import { useNow } from '../../lib/clock';
import { useOffline } from '../../stores/connection';
import { GUTTER, SPACE, useIsWideScreen } from '../../theme';
import { MissingRecord } from '../../components/shell/MissingRecord';
import { Conversation } from './Conversation';
import { ProposalDialog } from './ProposalDialog';
import { Request } from './Request';
import { useDeskThread } from '../../data/desk';

function Traveller({ items, requests, profile, style }) {
  const { t } = useTranslation('concierge');
  const now = useNow();
  const ahead = items.filter((item) => isAhead(item, now));
  return (
    <ScrollView tabIndex={0} style={style} contentContainerStyle={styles.about}>
      {profile && (
        <Card>
          <PalateSummary profile={profile} />
        </Card>
      )}
      {requests.length > 0 && (
        <Section title={t('requests')}>
          {requests.map((booking) => (
            <Request key={booking.id} booking={booking} />
          ))}
        </Section>
      )}
      <Section title={t('itinerary')}>
        {ahead.length ? <Timeline items={ahead} /> : <Text color="softInk">{t('nothingPlanned')}</Text>}
      </Section>
    </ScrollView>
  );
}

/** Side by side on a wide screen, and one at a time on a phone. */
function Panes({ thread, ...about }) {
  const { t } = useTranslation('concierge');
  const [pane, setPane] = useState('messages');
  const conversation = <Conversation thread={thread} items={about.items} />;
  if (useIsWideScreen()) {
    return (
      <Stack grow style={styles.panes}>
        <Traveller {...about} style={styles.beside} />
        {conversation}
      </Stack>
    );
  }
  return (
    <Stack grow gap="none">
      <Segments
        label={t('pane.label')}
        options={[
          { value: 'messages', title: t('pane.messages') },
          { value: 'trip', title: t('pane.trip', { count: about.requests.length }) },
        ]}
        value={pane}
        onChange={setPane}
        style={styles.switch}
      />
      {pane === 'messages' ? conversation : <Traveller {...about} />}
    </Stack>
  );
}

export function DeskThreadScreen({ route: { params } }) {
  const { t } = useTranslation('concierge');
  const offline = useOffline();
  const [proposing, setProposing] = useState(false);
  const query = useDeskThread(params.id);
  if (!query.data) return <MissingRecord title={t('traveller')} query={query} />;
  const { thread, items } = query.data;
  return (
    <Screen
      wide
      scroll={false}
      title={thread.travellerName ?? t('traveller')}
      actions={
        <Button compact title={t('proposal.new')} disabled={offline} onPress={() => setProposing(true)} />
      }
    >
      <Panes {...query.data} />
      {proposing && <ProposalDialog thread={thread} items={items} onClose={() => setProposing(false)} />}
    </Screen>
  );
}

const styles = {
  panes: { flexDirection: 'row' },
  beside: { width: 420, flexGrow: 0 },
  switch: { marginHorizontal: GUTTER, marginTop: SPACE.sm },
  about: { padding: GUTTER, gap: SPACE.xl },
};
