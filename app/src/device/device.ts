import type { Rejection } from '@volunteer/core/errors';
import type { Locale } from '@volunteer/core/locales';
import type { Day, TimeOfDay } from '@volunteer/core/time/london';
import type { ComponentType } from 'react';
import type { View } from 'react-native';
import type { MapProps } from './map';
import type { Push } from './push';

export type Unsubscribe = () => void;

/** A changing value, in the form that `useSyncExternalStore` takes. */
export interface Observable<Value> {
  get: () => Value;
  subscribe: (listener: () => void) => Unsubscribe;
}

/** Synchronous storage that survives a restart. Phones encrypt it. */
export interface KeyValueStorage {
  get: (key: string) => string | null;
  set: (key: string, value: string) => void;
  remove: (key: string) => void;
  /** Reports writes by another instance of the app, such as a second browser tab. */
  subscribe: (listener: (key: string) => void) => Unsubscribe;
}

/** The operating system's keychain. */
export interface SecretStorage {
  get: (key: string) => Promise<string | null>;
  set: (key: string, value: string) => Promise<void>;
  remove: (key: string) => Promise<void>;
}

export interface PickerTextStatus {
  isTyping: boolean;
  /** Why the text that the user finished typing has no value. */
  rejection?: Rejection;
}

/** A picker fills the frame that its parent draws, and the parent shows the visible label. */
export interface PickerProps<Value> {
  /** The accessible name. */
  label: string;
  value: Value | null;
  onChange: (value: Value | null) => void;
  /** Only a picker that takes typed text calls this. */
  onTextStatusChange: (status: PickerTextStatus) => void;
  locale: Locale;
  textStyle: { color: string; fontFamily?: string; fontSize: number };
  isInvalid?: boolean;
}

export interface DayPickerProps extends PickerProps<Day> {
  minDay?: Day;
  maxDay?: Day;
}

export type TimePickerProps = PickerProps<TimeOfDay>;

export type Pickers = Pick<Device, 'DayPicker' | 'TimePicker'>;

export interface FileContent {
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** Everything that differs between a phone and a browser. Each entry point passes its own to `<App>`. */
export interface Device {
  /** The origin of the API and the web app, without a trailing slash. */
  serverUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  storage: KeyValueStorage;
  /** Null in a browser, where the refresh token is an HttpOnly cookie. */
  secrets: SecretStorage | null;
  /** Whether the system reports a network. The server can be unreachable even so. */
  hasNetwork: Observable<boolean>;
  isForeground: Observable<boolean>;
  /** The system's language codes, most preferred first. */
  languageCodes: string[];
  /** Sets the language and text direction. A phone reloads once when the direction changes. */
  applyLocale: (locale: Locale) => void;
  /** Sets the title of the browser tab. */
  setTitle: (title: string) => void;
  /** The multiplier that the app applies to font sizes. It is 1 on a phone, which scales text itself. */
  textScale: Observable<number>;
  hasOnScreenKeyboard: boolean;
  /** How the stack navigator presents a screen over another. */
  stackPresentation: 'card' | 'transparentModal';
  /** Moves the keyboard focus into `screen` and tracks it there. The native navigator does this itself. */
  focusScreen: (screen: View | null) => Unsubscribe;
  /** Has a screen reader speak `message` once it has finished what it is saying. */
  announce: (message: string) => void;
  /** Makes a browser ask before it reloads or closes the page. */
  blockUnload: () => Unsubscribe;
  /** Calls `onPress` instead of navigating when the Android back button is pressed. */
  interceptBackButton: (onPress: () => void) => Unsubscribe;
  push: Push;
  Map: ComponentType<MapProps>;
  DayPicker: ComponentType<DayPickerProps>;
  TimePicker: ComponentType<TimePickerProps>;
  /** Opens the share sheet. A browser that has none copies `text` instead. */
  shareText: (text: string) => Promise<'shared' | 'copied' | 'dismissed'>;
  copyText: (text: string) => Promise<void>;
  saveFile: (file: FileContent) => Promise<void>;
  /** Opens the print dialog for a whole HTML document. The caller escapes any user text in `html`. */
  printHtml: (html: string) => Promise<void>;
  openInMaps: (address: string) => Promise<void>;
  dialPhone: (phoneNumber: string) => Promise<void>;
  /** Opens an `https:`, `mailto:` or `webcal:` URL outside the app. */
  openUrl: (url: string) => Promise<void>;
  /** Hands the file at `url` to the system, which opens it in the app for its type. */
  openFileUrl: (url: string) => Promise<void>;
}
