import { useTranslation } from 'react-i18next';
import { TasterBadges } from '../match/MatchLine';
import { Card, Section } from '../ui';

/** How one wine suits each of a group. `match` is the group's match for it. */
export function GroupVerdict({ match: { tasters, reason } }) {
  const { t } = useTranslation('match');
  return (
    <Section title={t('group.title')} subtitle={t(reason.key, reason.values)}>
      <Card>
        <TasterBadges tasters={tasters} />
      </Card>
    </Section>
  );
}
