import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton, Row, Segments } from '../../components/ui';
import { setTogether, useCompanions, useParty } from '../../stores/companions';
import { useUser } from '../../stores/session';

/** Chooses for me or for the group. With nobody coming, "Us" leads to adding someone. Nothing for a guest. */
export function PartySwitch() {
  const { t } = useTranslation('taste');
  const navigation = useNavigation();
  const route = useRoute();
  const user = useUser();
  const isGroup = useParty().length > 0;
  const hasCompany = useCompanions(({ companions }) => companions.some(({ coming }) => coming));
  if (!user) return null;

  const openCompanions = () => navigation.navigate('Companions', { from: route.name });
  const choose = (together) => {
    setTogether(together);
    if (together && !hasCompany) openCompanions();
  };

  return (
    <Row gap="none">
      {isGroup && (
        <IconButton icon="people-outline" label={t('titles.companions')} onPress={openCompanions} />
      )}
      <Segments
        label={t('group.switch')}
        value={isGroup}
        onChange={choose}
        options={[
          { value: false, title: t('group.me') },
          { value: true, title: t('group.us') },
        ]}
      />
    </Row>
  );
}
