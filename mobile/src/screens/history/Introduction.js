import { useTranslation } from 'react-i18next';
import { MAX_HISTORY_MB, MAX_HISTORY_ROWS } from '#core/wine/history.js';
import { RowCard, Stack, Text } from '../../components/ui';

export function Introduction() {
  const { t } = useTranslation('history');
  return (
    <Stack>
      <Text variant="title" level={2}>
        {t('intro.title')}
      </Text>
      <Text color="softInk">{t('intro.message')}</Text>
      <RowCard icon="wine-outline" title={t('intro.vivino')} caption={t('intro.vivinoHow')} />
      <RowCard icon="document-text-outline" title={t('intro.ours')} caption={t('intro.oursHow')} />
      <Text variant="caption" color="softInk">
        {t('intro.limits', { megabytes: MAX_HISTORY_MB, rows: MAX_HISTORY_ROWS })}
      </Text>
    </Stack>
  );
}
