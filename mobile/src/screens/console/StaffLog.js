import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api';
import { Pager } from '../../components/console/Pager';
import { Table } from '../../components/console/Table';
import { Loaded, Placeholder, Section } from '../../components/ui';
import { formatMoment } from '../../lib/format';
import { useOpenEditor } from './records';

// What is logged besides catalog edits. Anything else is shown as its request.
const NAMED_WRITE = /\/(photos|confirm|decline|cancel)\b/;

export function StaffLog({ onTurn }) {
  const { t } = useTranslation('console');
  const openEditor = useOpenEditor();
  const [page, setPage] = useState(1);
  const log = useQuery({
    queryKey: ['console', 'log', page],
    queryFn: () => api.get('/console/log', { page }),
    gcTime: 0,
  });

  const rowOf = ({ id, at, method, path, displayName, email, change }) => ({
    id,
    cells: [
      change
        ? t(`log.${change.action}`, { name: change.name })
        : t('log.other', { context: NAMED_WRITE.exec(path)?.[1], method, path }),
      displayName || email || t('log.formerStaff'),
      formatMoment(at),
    ],
    onPress: change && (() => openEditor(change.kind, change.id)),
  });
  const turnTo = (next) => {
    setPage(next);
    onTurn();
  };

  return (
    <Section title={t('section.log')} subtitle={t('log.about')}>
      <Loaded query={log}>
        {({ entries, hasMore }) =>
          entries.length ? (
            <>
              <Table
                label={t('section.log')}
                headings={['what', 'who', 'when'].map((column) => t(`column.${column}`))}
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
