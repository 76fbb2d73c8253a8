import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, themedStyles } from '../../theme';
import { IconButton, Row, Stack, Text } from '../ui';

export function Identity({ user, onRename }) {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const [initial] = user.displayName ?? user.email;
  return (
    <Row gap="lg">
      <View aria-hidden style={styles.monogram}>
        <Text variant="title" color="onAmber" maxFontSizeMultiplier={1.3}>
          {initial.toUpperCase()}
        </Text>
      </View>
      <Stack grow gap="none">
        <Text variant="heading">{user.displayName ?? t('name.missing')}</Text>
        <Text color="softInk" numberOfLines={1}>
          {user.email}
        </Text>
      </Stack>
      <IconButton icon="pencil" size={18} color="softInk" label={t('name.change')} onPress={onRename} />
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  monogram: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.amber,
  },
}));
