import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../lib/announce';
import { SPACE } from '../../theme';
import { Button } from './Button';
import { IconTile } from './Card';
import { Skeleton } from './Skeleton';
import { Stack } from './Stack';
import { Text } from './Text';

/** Shown in place of content: says why there is none, and what to do next. Children are its buttons. */
export function Placeholder({ icon, title, message, children }) {
  return (
    <Stack style={styles.placeholder}>
      <IconTile icon={icon} size={68} />
      <Text variant="heading" level={2} centered>
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="softInk" centered>
          {message}
        </Text>
      )}
      {children && (
        <Stack gap="sm" style={styles.buttons}>
          {children}
        </Stack>
      )}
    </Stack>
  );
}

/** Draws a query: its data if there is any, even stale; else its failure, with a retry; else a skeleton. */
export function Loaded({ query, shape, children }) {
  const { t } = useTranslation();
  useAnnouncement(query.data === undefined && query.error?.message);
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <Skeleton shape={shape} />;

  const offline = query.error.code === 'unreachable';
  return (
    <Placeholder
      icon={offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={t(offline ? 'needsConnection' : 'couldNotLoad')}
      message={query.error.message}
    >
      <Button variant="secondary" title={t('retry')} onPress={() => query.refetch()} />
    </Placeholder>
  );
}

const styles = {
  buttons: { minWidth: 180, maxWidth: '100%', marginTop: SPACE.sm },
  placeholder: {
    alignItems: 'center',
    alignSelf: 'center',
    maxWidth: 380,
    paddingVertical: SPACE.xxl,
    paddingHorizontal: SPACE.lg,
  },
};
