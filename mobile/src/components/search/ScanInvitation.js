import { useTranslation } from 'react-i18next';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { SPACE, useColors, WINE_COLORS } from '../../theme';
import { Button, Card, Row, Stack, Text } from '../ui';

const BOTTLE = 'M73 4h14v30c0 12 19 14 19 34v58a6 6 0 0 1-6 6H60a6 6 0 0 1-6-6V68c0-20 19-22 19-34z';
const VIEWFINDER =
  'M36 78V68a8 8 0 0 1 8-8h2M114 60h2a8 8 0 0 1 8 8v10M124 110v10a8 8 0 0 1-8 8h-2M46 128h-2a8 8 0 0 1-8-8v-10';

function BottleInFrame() {
  const colors = useColors();
  return (
    <Svg width={160} height={136} viewBox="0 0 160 136" aria-hidden>
      <Path d={BOTTLE} fill={WINE_COLORS.red} />
      <Rect x={72} y={2} width={16} height={18} rx={2} fill={colors.amber} />
      <Rect x={59} y={74} width={42} height={40} rx={3} fill={colors.inset} />
      <G fill="none" strokeLinecap="round">
        <Path d="M68 85h24M72 94h16M76 103h8" stroke={colors.softInk} strokeWidth={2.5} />
        <Path d={VIEWFINDER} stroke={colors.amber} strokeWidth={3.5} />
      </G>
    </Svg>
  );
}

export function ScanInvitation({ onTake, onChoose }) {
  const { t } = useTranslation('search');
  return (
    <Card contentStyle={styles.card}>
      <Stack gap="sm" style={styles.words}>
        <BottleInFrame />
        <Text variant="heading" level={2} centered>
          {t('invitation.title')}
        </Text>
        <Text color="softInk" centered>
          {t('invitation.message')}
        </Text>
      </Stack>
      <Row wrap style={styles.buttons}>
        <Button icon="camera" title={t('invitation.take')} onPress={onTake} style={styles.button} />
        <Button variant="secondary" title={t('invitation.choose')} onPress={onChoose} style={styles.button} />
      </Row>
    </Card>
  );
}

const styles = {
  card: { paddingTop: SPACE.xl, gap: SPACE.lg, alignItems: 'center' },
  words: { alignItems: 'center', maxWidth: 360 },
  buttons: { width: '100%', maxWidth: 400 },
  button: { flexGrow: 1 },
};
