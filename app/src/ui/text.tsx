import type { ReactNode } from 'react';
import { Text as NativeText, Platform, type TextProps as NativeTextProps } from 'react-native';
import { useI18n } from '../i18n/use-i18n';
import { useFont } from './fonts';
import { typeScale, useColors, type ColorName, type TextVariant } from './theme';

// Phones mirror 'left' in a right-to-left layout. Browsers do not, but they default to the start edge.
const START_ALIGNMENT = Platform.OS === 'web' ? undefined : 'left';
const TEXT_ALIGNMENTS = { start: START_ALIGNMENT, center: 'center', natural: undefined } as const;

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

export function useTextStyle(variant: TextVariant, bold: boolean) {
  const { locale } = useI18n();
  const font = useFont(bold ? 'bold' : 'regular');
  return { ...typeScale[variant][locale === 'ar' ? 'arabic' : 'latin'], ...font };
}

export function Text({
  variant = 'body',
  color = 'text',
  bold = variant !== 'body' && variant !== 'small',
  direction,
  align = 'start',
  headingLevel,
  style,
  children,
  ...props
}: TextProps) {
  const { direction: layoutDirection } = useI18n();
  const colors = useColors();
  const textStyle = useTextStyle(variant, bold);
  return (
    <NativeText
      dir={align === 'natural' ? 'auto' : layoutDirection}
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      {...props}
      style={[textStyle, { color: colors[color], textAlign: TEXT_ALIGNMENTS[align], flexShrink: 1 }, style]}
    >
      {direction && align !== 'natural' ? (
        <NativeText dir={direction} style={{ writingDirection: direction }}>
          {children}
        </NativeText>
      ) : (
        children
      )}
    </NativeText>
  );
}
