import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api';
import { Pager } from '../../components/console/Pager';
import { Table } from '../../components/console/Table';
import { Loaded, Placeholder, Section } from '../../components/ui';
import { formatMoment, formatMoney, joinFacts } from '../../lib/format';
import { useOpenEditor } from './records';

const EDITABLE = ['providers', 'wines', 'offerings'];

function wordsOf(t, { path, change }) {
  if (!change) return t('log.other', { context: path.split('/')[1], path });
  const { action, kind, name, fields = [], start, reference, references, amount, refund } = change;
  const labels = fields.map((field) =>
    t([`log.field.${field}`, `console:field.${field}.label`], { defaultValue: field }),
  );
  return joinFacts(
    t(`log.${action}`, { context: kind, name, reference }),
    start && formatMoment(start),
    [...new Set(labels)].join(', '),
    references?.join(', '),
    amount && formatMoney(amount),
    refund && t('log.refund', { total: formatMoney(refund) }),
  );
}

export function StaffLog({ onTurn }) {
  const { t } = useTranslation('concierge');
  const openEditor = useOpenEditor();
  const [page, setPage] = useState(1);
  const log = useQuery({
    queryKey: ['console', 'log', page],
    queryFn: () => api.get('/console/log', { page }),
    gcTime: 0,
  });

  const rowOf = (entry) => {
    const { id, at, displayName, email, change } = entry;
    return {
      id,
      cells: [wordsOf(t, entry), displayName || email || t('log.formerStaff'), formatMoment(at)],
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
