import { SPACE, useIsCramped } from '../../theme';
import { Card, IconTile, Row, Text } from '../ui';

/** Answers as tiles, two to a row where they fit. `options` is [{ value, title, icon }]. */
export function GuideTiles({ options, onChoose }) {
  const flexBasis = useIsCramped() ? '100%' : '45%';
  return (
    <Row wrap style={styles.grid}>
      {options.map(({ value, title, icon }) => (
        <Card
          key={value}
          onPress={() => onChoose(value)}
          style={{ flexGrow: 1, flexBasis }}
          contentStyle={styles.tile}
        >
          <IconTile icon={icon} size={36} />
          <Text variant="label" style={styles.title}>
            {title}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = {
  grid: { alignItems: 'stretch' },
  tile: { flexDirection: 'row', alignItems: 'center', padding: SPACE.md },
  title: { flex: 1 },
};
