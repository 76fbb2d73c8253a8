// What importing a file will do: the ratings that it adds, and every row that it leaves out.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { wineTitle } from '#core/catalog/catalog.js';
import { SKIP_CODES, WARNING_CODES } from '#core/wine/history.js';
import { Button, Card, FoldingRow, Notice, Section, Stack, Text } from '../../components/ui';
import { Figure, FigureStrip } from '../../components/wine/FigureStrip';
import { Stars } from '../../components/wine/Stars';
import { joinFacts } from '../../lib/format';

const PAGE_LENGTH = 100;
// The server's words add something only for these.
const EXPLAINED = ['unreadable', 'repeated', 'date_unclear'];

/** A card that lists the `first` few entries, and more on request. `name` says of what, to a screen reader. */
function Entries({ entries, first, name, children: draw }) {
  const { t } = useTranslation('history');
  const [shown, setShown] = useState(first);
  const more = t('preview.more', { count: Math.min(PAGE_LENGTH, entries.length - shown) });
  return (
    <Card>
      {entries.slice(0, shown).map(draw)}
      {shown < entries.length && (
        <Button
          compact
          variant="quiet"
          title={more}
          label={joinFacts(more, name)}
          onPress={() => setShown(shown + PAGE_LENGTH)}
        />
      )}
    </Card>
  );
}

function Entry({ title, caption, children }) {
  return (
    <FoldingRow gap="md">
      <Stack grow gap="none">
        <Text variant="strong">{title}</Text>
        <Text variant="caption" color="softInk">
          {caption}
        </Text>
      </Stack>
      {children}
    </FoldingRow>
  );
}

function Remarks({ code, remarks }) {
  const { t } = useTranslation('history');
  const entries = remarks.filter((remark) => remark.code === code);
  if (!entries.length) return null;
  const name = t(`remark.${code}`, { count: entries.length });
  return (
    <Section minor title={name} subtitle={t(`remarkWhy.${code}`)}>
      <Entries entries={entries} first={2} name={name}>
        {({ line, title, why }) => (
          <Entry
            key={line}
            title={title || t('preview.noName')}
            caption={t(EXPLAINED.includes(code) ? 'preview.lineWhy' : 'preview.line', { line, why })}
          />
        )}
      </Entries>
    </Section>
  );
}

export function Preview({ preview }) {
  const { t } = useTranslation('history');
  const { ratings, skipped, warnings } = preview;
  const title = t('preview.adds', { count: ratings.length });
  const figure = (name, count) => <Figure value={t('number', { count })} caption={t(`preview.${name}`)} />;
  return (
    <>
      <Stack>
        <FigureStrip>
          {figure('listed', preview.listed)}
          {figure('private', preview.private)}
          {figure('skipped', skipped.length)}
        </FigureStrip>
        {ratings.length > 0 ? (
          <Text color="softInk">{t('preview.message')}</Text>
        ) : (
          <Notice title={t('preview.nothing')} message={t('preview.nothingWhy')} />
        )}
      </Stack>
      {ratings.length > 0 && (
        <Section
          title={title}
          subtitle={t('preview.withGrape', { count: ratings.filter(({ wine }) => wine.varietal).length })}
        >
          <Entries entries={ratings} first={4} name={title}>
            {({ line, wine, stars }) => (
              <Entry
                key={line}
                title={wineTitle(wine)}
                caption={joinFacts(wine.producer, wine.varietal ?? t('preview.noGrape'))}
              >
                <Stars value={stars} />
              </Entry>
            )}
          </Entries>
        </Section>
      )}
      {WARNING_CODES.map((code) => (
        <Remarks key={code} code={code} remarks={warnings} />
      ))}
      {skipped.length > 0 && (
        <Section title={t('preview.skips', { count: skipped.length })}>
          {SKIP_CODES.map((code) => (
            <Remarks key={code} code={code} remarks={skipped} />
          ))}
        </Section>
      )}
    </>
  );
}
