import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../ui';

function Broken({ resetErrorBoundary }) {
  const { t } = useTranslation('home');
  return (
    <Notice tone="amber" message={t('sectionFailed')}>
      <Button compact variant="secondary" title={t('retry')} onPress={resetErrorBoundary} />
    </Notice>
  );
}

/** Keeps a fault in one section of Home from taking the others with it. */
export function Contained({ children }) {
  return <ErrorBoundary FallbackComponent={Broken}>{children}</ErrorBoundary>;
}
