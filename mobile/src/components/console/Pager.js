import { useTranslation } from 'react-i18next';
import { Button, Row, Text } from '../ui';

export function Pager({ page, hasMore, onChange }) {
  const { t } = useTranslation('console');
  if (page === 1 && !hasMore) return null;
  const turn = (step, name, disabled) => (
    <Button
      compact
      variant="secondary"
      title={t(name)}
      disabled={disabled}
      onPress={() => onChange(page + step)}
    />
  );
  return (
    <Row spread wrap>
      {turn(-1, 'pager.previous', page === 1)}
      <Text variant="label" color="softInk" tabular aria-live="polite">
        {t('pager.page', { page })}
      </Text>
      {turn(1, 'pager.next', !hasMore)}
    </Row>
  );
}
