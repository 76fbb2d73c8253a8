import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PROVIDER_TYPES } from '#core/catalog/vocabulary.js';
import { Pager } from '../../components/console/Pager';
import { RecordTable } from '../../components/console/RecordTable';
import { Button, Card, ChipGroup, Field, Loaded, Placeholder, Section } from '../../components/ui';
import { NEW, useOpenEditor, useRecordSearch } from './records';

const UNFILTERED = { q: '', state: undefined, type: undefined, page: 1 };
const STATES = {
  providers: ['awaitingPin', 'archived'],
  offerings: ['hidden', 'archived'],
  wines: ['archived'],
};

function Filters({ kind, filters, counts, onChange }) {
  const { t } = useTranslation('console');
  const stateTitle = (state) => t('counted', { title: t(`state.${state}`), number: counts?.[state] ?? 0 });
  return (
    <Card>
      <Field
        hideLabel
        icon="search"
        label={t(`find.${kind}`)}
        placeholder={t(`find.${kind}`)}
        autoCorrect={false}
        maxLength={200}
        value={filters.q}
        onChangeText={(q) => onChange({ q })}
      />
      <ChipGroup
        label={t('show')}
        options={[
          { title: t('state.current') },
          ...STATES[kind].map((value) => ({ value, title: stateTitle(value) })),
        ]}
        value={filters.state}
        onChange={(state) => onChange({ state })}
      />
      {kind !== 'wines' && (
        <ChipGroup
          label={t('field.type.label')}
          options={[
            { title: t('type.any') },
            ...PROVIDER_TYPES.map((value) => ({ value, title: t(`type.${value}`) })),
          ]}
          value={filters.type}
          onChange={(type) => onChange({ type })}
        />
      )}
    </Card>
  );
}

export function RecordList({ kind, onTurn }) {
  const { t } = useTranslation('console');
  const openEditor = useOpenEditor();
  const [filters, setFilters] = useState(UNFILTERED);
  const search = useRecordSearch(kind, filters);
  const isFiltered = Boolean(filters.q || filters.state || filters.type || filters.page > 1);
  const turnTo = (page) => {
    setFilters({ ...filters, page });
    onTurn();
  };

  return (
    <Section
      title={t(`section.${kind}`)}
      subtitle={search.data && t('found', { count: search.data.total })}
      action={<Button compact icon="add" title={t(`new.${kind}`)} onPress={() => openEditor(kind, NEW)} />}
    >
      <Filters
        kind={kind}
        filters={filters}
        counts={search.data?.counts}
        onChange={(change) => setFilters({ ...filters, ...change, page: 1 })}
      />
      <Loaded query={search}>
        {({ rows, hasMore }) =>
          rows.length ? (
            <>
              <RecordTable kind={kind} rows={rows} onOpen={({ id }) => openEditor(kind, id)} />
              <Pager page={filters.page} hasMore={hasMore} onChange={turnTo} />
            </>
          ) : (
            <Placeholder
              icon="search-outline"
              {...t(isFiltered ? 'noMatch' : 'noRecords', { returnObjects: true })}
            >
              {isFiltered && (
                <Button
                  variant="secondary"
                  title={t('clearFilters')}
                  onPress={() => setFilters(UNFILTERED)}
                />
              )}
            </Placeholder>
          )
        }
      </Loaded>
    </Section>
  );
}
