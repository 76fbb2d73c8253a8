import { View } from 'react-native';
import { RADIUS } from '../../theme';
import { ProviderArt } from '../catalog/ProviderArt';
import { Screen, Stack, Text } from '../ui';

const VALLEY = { id: 'welcome', type: 'balloon' };

/** One step of signing in: a heading, the step's fields, and its buttons pinned below. */
export function SignInPage({ title, message, illustrated, footer, children }) {
  return (
    <Screen
      modal
      footer={
        <Stack gap="xs" style={styles.column}>
          {footer}
        </Stack>
      }
    >
      <Stack gap="xl" style={styles.column}>
        {illustrated && (
          <View style={styles.picture}>
            <ProviderArt provider={VALLEY} />
          </View>
        )}
        <Stack gap="sm">
          <Text variant="title" level={1}>
            {title}
          </Text>
          <Text color="softInk">{message}</Text>
        </Stack>
        <Stack gap="lg">{children}</Stack>
      </Stack>
    </Screen>
  );
}

const styles = {
  column: { width: '100%', maxWidth: 440, alignSelf: 'center' },
  picture: { height: 170, borderRadius: RADIUS.card, overflow: 'hidden' },
};
