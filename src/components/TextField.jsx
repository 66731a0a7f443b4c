import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {use, useState} from 'react';
import {TextInput, View} from 'react-native';

import {createThemedStyles, radii, spacing, useTheme} from '../theme';
import {AppText} from './AppText';
import {FontScaleLimitContext} from './FontScaleLimit';
import {Icon} from './Icon';
import {SheetContext} from './SheetContext';
import {useVoiceOverAnnouncement} from './useVoiceOverAnnouncement';

/**
 * `label` is the placeholder, and moves above the text once there is some.
 * A field with its own `placeholder` uses `label` for screen readers only.
 */
export function TextField({
  label,
  placeholder,
  icon,
  error,
  trailing,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const styles = useStyles();
  const {colors, scheme} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const fontScaleLimit = use(FontScaleLimitContext);
  const Input = use(SheetContext) ? BottomSheetTextInput : TextInput;
  const hasRaisedLabel = !placeholder && Boolean(inputProps.value);
  useVoiceOverAnnouncement(error);

  return (
    <View style={style}>
      <View
        style={[
          styles.field,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}>
        {icon && <Icon name={icon} color="secondaryLabel" />}
        <View style={styles.inputArea}>
          {hasRaisedLabel && (
            <AppText
              aria-hidden
              variant="label"
              color="secondaryLabel"
              maxFontSizeMultiplier={1.2}
              style={styles.raisedLabel}>
              {label}
            </AppText>
          )}
          <Input
            aria-label={label}
            placeholder={placeholder ?? label}
            placeholderTextColor={colors.secondaryLabel}
            cursorColor={colors.primary}
            keyboardAppearance={scheme}
            maxFontSizeMultiplier={fontScaleLimit}
            onFocus={event => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={event => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[
              styles.input,
              hasRaisedLabel && styles.inputUnderLabel,
              !trailing && styles.inputWithoutTrailing,
              inputStyle,
            ]}
            {...inputProps}
          />
        </View>
        {trailing}
      </View>
      {Boolean(error) && (
        <AppText
          role="alert"
          aria-live="polite"
          variant="secondary"
          color="error"
          style={styles.error}>
          {error}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
    borderWidth: 1,
    borderRadius: radii.field,
    borderColor: colors.divider,
    backgroundColor: colors.field,
  },
  focused: {borderColor: colors.primary},
  invalid: {borderColor: colors.error},
  inputArea: {flex: 1},
  raisedLabel: {position: 'absolute', top: 5, pointerEvents: 'none'},
  input: {
    minHeight: 48,
    paddingLeft: 0,
    paddingTop: 14,
    paddingBottom: 14,
    fontSize: 15,
    color: colors.label,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  inputUnderLabel: {paddingTop: 21, paddingBottom: 7},
  inputWithoutTrailing: {paddingRight: 14},
  error: {marginTop: spacing.xs, marginHorizontal: spacing.xs},
}));
