import type {Coordinates} from '@feltside/contract';
import type {ComponentType} from 'react';
import type {MapComponent} from './map';

export interface TokenStore {
  load(): Promise<string | null>;
  save(token: string): Promise<void>;
  clear(): Promise<void>;
}

/** `denied` may be requested again; `blocked` can be changed only in the system settings. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface LocationService {
  /** Reads the permission without prompting. */
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Rejects without permission, and on a timeout. */
  getPosition(): Promise<Coordinates>;
}

export type SoundName =
  'deal' | 'flip' | 'check' | 'chips' | 'fold' | 'win' | 'turn' | 'turnWarning';

export interface SoundPlayer {
  play(name: SoundName): void;
}

export type HapticKind = 'selection' | 'impact' | 'success' | 'warning';

export interface Haptics {
  trigger(kind: HapticKind): void;
}

export interface PickedPhoto {
  /** A local URI for previews. */
  uri: string;
  /** Appends the file to a multipart body; phones and browsers represent files differently. */
  appendTo(formData: FormData, fieldName: string): void;
}

export type PhotoPickerResult =
  {status: 'picked'; photo: PickedPhoto} | {status: 'cancelled'} | {status: 'denied'};

export interface PhotoPicker {
  pickPhoto(): Promise<PhotoPickerResult>;
}

export interface ShareService {
  /** False where the system has no share sheet, as in most desktop browsers. */
  canShare: boolean;
  /** `message` does not contain `url`. Also resolves when the user dismisses the sheet. */
  shareLink(content: {message: string; url: string}): Promise<void>;
}

interface ClipboardService {
  copyText(text: string): Promise<void>;
}

export interface LocalNotice {
  id: string;
  title: string;
  body: string;
  /** The in-app path that a tap opens, such as `/tables/<tableId>`. */
  link: string;
  /** Delivery time in epoch milliseconds. Without it the notice is shown immediately. */
  at?: number;
  /** Positive. Android withdraws the notice after this long, even if the app is suspended. */
  timeoutMs?: number;
}

export interface PushService {
  /** Requests permission to notify and resolves to whether it was granted. */
  register(): Promise<boolean>;
  /** Delivers taps on notices. Returns a function that unsubscribes. */
  onMessage(listener: (message: {link: string}) => void): () => void;
  /** Shows or schedules a notice. Returns a function that withdraws it. */
  showLocal(notice: LocalNotice): () => void;
}

/** The phone app, as seen from that phone's browser. It may not be installed. */
export interface PhoneApp {
  system: 'ios' | 'android';
  /** Opens an app path, such as `/i/<code>`, through the app's URL scheme. */
  openPath(path: string): void;
}

export interface SignInAccessoryProps {
  /** The address that a code was sent to, or null on the e-mail step. */
  pendingEmail: string | null;
}

/** Everything the app needs from its host. An entry point builds one and passes it to `App`. */
export interface Platform {
  /** The server's origin, without a trailing slash. */
  serverUrl: string;
  linkPrefixes: string[];
  /** The device's BCP 47 locale, such as `es-AR`. */
  deviceLocale: string;
  tokenStore: TokenStore;
  location: LocationService;
  loadMap: () => Promise<MapComponent>;
  sounds: SoundPlayer;
  haptics: Haptics;
  photoPicker: PhotoPicker;
  share: ShareService;
  clipboard: ClipboardService;
  /** Prevents the auto-lock until the returned function is called. Absent in browsers. */
  keepScreenAwake?: () => () => void;
  /** Opens the app's page in the system settings. Absent in browsers. */
  openSettings?: () => Promise<void>;
  /** Sets the browser tab's title; null restores the default. Absent on phones. */
  setPageTitle?: (title: string | null) => void;
  /** Present only in a phone's browser. */
  phoneApp?: PhoneApp;
  push?: PushService;
  /** Rendered below the sign-in form. */
  SignInAccessory?: ComponentType<SignInAccessoryProps>;
}
