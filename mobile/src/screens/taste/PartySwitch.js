import { useNavigation, useRoute } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Row, Segments, Stack, Text } from '../../components/ui';
import { joinWords } from '../../lib/words';
import { setTogether, useCompanions, useParty } from '../../data/companions';

/**
 * Chooses for me or for the group. With nobody coming, "Us" leads to adding someone.
 * When `named`, it says who the group is.
 */
export const PartySwitch = memo(function PartySwitch({ named }) {
  const { t } = useTranslation('taste');
  const navigation = useNavigation();
  const route = useRoute();
  const party = useParty();
  const isGroup = party.length > 0;
  const hasCompany = useCompanions().some(({ coming }) => coming);

  const openCompanions = () => navigation.navigate('Companions', { from: route.name });
  const choose = (together) => {
    setTogether(together);
    if (together && !hasCompany) openCompanions();
  };

  return (
    <Row gap="none">
      <Segments
        label={t('group.switch')}
        value={isGroup}
        onChange={choose}
        options={[
          { value: false, title: t('group.me') },
          { value: true, title: t('group.us') },
        ]}
      />
      <IconButton
        icon="people-outline"
        color="softInk"
        label={t('titles.companions')}
        onPress={openCompanions}
      />
      {named && isGroup && (
        <Stack grow>
          <Text variant="caption" color="softInk" numberOfLines={2} maxFontSizeMultiplier={1.2}>
            {t('group.with', { names: joinWords(party.map(({ name }) => name)) })}
          </Text>
        </Stack>
      )}
    </Row>
  );
});
