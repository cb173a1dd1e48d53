import type {CalendarDate} from '@bladetime/core';
import type {ComponentType} from 'react';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes every entry or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  clear(): Promise<void>;
}

export interface Keychain {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface Connectivity {
  /** Calls `listener` with the current state, possibly asynchronously, and on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface Lifecycle {
  /** Calls `listener` when the app enters or leaves the foreground. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface Clock {
  getNow(): Date;
  /** Calls `callback` once after `delayMs`. Returns a function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): () => void;
}

export interface SystemAppearance {
  /** Sets the scheme of the keyboard and system pickers; null follows the system. */
  overrideColorScheme(scheme: 'light' | 'dark' | null): void;
}

export interface DatePickerProps {
  isVisible: boolean;
  title: string;
  value: CalendarDate;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  onSelect(date: CalendarDate): void;
  onCancel(): void;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface FileWriter {
  /** Writes UTF-8 `text` to a temporary file and resolves to its URI. */
  writeTextFile(fileName: string, text: string): Promise<string>;
  /** Deletes every temporary export and picked-file copy. */
  deleteTemporaryFiles(): Promise<void>;
}

export interface PdfRenderer {
  /**
   * Renders `html` on US Letter pages with no margin and resolves to the file's URI. Rejects with a
   * `PdfTimeoutError` when the document is too long.
   */
  renderPdf(fileName: string, html: string): Promise<string>;
}

export interface SharedFile {
  uri: string;
  fileName: string;
  mimeType: string;
}

/** Each method also resolves when the user cancels: Android does not report a completed share. */
export interface ShareSheet {
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface ScheduledNotification {
  id: string;
  triggerAt: Date;
  title: string;
  body: string;
  /** Passed to the `subscribeToPress` listener when the user taps the notification. */
  payload: string;
}

export interface Notifications {
  hasPermission(): Promise<boolean>;
  /** Resolves to true when permission is granted. */
  requestPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  /** Schedules `notifications` and cancels every other scheduled notification. */
  replaceSchedule(notifications: ScheduledNotification[]): Promise<void>;
  /** Also reports the notification that launched the app. */
  subscribeToPress(listener: (payload: string) => void): Unsubscribe;
}

/** `purchase` and `restore` reject when the store fails. */
export interface Entitlements {
  isUnlocked(): Promise<boolean>;
  purchase(): Promise<'purchased' | 'cancelled'>;
  restore(): Promise<'restored' | 'notFound'>;
}

/** Everything that the app needs from its platform. The entry point provides it. */
export interface Services {
  storage: KeyValueStorage;
  keychain: Keychain;
  connectivity: Connectivity;
  lifecycle: Lifecycle;
  clock: Clock;
  systemAppearance: SystemAppearance;
  DatePicker: ComponentType<DatePickerProps>;
  filePicker: FilePicker;
  fileWriter: FileWriter;
  pdfRenderer: PdfRenderer;
  shareSheet: ShareSheet;
  notifications: Notifications;
  entitlements: Entitlements;
  server: {
    /** null when the build names no server; the sign-in screen then asks for one. */
    defaultUrl: string | null;
    /** false in release builds, which accept only `https`. */
    isHttpAllowed: boolean;
  };
}
