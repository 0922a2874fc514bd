import EyeOffGlyph from 'lucide-static/icons/eye-off.svg';
import EyeGlyph from 'lucide-static/icons/eye.svg';
import { useImperativeHandle, useState, type FC, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useFocusTarget } from '@components/Focus/useFocusTarget';
import { FailureText } from '@components/Status/FailureText';
import { AppText } from '@components/Typography/AppText';
import { isTv } from '@services/device';
import { defineStyles } from '@themes/metrics';
import { palette } from '@themes/palette';
import { fonts, MAX_TEXT_SCALE, typeScale } from '@themes/typography';
import { IconButton } from './IconButton';

export interface FieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  /** Keeps the label for screen readers only. */
  labelHidden?: boolean;
  hint?: string;
  error?: string;
  /** Masked, with a button that shows it. */
  secret?: boolean;
  onBlur?: () => void;
  ref?: Ref<Pick<TextInput, 'focus'>>;
}

/** A labelled input. It corrects and capitalises nothing unless asked, as most hold addresses. */
export const Field: FC<FieldProps> = ({
  label,
  labelHidden = false,
  hint,
  error,
  secret = false,
  onBlur,
  ref,
  ...input
}) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const [revealed, setRevealed] = useState(false);
  const target = useFocusTarget<TextInput>({ enabled: true });
  useImperativeHandle(ref, () => ({ focus: () => target.ref.current?.focus() }), [target.ref]);
  const inverted = isTv && target.focused;
  return (
    <View style={styles.field}>
      {!labelHidden && (
        <AppText variant="caption" tone="secondary">
          {label}
        </AppText>
      )}
      <View style={[styles.box, !!error && styles.invalid, target.focused && styles.focused]}>
        <TextInput
          ref={target.ref}
          aria-label={label}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="off"
          keyboardAppearance="dark"
          underlineColorAndroid={palette.clear}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          secureTextEntry={secret && !revealed}
          // Only a blur closes a TV's keyboard, and the focus group then gives the focus back.
          submitBehavior={isTv && !input.multiline ? 'blurAndSubmit' : undefined}
          // For the browser, where a blur would leave nothing focused.
          blurOnSubmit={isTv ? false : undefined}
          placeholderTextColor={inverted ? palette.onLightSecondary : palette.placeholder}
          {...input}
          onFocus={target.onFocus}
          onBlur={() => {
            target.onBlur();
            onBlur?.();
          }}
          style={[styles.input, input.multiline && styles.multiline, inverted && styles.inverted]}
        />
        {secret && (
          <IconButton
            glyph={revealed ? EyeOffGlyph : EyeGlyph}
            label={t(revealed ? 'common.hideTyped' : 'common.showTyped')}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
      <FailureText variant="caption">{error ?? null}</FailureText>
      {hint && !error && (
        <AppText variant="caption" tone="secondary">
          {hint}
        </AppText>
      )}
    </View>
  );
};

const useStyles = defineStyles(({ size }) => ({
  field: { gap: size(6, 8) },
  box: {
    flexDirection: 'row',
    backgroundColor: palette.field,
    borderBottomWidth: 2,
    borderColor: palette.field,
  },
  focused: { borderColor: palette.text },
  invalid: { borderColor: palette.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size(48, 70),
    paddingHorizontal: size(14, 22),
    paddingVertical: size(8, 8),
    color: palette.text,
    fontFamily: fonts.regular,
    fontSize: size(...typeScale.body),
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: size(140, 220), textAlignVertical: 'top' },
  inverted: { backgroundColor: palette.text, color: palette.onLight },
}));
