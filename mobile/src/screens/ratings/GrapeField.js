import { useTranslation } from 'react-i18next';
import { useWatch } from 'react-hook-form';
import { createFinder } from '#core/search/finder.js';
import { findVarietal, VARIETALS } from '#core/taste/varietals.js';
import { Chip, FormField, Row, Stack } from '../../components/ui';

const MAX_SUGGESTIONS = 5;
const COMMON = ['Cabernet Sauvignon', 'Chardonnay', 'Pinot Noir', 'Sauvignon Blanc', 'Red Blend'].map(
  findVarietal,
);

const findGrapes = createFinder(VARIETALS, ({ name, aliases }) => [name, ...aliases]);

/** A grape as typed, with the listed ones that it could be, since only those give a match. */
export function GrapeField({ control, onChoose, ...props }) {
  const { t } = useTranslation('ratings');
  const typed = useWatch({ control, name: 'varietal' }).trim();
  const grape = findVarietal(typed);
  const suggestions = (typed ? findGrapes(typed) : COMMON).filter(() => !grape).slice(0, MAX_SUGGESTIONS);
  const isUnknown = typed && !grape && !suggestions.length;
  return (
    <Stack gap="xs">
      <FormField
        control={control}
        name="varietal"
        label={t('keep.varietal')}
        hint={t(isUnknown ? 'keep.unknownVarietal' : 'keep.varietalHint')}
        {...props}
      />
      {suggestions.length > 0 && (
        <Row wrap role="group" aria-label={t('keep.suggestions')} style={styles.chips}>
          {suggestions.map(({ name }) => (
            <Chip key={name} role="button" title={name} onPress={() => onChoose(name)} />
          ))}
        </Row>
      )}
    </Stack>
  );
}

const styles = { chips: { rowGap: 0 } };
