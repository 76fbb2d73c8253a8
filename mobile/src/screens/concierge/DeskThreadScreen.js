import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { api } from '../../api';
import { PalateSummary } from '../../components/taste/PalateSummary';
import { Timeline } from '../../components/trip/Timeline';
import { Button, Card, Loaded, Screen, Section, Stack, Text } from '../../components/ui';
import { GUTTER, SPACE, useIsDesk } from '../../theme';
import { Conversation, POLL_MS } from './Conversation';
import { ProposalDialog } from './ProposalDialog';

function Traveller({ items, profile }) {
  const { t } = useTranslation('concierge');
  return (
    <ScrollView
      tabIndex={0}
      style={useIsDesk() ? styles.beside : styles.above}
      contentContainerStyle={styles.about}
    >
      <Section title={t('itinerary')}>
        {items.length ? <Timeline items={items} /> : <Text color="softInk">{t('nothingPlanned')}</Text>}
      </Section>
      {profile && (
        <Card>
          <PalateSummary profile={profile} />
        </Card>
      )}
    </ScrollView>
  );
}

export function DeskThreadScreen({ route: { params } }) {
  const { t } = useTranslation('concierge');
  const sideBySide = useIsDesk();
  const [proposing, setProposing] = useState(false);
  const query = useQuery({
    queryKey: ['desk', params.id],
    queryFn: () => api.get(`/desk/threads/${params.id}`),
    refetchInterval: useIsFocused() && POLL_MS,
  });
  return (
    <Screen
      wide
      scroll={false}
      title={query.data?.thread.travellerName ?? t('traveller')}
      actions={<Button compact title={t('proposal.new')} onPress={() => setProposing(true)} />}
    >
      <Loaded query={query}>
        {({ thread, ...about }) => (
          <Stack grow style={sideBySide && styles.panes}>
            <Traveller {...about} />
            <Conversation thread={thread} />
            {proposing && <ProposalDialog thread={thread} onClose={() => setProposing(false)} />}
          </Stack>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = {
  panes: { flexDirection: 'row' },
  beside: { width: 380, flexGrow: 0 },
  above: { maxHeight: 190, flexGrow: 0 },
  about: { padding: GUTTER, gap: SPACE.lg },
};
