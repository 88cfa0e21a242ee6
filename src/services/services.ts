import type { Size } from './drawing/shapes';
import type { Entitlements } from './purchase/entitlements';
import type { KeyValueStore } from './storage/storageDefinition';
import type { ColorScheme } from './theme/themes';

export interface Haptics {
  playTick(): void;
}

export interface Clipboard {
  getText(): Promise<string>;
  /** Resolves to whether the clipboard accepted `text`. */
  setText(text: string): Promise<boolean>;
}

export interface SystemAppearance {
  /** The scheme of the keyboard and the share sheet; 'auto' follows the system setting. */
  readonly colorScheme: ColorScheme | 'auto';
  /** Fills the root view, which shows during rotation and navigation transitions. */
  readonly backgroundColor: string;
}

export interface SystemUi {
  setAppearance(appearance: SystemAppearance): void;
}

/** The ref of a `View`, described structurally because services import no React. */
export interface ViewRef {
  readonly current: { readonly nodeType: number } | null;
}

export interface FileExporter {
  /** Writes a picture of the view to the cache and returns its file URI. */
  capturePng(viewRef: ViewRef, fileName: string): Promise<string>;
  /** Prints `html` to the cache and returns its file URI. `pageSize` is in units of 1/72 inch. */
  printPdf(html: string, pageSize: Size, fileName: string): Promise<string>;
  /** Resolves when the system share sheet closes, whether the user shared or cancelled. */
  shareFile(uri: string, mimeType: string): Promise<void>;
}

/** Everything that the app needs from the device. An entry point passes it to `App`. */
export interface Services {
  readonly storage: KeyValueStore;
  readonly haptics: Haptics;
  readonly clipboard: Clipboard;
  readonly systemUi: SystemUi;
  readonly fileExporter: FileExporter;
  readonly entitlements: Entitlements;
  readonly appVersion: string;
}
