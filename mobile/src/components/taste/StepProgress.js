import { View } from 'react-native';
import { useColors } from '../../theme';
import { Row } from '../ui';

/** A line in `total` parts, filled up to `step`, which counts from 1. */
export function StepProgress({ step, total, label }) {
  const colors = useColors();
  return (
    <Row
      gap="xs"
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={step}
    >
      {Array.from({ length: total }, (_, index) => (
        <View
          key={index}
          style={[styles.part, { backgroundColor: index < step ? colors.amber : colors.line }]}
        />
      ))}
    </Row>
  );
}

const styles = { part: { flex: 1, height: 3, borderRadius: 2 } };
