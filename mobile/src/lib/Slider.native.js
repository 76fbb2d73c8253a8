import CommunitySlider from '@react-native-community/slider';

/** A slider over whole numbers. `valueText` is what a screen reader says for the value. */
export function Slider({ label, value, valueText, least, most, colour, trackColour, onChange }) {
  return (
    <CommunitySlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      value={value}
      minimumValue={least}
      maximumValue={most}
      step={1}
      tapToSeek
      thumbTintColor={colour}
      minimumTrackTintColor={colour}
      maximumTrackTintColor={trackColour}
      onValueChange={onChange}
      onSlidingComplete={onChange}
      style={styles.slider}
    />
  );
}

const styles = { slider: { height: 44 } };
