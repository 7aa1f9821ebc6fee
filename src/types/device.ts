import type { AudioOutput, ClipEncoder, SampleOutput } from './audio';
import type { Billing } from './billing';
import type { FileStore, IncomingFile } from './files';
import type { OnnxRuntime } from './onnx';
import type { PdfHost } from './pdf';
import type { Reminders } from './reminders';
import type { Sql } from './sqlite';
import type { Clock, Condition, KeyValueStore, ReportError, Unsubscribe } from './system';

/** Everything that touches the outside world. An entry point builds it and hands it to the app. */
export interface Device {
  openSqlite(): Promise<Sql>;
  /** The next `openSqlite` gives an empty database. */
  eraseSqlite(): Promise<void>;
  /** Runs the app's JavaScript afresh, as after a kill. */
  restartApp(): Promise<void>;
  files: FileStore;
  storage: KeyValueStore;
  onnx: OnnxRuntime;
  audioOutput: AudioOutput;
  sampleOutput: SampleOutput;
  /** Without one, clips stay as WAV. */
  clipEncoder: ClipEncoder | null;
  pdfHost: PdfHost;
  /** Null when the listener closes the picker. */
  pickBook(): Promise<IncomingFile | null>;
  onBookOpened(listener: (file: IncomingFile) => void): Unsubscribe;
  billing: Billing;
  reminders: Reminders;
  online: Condition;
  foreground: Condition;
  limitsBackgroundCpu: boolean;
  clock: Clock;
  reportError: ReportError;
  backendUrl: string;
}
