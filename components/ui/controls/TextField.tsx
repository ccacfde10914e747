import type { Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { Label } from '@/components/ui/content/Label';
import { usePalette } from '@/hooks/usePalette';
import { RADIUS, SPACE } from '@/lib/theme/metrics';
import { TYPE } from '@/lib/theme/type';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** For a field whose placeholder already says what it is. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

/** Keeps a password out of the keyboard's suggestions and the browser's form memory. */
export const PASSWORD_INPUT = {
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'off',
} satisfies TextInputProps;

/** A multiline field takes all the height that its parent has left. */
export function TextField({ label, hideLabel, hint, error, multiline, ...input }: TextFieldProps) {
  const colors = usePalette();
  const look = {
    color: colors.text,
    outlineColor: colors.brand,
    backgroundColor: colors.surface,
    borderColor: error ? colors.dangerText : colors.outline,
  };
  return (
    <View style={[styles.field, multiline && styles.fill]}>
      {!hideLabel && <Label preset="control">{label}</Label>}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.secondaryText}
        maxFontSizeMultiplier={2}
        multiline={multiline}
        style={[styles.input, look, multiline && styles.editor]}
        {...input}
      />
      {error ? (
        <Label role="alert" preset="caption" color="dangerText">
          {error}
        </Label>
      ) : (
        hint && (
          <Label preset="caption" color="secondaryText">
            {hint}
          </Label>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.s },
  fill: { flex: 1 },
  input: {
    // A line height pushes a one-line field's text off centre on iOS.
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    minHeight: 46,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
    borderWidth: 1,
    borderRadius: RADIUS.button,
  },
  editor: { flex: 1, lineHeight: TYPE.body.lineHeight, textAlignVertical: 'top' },
});
