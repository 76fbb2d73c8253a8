import { useTranslation } from 'react-i18next';
import { MatchLine } from '../match/MatchLine';
import { Card, Row, Section, Text } from '../ui';
import { forWhom } from './wording';

/** How one wine suits each of a group. `match` is the group's match for it. */
export function GroupVerdict({ match: { pours, reason } }) {
  const { t } = useTranslation('wine');
  return (
    <Section title={t('forGroup')} subtitle={t(reason.key, reason.values)}>
      <Card role="list">
        {pours.map(({ id, name, band }) => (
          <Row key={id} spread wrap accessible role="listitem">
            <Text>{forWhom(name)}</Text>
            <MatchLine match={{ band }} />
          </Row>
        ))}
      </Card>
    </Section>
  );
}
