import * as Linking from 'expo-linking';
import { useDeferredValue, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_TYPED } from '#core/schemas/search.js';
import { searchLabel } from '#core/search/label.js';
import { legibleText } from '#core/search/labelWords.js';
import { typedIndex } from '#core/search/typed.js';
import { ScanCard } from '../../components/search/ScanCard';
import { ScanInvitation } from '../../components/search/ScanInvitation';
import { Button, Field, IconButton, Loaded, Notice, Row, Screen, Section, Stack } from '../../components/ui';
import { getCatalog, useCatalogQuery } from '../../data/catalog';
import { useMyRatings } from '../../data/ratings';
import { RADIUS, SPACE, themedStyles } from '../../theme';
import { LabelResults, TypedResults, WineList } from './Results';
import { useLabelScan } from './useLabelScan';

const RECENT_COUNT = 3;
const INDEX_DELAY_MS = 300;

function RecentlyRated({ catalog }) {
  const { t } = useTranslation('search');
  const wines = useMyRatings()
    .flatMap((rating) => catalog.wineById.get(rating.wineId) ?? rating.wine ?? [])
    .slice(0, RECENT_COUNT);
  return (
    wines.length > 0 && (
      <Section minor title={t('recent')}>
        <WineList wines={wines} />
      </Section>
    )
  );
}

export function SearchScreen() {
  const { t } = useTranslation('search');
  const styles = useStyles();
  const catalogQuery = useCatalogQuery();
  const [typed, setTyped] = useState('');
  const sought = useDeferredValue(typed).trim();

  const { scan, cameraDenied, takePhoto, choosePhoto, correct, dismiss } = useLabelScan((text) => {
    const catalog = getCatalog();
    const matched = catalog && searchLabel(catalog, text).wines.length > 0;
    setTyped(matched ? '' : legibleText(text).slice(0, MAX_TYPED));
  });
  const type = (text) => {
    dismiss();
    setTyped(text);
  };
  const correctScan = (text) => {
    correct(text);
    setTyped('');
  };

  // Built between the screen's opening and the first keystroke, so that neither waits for it.
  useEffect(() => {
    const timer = setTimeout(() => catalogQuery.data && typedIndex(catalogQuery.data), INDEX_DELAY_MS);
    return () => clearTimeout(timer);
  }, [catalogQuery.data]);

  const showsScan = scan && scan.stage !== 'failed';
  const results = (catalog) => {
    if (showsScan)
      return scan.stage === 'read' && <LabelResults catalog={catalog} text={scan.text} onRetry={takePhoto} />;
    return sought ? <TypedResults catalog={catalog} text={sought} /> : <RecentlyRated catalog={catalog} />;
  };

  return (
    <Screen title={t('title')}>
      <Stack gap="lg">
        <Row>
          <Field
            hideLabel
            icon="search"
            label={t('field')}
            placeholder={t('placeholder')}
            value={typed}
            onChangeText={type}
            maxLength={MAX_TYPED}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            end={
              Boolean(typed) && (
                <IconButton
                  icon="close-circle"
                  color="faintInk"
                  size={20}
                  label={t('clear')}
                  onPress={() => type('')}
                  style={styles.clear}
                />
              )
            }
            style={styles.field}
          />
          {!cameraDenied && (
            <IconButton
              icon="camera"
              color="onAmber"
              label={t('camera')}
              onPress={takePhoto}
              style={styles.camera}
            />
          )}
        </Row>
        {cameraDenied && (
          <Notice tone="amber" title={t('denied.title')} message={t('denied.message')}>
            <Button
              compact
              variant="secondary"
              title={t('denied.settings')}
              onPress={() => Linking.openSettings()}
            />
          </Notice>
        )}
        {scan?.stage === 'failed' && (
          <Notice tone="danger" title={t('failed.title')} message={t('failed.message')} />
        )}
        {showsScan && <ScanCard scan={scan} onCorrect={correctScan} onDismiss={() => type('')} />}
        {!showsScan && !sought && !cameraDenied && (
          <ScanInvitation onTake={takePhoto} onChoose={choosePhoto} />
        )}
        <Loaded query={catalogQuery} shape="row">
          {results}
        </Loaded>
      </Stack>
    </Screen>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  field: { flex: 1 },
  clear: { marginRight: -SPACE.md },
  camera: { width: 52, height: 52, borderRadius: RADIUS.control, backgroundColor: colors.amber },
}));
