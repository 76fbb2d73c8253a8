import CommunitySlider from '@react-native-community/slider';

/** A slider over whole numbers. `valueText` is what a screen reader says for the value. */
export function Slider({ label, value, valueText, min, max, color, trackColor, onChange }) {
  return (
    <CommunitySlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={1}
      tapToSeek
      thumbTintColor={color}
      minimumTrackTintColor={color}
      maximumTrackTintColor={trackColor}
      onValueChange={onChange}
      onSlidingComplete={onChange}
      style={styles.slider}
    />
  );
}

const styles = { slider: { height: 44 } };
