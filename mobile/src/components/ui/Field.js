import { useId, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { scaledText } from '../../lib/fontScale';
import { MOST_GROWTH, RADIUS, SPACE, themedStyles, TYPE, useColors, useTextScale } from '../../theme';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';

const MULTILINE_HEIGHT = 92;

/** A labelled text input, with its hint or error below and an optional `icon` and `end` inside. */
export function Field({ label, hideLabel, hint, error, icon, end, onBlur, style, inputStyle, ...input }) {
  const styles = useStyles();
  const colors = useColors();
  const scale = useTextScale();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const note = error || hint;
  return (
    <Stack style={[styles.field, style]}>
      {!hideLabel && (
        <Text variant="label" color="softInk" aria-hidden>
          {label}
        </Text>
      )}
      <Row style={[styles.box, focused && styles.focused, error && styles.wrong]}>
        {icon && <Icon name={icon} color="faintInk" />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={note ? noteId : undefined}
          placeholderTextColor={colors.faintInk}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          maxFontSizeMultiplier={MOST_GROWTH}
          style={scaledText(
            [
              styles.input,
              input.multiline && [styles.multiline, { minHeight: MULTILINE_HEIGHT * scale }],
              inputStyle,
            ],
            scale,
          )}
          {...input}
        />
        {end}
      </Row>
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
  box: {
    minHeight: 52,
    paddingHorizontal: SPACE.md + 2,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.fieldLine,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.amber, boxShadow: `0 0 0 1px ${colors.amber}` },
  wrong: { borderColor: colors.dangerInk },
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
