import { SPACE } from '../../theme';
import { Card, IconTile, Row, Text } from '../ui';

/** Answers as tiles, two or more to a row. `options` is [{ value, title, icon }]. */
export function GuideTiles({ options, onChoose }) {
  return (
    <Row wrap style={styles.grid}>
      {options.map(({ value, title, icon }) => (
        <Card key={value} onPress={() => onChoose(value)} style={styles.tile}>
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
  tile: { flexBasis: '45%', flexGrow: 1, flexDirection: 'row', alignItems: 'center', padding: SPACE.md },
  title: { flex: 1 },
};
