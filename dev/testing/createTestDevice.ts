import type {PickedFile, Services, SharedFile} from '@services/types';
import {createStore} from 'zustand/vanilla';
import {createDeviceServices} from '../services/deviceServices';
import {
  assertStorageAvailable,
  DEFAULT_DEVICE_STATE,
  type DeviceState,
} from '../services/deviceState';
import {createManualClock} from '../services/manualClock';
import {createMemoryStorage} from '../services/memoryStorage';

export interface TestDeviceOptions {
  /** Defaults to 09:41 local time on 8 Jan 2027. */
  now?: Date | string;
  deviceState?: Partial<DeviceState>;
  serverUrl?: string;
}

interface TestFiles {
  /** What the file picker returns; null cancels. */
  pickedFile: PickedFile | null;
  /** `content` is a text file's text, or a PDF's HTML. */
  sharedFiles: (SharedFile & {content?: string})[];
  sharedTexts: string[];
}

/** Returns in-memory services and their controls. It imports no React Native. */
export function createTestDevice({
  now,
  deviceState,
  serverUrl,
}: TestDeviceOptions = {}) {
  const deviceStore = createStore<DeviceState>(() => ({
    ...DEFAULT_DEVICE_STATE,
    ...deviceState,
  }));
  const storage = createMemoryStorage();
  const clock = createManualClock(now);
  const files: TestFiles = {
    pickedFile: null,
    sharedFiles: [],
    sharedTexts: [],
  };
  const contentsByUri = new Map<string, string>();

  async function writeFile(fileName: string, content: string) {
    assertStorageAvailable(deviceStore);
    const uri = `file:///exports/${fileName}`;
    contentsByUri.set(uri, content);
    return uri;
  }

  const services: Services = {
    ...createDeviceServices(deviceStore, storage),
    clock,
    DatePicker: () => null,
    filePicker: {pickFile: async () => files.pickedFile},
    fileWriter: {
      writeTextFile: writeFile,
      deleteTemporaryFiles: async () => contentsByUri.clear(),
    },
    pdfRenderer: {renderPdf: writeFile},
    shareSheet: {
      async shareFile(file) {
        files.sharedFiles.push({...file, content: contentsByUri.get(file.uri)});
      },
      async shareText(text) {
        files.sharedTexts.push(text);
      },
    },
    server: {defaultUrl: serverUrl ?? null, isHttpAllowed: true},
  };

  return {services, deviceStore, storage, clock, files};
}

export type TestDevice = ReturnType<typeof createTestDevice>;

export function buildPickedFile(
  name: string,
  content: string | Uint8Array,
): PickedFile {
  const bytes =
    typeof content === 'string'
      ? new Uint8Array(Buffer.from(content))
      : content;
  return {name, sizeBytes: bytes.length, readBytes: async () => bytes};
}
