import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pager } from '../../components/console/Pager';
import { Table } from '../../components/console/Table';
import { Loaded, Placeholder, Section, Text } from '../../components/ui';
import { formatMoment, formatMoney, joinFacts } from '../../lib/format';
import { useOpenEditor } from './records';
import { useStaffLog } from '../../data/console';

const EDITABLE = ['providers', 'wines', 'offerings'];

function titleOf(t, { path, change }) {
  if (!change) return t('log.other', { context: path.split('/')[1], path });
  return t(`log.${change.action}`, { context: change.kind, name: change.name });
}

function Particulars({ change: { fields = [], start, reference, references, amount, refund } }) {
  const { t } = useTranslation('concierge');
  const labels = fields.map((field) =>
    t([`log.field.${field}`, `console:field.${field}.label`], { defaultValue: field }),
  );
  const facts = joinFacts(
    start && formatMoment(start),
    [...new Set(labels)].join(', '),
    reference ?? references?.join(', '),
    amount && formatMoney(amount),
    refund && t('log.refund', { total: formatMoney(refund) }),
  );
  return facts ? (
    <Text variant="caption" style={styles.particulars}>
      {facts}
    </Text>
  ) : null;
}

export function StaffLog({ onTurn }) {
  const { t } = useTranslation('concierge');
  const openEditor = useOpenEditor();
  const [page, setPage] = useState(1);
  const log = useStaffLog(page);

  const rowOf = (entry) => {
    const { id, at, displayName, email, change } = entry;
    return {
      id,
      cells: [titleOf(t, entry), displayName || email || t('log.formerStaff'), formatMoment(at)],
      tags: change && <Particulars change={change} />,
      onPress: EDITABLE.includes(change?.kind) ? () => openEditor(change.kind, change.id) : undefined,
    };
  };
  const turnTo = (next) => {
    setPage(next);
    onTurn();
  };

  return (
    <Section title={t('console:section.log')} subtitle={t('log.about')}>
      <Loaded query={log}>
        {({ entries, hasMore }) =>
          entries.length ? (
            <>
              <Table
                label={t('console:section.log')}
                headings={['what', 'who', 'when'].map((column) => t(`console:column.${column}`))}
                rows={entries.map(rowOf)}
              />
              <Pager page={page} hasMore={hasMore} onChange={turnTo} />
            </>
          ) : (
            <Placeholder icon="time-outline" title={t('log.empty.title')} message={t('log.empty.message')} />
          )
        }
      </Loaded>
    </Section>
  );
}

const styles = { particulars: { width: '100%' } };
