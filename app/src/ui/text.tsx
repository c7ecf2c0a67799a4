import { Fragment, type ReactNode } from 'react';
import { Text as NativeText, Platform, type TextProps as NativeTextProps } from 'react-native';
import { useI18n } from '../i18n/use-i18n';
import { useAppearance } from './appearance';
import { registerStyle } from './register-style';
import { typeScale, useColors, type ColorName, type TextVariant } from './theme';

// Phones mirror 'left' in a right-to-left layout. Browsers do not, but they default to the start edge.
const START_ALIGNMENT = Platform.OS === 'web' ? undefined : 'left';
const TEXT_ALIGNMENTS = { start: START_ALIGNMENT, center: 'center', natural: undefined } as const;

// Phones have no `dir` attribute, so there Unicode isolates set the direction of a nested text.
const ISOLATES = Platform.OS === 'web' ? undefined : { ltr: '\u2066', auto: '\u2068', end: '\u2069' };

// A browser would copy a zero-width space along with the selected text.
const BREAK_OPPORTUNITY = Platform.OS === 'web' ? <wbr /> : '\u200B';

// As in iOS and Android, the largest sizes scale less, so that a long word still fits on a line.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.6, title: 1.8 };

interface TextProps extends Omit<NativeTextProps, 'dir'> {
  variant?: TextVariant;
  color?: ColorName;
  /** Defaults to true for display, title and heading. */
  bold?: boolean;
  /** 'auto' for text that a user typed; 'ltr' for phone numbers, addresses, postcodes and codes. */
  direction?: 'auto' | 'ltr';
  /** 'start' follows the interface. 'natural' follows the text's own direction, for typed paragraphs. */
  align?: keyof typeof TEXT_ALIGNMENTS;
  headingLevel?: 1 | 2 | 3;
  children: ReactNode;
}

/** In right-to-left text, an ordinary space would reverse the groups of "07700 900123". */
function joinDigitGroups(text: string): string {
  return text.replace(/(\d{3}) (?=\d{3})/g, '$1\u00a0');
}

/** Excludes a short address inside a sentence, which moves to the next line whole. */
function hasBreakableEmail(text: string): boolean {
  return text.includes('@') && (!text.includes(' ') || /\S{24}/.test(text));
}

/** An e-mail address may break before its "@" and its dots. "10:00–11:30" may not break after its dash. */
function setLineBreaks(text: string): ReactNode {
  if (!hasBreakableEmail(text)) return text.replace(/–(?=\d)/g, '–\u2060');
  return text.split(/(?=[@.]\w)/).map((part, index) => (
    <Fragment key={index}>
      {index > 0 && BREAK_OPPORTUNITY}
      {part}
    </Fragment>
  ));
}

export function useTextStyle(variant: TextVariant, bold: boolean, maxFontScale = MAX_FONT_SCALES[variant]) {
  const { locale } = useI18n();
  const { font, textScale } = useAppearance();
  const scale = Math.min(textScale, maxFontScale ?? Infinity);
  const { fontSize, lineHeight } = typeScale[variant][locale === 'ar' ? 'arabic' : 'latin'];
  return { fontSize: fontSize * scale, lineHeight: lineHeight * scale, ...(bold ? font.bold : font.regular) };
}

export function Text({
  variant = 'body',
  color = 'text',
  bold = variant !== 'body' && variant !== 'small',
  direction,
  align = 'start',
  headingLevel,
  maxFontSizeMultiplier,
  style,
  children,
  ...props
}: TextProps) {
  const { direction: layoutDirection } = useI18n();
  const colors = useColors();
  const maxFontScale = maxFontSizeMultiplier ?? MAX_FONT_SCALES[variant];
  const textStyle = useTextStyle(variant, bold, maxFontScale);
  // Selectable text is left alone, because a copy would include the invisible characters.
  const content =
    typeof children === 'string' && !props.selectable ? setLineBreaks(joinDigitGroups(children)) : children;
  return (
    <NativeText
      dir={align === 'natural' ? 'auto' : layoutDirection}
      maxFontSizeMultiplier={maxFontScale}
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      {...props}
      style={[
        registerStyle({
          ...textStyle,
          color: colors[color],
          textAlign: TEXT_ALIGNMENTS[align],
          flexShrink: 1,
          minWidth: 0,
        }),
        style,
      ]}
    >
      {direction && align !== 'natural' ? (
        <>
          {ISOLATES?.[direction]}
          <NativeText dir={direction}>{content}</NativeText>
          {ISOLATES?.end}
        </>
      ) : (
        content
      )}
    </NativeText>
  );
}
