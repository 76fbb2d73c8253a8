import { useTranslation } from 'react-i18next';
import { WineCard } from '../catalog/cards';
import { Section, Text } from '../ui';
import { forWhom } from './wording';

/** What each of a group would drink at a winery; nothing for any other match. */
export function GroupPours({ match }) {
  const { t } = useTranslation('taste');
  if (!match?.pours) return null;
  return (
    <Section title={t('group.poursTitle')} subtitle={t('group.poursNote')}>
      {match.pours.map(({ id, name, wine, score, band }) => (
        <WineCard
          key={id}
          wine={wine}
          match={{ score, band }}
          caption={
            <Text variant="label" color="softInk">
              {forWhom(name)}
            </Text>
          }
        />
      ))}
    </Section>
  );
}
