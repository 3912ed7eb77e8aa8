import type {
  ExportRequest,
  FileTransfer,
  PickedFile,
} from '../../src/services/FileTransfer';
import { FailingFake } from './FailingFake';

interface ExportedFile {
  fileName: string;
  mimeType: string;
  text: string;
}

interface FileToPick {
  text: string;
  /** Defaults to the UTF-8 size of `text`. */
  sizeBytes?: number;
}

export class FakeFileTransfer extends FailingFake implements FileTransfer {
  readonly exportedFiles: ExportedFile[] = [];
  shouldCancelExport = false;
  /** `null` cancels the picker. */
  fileToPick: FileToPick | null = null;
  /** The length of each piece that `readContent` delivers. */
  pieceLength = 65_536;
  readPieceCount = 0;

  exportFile(request: ExportRequest): Promise<'saved' | 'cancelled'> {
    const { fileName, mimeType, writeContent } = request;
    return this.runOperation('exportFile', async () => {
      const pieces: string[] = [];
      await writeContent(text =>
        this.runOperation('appendText', () => {
          pieces.push(text);
        }),
      );
      if (this.shouldCancelExport) {
        return 'cancelled';
      }
      this.exportedFiles.push({ fileName, mimeType, text: pieces.join('') });
      return 'saved';
    });
  }

  pickFile(): Promise<PickedFile | null> {
    return this.runOperation<PickedFile | null>('pickFile', () => {
      if (!this.fileToPick) {
        return null;
      }
      const { text, sizeBytes } = this.fileToPick;
      return {
        sizeBytes: sizeBytes ?? new TextEncoder().encode(text).length,
        readContent: onText => this.readPieces(text, onText),
      };
    });
  }

  private async readPieces(
    text: string,
    onText: (text: string) => Promise<void>,
  ): Promise<void> {
    for (let offset = 0; offset < text.length; offset += this.pieceLength) {
      this.readPieceCount += 1;
      await this.runOperation('readContent', () =>
        onText(text.slice(offset, offset + this.pieceLength)),
      );
    }
  }
}
