import { useTranslation } from 'react-i18next';
import { groupBy } from '#core/collections.js';
import { Button, Card, Row, Section, Stack, Text } from '../../components/ui';
import { useMyRatings } from '../../data/ratings';
import { UndoButton } from './UndoButton';

/** The imports that can still be undone: those with a rating that has not been edited since. */
export function EarlierImports({ onShowPalate }) {
  const { t } = useTranslation('history');
  const imported = useMyRatings().filter(({ importId, unsent }) => importId && !unsent);
  if (!imported.length) return null;
  return (
    <Section title={t('earlier.title')} subtitle={t('earlier.caption')}>
      {[...groupBy(imported, ({ importId }) => importId)].map(([importId, [{ wine }, ...rest]]) => (
        <Card key={importId}>
          <Row wrap spread>
            <Stack gap="none" style={styles.words}>
              <Text variant="strong">{t('ratings', { count: rest.length + 1 })}</Text>
              <Text variant="caption" color="softInk">
                {t('earlier.latest', wine)}
              </Text>
            </Stack>
            <UndoButton importId={importId} />
          </Row>
        </Card>
      ))}
      <Button variant="quiet" title={t('earlier.palate')} onPress={onShowPalate} />
    </Section>
  );
}

const styles = { words: { flexGrow: 1, flexShrink: 1, flexBasis: 160 } };
