import { useId } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { TextInput as PaperInput } from 'react-native-paper';
import { scaledText } from '../../lib/fontScale';
import { MAX_FONT_SCALE, RADIUS, SPACE, themedStyles, TYPE, useColors, useTextScale } from '../../theme';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';

const MULTILINE_HEIGHT = 92;

/** A labeled text input, with its hint or error below and an optional `icon` and `end` inside. */
export function Field({ label, hideLabel, hint, error, icon, end, style, inputStyle, ...input }) {
  const styles = useStyles();
  const colors = useColors();
  const scale = useTextScale();
  const noteId = useId();
  const note = error || hint;
  const text = [
    styles.input,
    input.multiline && [styles.multiline, { minHeight: MULTILINE_HEIGHT * scale }],
    inputStyle,
  ];
  return (
    <Stack style={[styles.field, style]}>
      {!hideLabel && (
        <Text variant="label" color="softInk" aria-hidden>
          {label}
        </Text>
      )}
      <PaperInput
        dense
        mode="outlined"
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={note ? noteId : undefined}
        error={Boolean(error)}
        activeOutlineColor={colors.amber}
        outlineStyle={styles.outline}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        render={(props) => (
          <Row style={styles.box}>
            {icon && <Icon name={icon} color="faintInk" />}
            <TextInput {...props} placeholderTextColor={colors.faintInk} style={scaledText(text, scale)} />
            {end}
          </Row>
        )}
        {...input}
      />
      {Boolean(note) && (
        <Text
          id={noteId}
          variant="caption"
          color={error ? 'dangerInk' : 'faintInk'}
          role={error ? 'alert' : undefined}
        >
          {note}
        </Text>
      )}
    </Stack>
  );
}

/** A Field bound to react-hook-form. `problem` is what to say when the schema refuses the value. */
export function FormField({ control, name, problem, onChangeText, onBlur, ...props }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const { error } = fieldState;
  return (
    <Field
      ref={ref}
      value={String(value ?? '')}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      onBlur={() => {
        field.onBlur();
        onBlur?.();
      }}
      error={error && (error.type === 'server' ? error.message : (problem ?? t('checkField')))}
      {...props}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  field: { gap: 6 },
  outline: { borderRadius: RADIUS.control, backgroundColor: colors.card },
  box: { minHeight: 52, paddingHorizontal: SPACE.md + 3 },
  // Under 16 points, mobile Safari zooms the page when a field takes focus.
  input: {
    fontFamily: TYPE.body.fontFamily,
    fontSize: 16,
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    color: colors.ink,
    outlineWidth: 0,
  },
  multiline: { paddingVertical: SPACE.md, textAlignVertical: 'top' },
}));
