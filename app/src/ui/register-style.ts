import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

const stylesByJson = new Map<string, TextStyle | ViewStyle>();

/**
 * Returns the one style sheet entry that equals `style`, which must have few possible values. A browser
 * compiles an entry once, but an inline style on every render.
 */
export function registerStyle<Style extends TextStyle | ViewStyle>(style: Style): Style {
  const json = JSON.stringify(style);
  if (!stylesByJson.has(json)) stylesByJson.set(json, StyleSheet.create({ style }).style);
  return stylesByJson.get(json) as Style;
}
