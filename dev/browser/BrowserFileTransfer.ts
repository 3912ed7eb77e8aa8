import type {
  ExportRequest,
  FileTransfer,
  PickedFile,
} from '../../src/services/FileTransfer';
import { FailingFake } from '../fakes/FailingFake';

const PIECE_BYTES = 65_536;

function downloadFile(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  URL.revokeObjectURL(link.href);
}

function chooseFile(): Promise<File | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  document.body.append(input);
  return new Promise<File | null>(resolve => {
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  }).finally(() => input.remove());
}

async function readPieces(
  file: File,
  onText: (text: string) => Promise<void>,
): Promise<void> {
  // `ignoreBOM` passes a byte order mark on to `onText`, as a phone can.
  const decoder = new TextDecoder('utf-8', { ignoreBOM: true });
  for (let offset = 0; offset < file.size; offset += PIECE_BYTES) {
    const bytes = await file.slice(offset, offset + PIECE_BYTES).arrayBuffer();
    await onText(decoder.decode(bytes, { stream: true }));
  }
}

/** Exports through a download, and picks through a file input. */
export class BrowserFileTransfer extends FailingFake implements FileTransfer {
  exportFile({
    fileName,
    mimeType,
    writeContent,
  }: ExportRequest): Promise<'saved'> {
    return this.runOperation<'saved'>('exportFile', async () => {
      const pieces: Blob[] = [];
      await writeContent(text =>
        this.runOperation('appendText', () => {
          pieces.push(new Blob([text]));
        }),
      );
      downloadFile(new File(pieces, fileName, { type: mimeType }));
      return 'saved' as const;
    });
  }

  pickFile(): Promise<PickedFile | null> {
    return this.runOperation<PickedFile | null>('pickFile', async () => {
      const file = await chooseFile();
      return (
        file && {
          sizeBytes: file.size,
          readContent: onText => readPieces(file, onText),
        }
      );
    });
  }
}
