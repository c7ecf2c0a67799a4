import type { NativeSyntheticEvent } from 'react-native';

// react-native-web forwards these props to the DOM. iOS and Android ignore them.
declare module 'react-native' {
  interface ViewProps {
    dir?: 'ltr' | 'rtl' | 'auto';
    onKeyDown?: (event: NativeSyntheticEvent<{ key: string }>) => void;
  }
  interface TextProps {
    dir?: 'ltr' | 'rtl' | 'auto';
    lang?: string;
  }
}
