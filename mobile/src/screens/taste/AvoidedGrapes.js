import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { groupBy } from '#core/collections.js';
import { MAX_AVOIDED_VARIETALS } from '#core/schemas/taste.js';
import { AnswerRow } from '../../components/taste/AnswerRow';
import { Card, ChipGroup, Section } from '../../components/ui';
import { useCatalog } from '../../data/catalog';
import { joinWords } from '../../lib/words';
import { PalateDialog } from './PalateDialog';

/** The catalog's grapes, commonest first, and then any avoided one that it no longer has. */
function grapesAmong(wines, avoided) {
  const listed = [...groupBy(wines, (wine) => wine.varietal)].sort(([, a], [, b]) => b.length - a.length);
  return [...new Set([...listed.map(([varietal]) => varietal), ...avoided])];
}

function GrapesDialog({ avoided, onClose }) {
  const { t } = useTranslation('match');
  const wines = useCatalog()?.wines ?? [];
  // Only the taps are kept, so that a grape added meanwhile on another device stays.
  const [taps, setTaps] = useState({});
  const grapes = grapesAmong(wines, avoided);
  const isChosen = (grape) => taps[grape] ?? avoided.includes(grape);
  const chosen = grapes.filter(isChosen);

  function choose(next) {
    const tapped = grapes.find((grape) => next.includes(grape) !== isChosen(grape));
    setTaps({ ...taps, [tapped]: !isChosen(tapped) });
  }

  const isFull = chosen.length >= MAX_AVOIDED_VARIETALS;
  return (
    <PalateDialog
      title={t('avoid.title')}
      changes={{ avoidedVarietals: chosen }}
      saved={t('avoid.saved')}
      onClose={onClose}
    >
      <ChipGroup
        multiple
        label={t('avoid.choose')}
        options={grapes.map((grape) => ({
          value: grape,
          title: grape,
          disabled: isFull && !isChosen(grape),
        }))}
        value={chosen}
        onChange={choose}
      />
    </PalateDialog>
  );
}

export function AvoidedGrapes({ profile }) {
  const { t } = useTranslation('match');
  const [editing, setEditing] = useState(false);
  const avoided = profile?.avoidedVarietals ?? [];
  return (
    <Section title={t('avoid.title')} subtitle={t('avoid.note')}>
      <Card flush>
        <AnswerRow
          first
          name={t('avoid.row')}
          answer={joinWords(avoided) || t('avoid.none')}
          onPress={() => setEditing(true)}
        />
      </Card>
      {editing && <GrapesDialog avoided={avoided} onClose={() => setEditing(false)} />}
    </Section>
  );
}
