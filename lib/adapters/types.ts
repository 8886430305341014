/** Everything that the app takes from its platform. An entry point supplies one implementation. */
import type { AxiosRequestConfig } from 'axios';
import type { ComponentType } from 'react';

import type { LocalDate } from '@/lib/domain/rows';
import type { Instant } from '@/lib/domain/zones';

export type Unsubscribe = () => void;

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  multiGet(keys: readonly string[]): Promise<readonly [string, string | null][]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface TokenStore {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

/** `undetermined` means that the system's prompt can still be shown. */
export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

export interface PushPayload {
  title: string;
  body: string;
  /** The day that tapping the notification opens. */
  date: LocalDate;
}

/** The phone's own notifications; there is no push vendor. */
export interface PushGateway {
  /** Asks for permission. Returns an installation id, or null when permission is denied. */
  register(): Promise<string | null>;
  /** Replaces a scheduled notification with the same `id`. `at` must be in the future. */
  schedule(id: string, at: Instant, title: string, body: string, date: LocalDate): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Shows a notification at once. */
  send(userId: string, payload: PushPayload): Promise<void>;
  /** Cancels every scheduled notification and dismisses those on show. */
  cancelAll(): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  getPermission(): Promise<NotificationPermission>;
  /** Creates or renames the channel that Android's settings list. */
  setChannelName(name: string): Promise<void>;
  /** Also reports the tap that launched the app, once. */
  subscribeToTaps(listener: (date: LocalDate) => void): Unsubscribe;
  openSystemSettings(): Promise<void>;
}

export interface ToastOptions {
  text: string;
  action?: { label: string; onPress: () => void };
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` in date mode, `HH:mm` in time mode. */
  value: string;
  minDate: LocalDate;
  maxDate: LocalDate;
  firstWeekday: number;
  uses24HourClock: boolean;
  colourScheme: 'light' | 'dark';
  accentColour: string;
  onChange: (value: string) => void;
  onDismiss: () => void;
}

export interface DateTimePicker {
  /** A `dialog` brings its own buttons. An `inline` picker is shown in the app's sheet. */
  presentation: 'dialog' | 'inline';
  Component: ComponentType<DateTimePickerProps>;
}

export interface DeviceLocale {
  languageTag: string;
  regionCode: string | null;
  timeZone: string;
  uses24HourClock: boolean;
  /** An ISO weekday: 1 is Monday. */
  firstWeekday: number;
}

export interface Clock {
  now(): Instant;
  /** Calls `callback` once after `delayMs`. Returns a function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): () => void;
}

/** The subset of `WebSocket` that the app uses. */
export interface LiveSocket {
  addEventListener(type: 'open' | 'message' | 'close', listener: () => void): void;
  send(data: string): void;
  close(): void;
}

export interface Adapters {
  apiBaseUrl: string;
  /** The transport of axios: the name of a built-in one, such as `xhr`, or a function. */
  httpAdapter: AxiosRequestConfig['adapter'];
  openSocket(url: string): LiveSocket;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  pushGateway: PushGateway;
  dateTimePicker: DateTimePicker;
  clock: Clock;
  generateId(): string;
  getDeviceLocale(): DeviceLocale;
  /** Sets the colour scheme of the views that the system draws for the app. */
  setAppearance(appearance: 'system' | 'light' | 'dark'): void;
  showToast(options: ToastOptions): void;
  shareText(text: string): Promise<void>;
  copyText(text: string): Promise<void>;
  subscribeToNetwork(listener: (isConnected: boolean) => void): Unsubscribe;
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
}
