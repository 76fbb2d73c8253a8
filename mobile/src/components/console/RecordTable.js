import { useTranslation } from 'react-i18next';
import { formatPrice } from '../../lib/format';
import { Tag } from '../ui';
import { Table } from './Table';

// What follows the name in each kind's row.
const COLUMNS = {
  providers: {
    address: (row) => row.addressLine,
    town: (row) => row.town,
  },
  wines: {
    producer: (row) => row.producer,
    varietal: (row) => row.varietal,
  },
  offerings: {
    provider: (row) => row.providerName,
    price: formatPrice,
  },
};

const STATE_TONES = { awaitingPin: 'info', hidden: 'info', archived: 'neutral' };

function Tags({ kind, row }) {
  const { t } = useTranslation('console');
  return (
    <>
      {kind === 'providers' && row.type !== 'winery' && <Tag title={t(`type.${row.type}`)} />}
      {row.isPartner && <Tag tone="amber" title={t('partner')} />}
      {row.exclusive && <Tag tone="amber" title={t('exclusive')} />}
      {row.state !== 'live' && <Tag tone={STATE_TONES[row.state]} title={t(`state.${row.state}`)} />}
    </>
  );
}

/** `ofOneProvider` leaves out the column that would name it on every row. */
export function RecordTable({ kind, rows, onOpen, narrow, ofOneProvider }) {
  const { t } = useTranslation('console');
  const columns = Object.entries(COLUMNS[kind]).slice(ofOneProvider ? 1 : 0);
  return (
    <Table
      narrow={narrow}
      label={t(`section.${kind}`)}
      headings={['name', ...columns.map(([column]) => column)].map((column) => t(`column.${column}`))}
      rows={rows.map((row) => ({
        id: row.id,
        cells: [row.name, ...columns.map(([, cellOf]) => cellOf(row))],
        tags: <Tags kind={kind} row={row} />,
        onPress: () => onOpen(row),
      }))}
    />
  );
}
