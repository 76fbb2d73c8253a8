import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui';

/** Ends one of the desk's lists while `hidden` of its rows are not shown. */
export function ShowMore({ list, hidden, ...props }) {
  const { t } = useTranslation('concierge');
  if (hidden <= 0) return null;
  return <Button variant="secondary" title={t(`showMore.${list}`, { count: hidden })} {...props} />;
}
