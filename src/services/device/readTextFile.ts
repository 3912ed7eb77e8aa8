import { read, stat } from '@dr.pogodin/react-native-fs';

/** The library decodes each piece in JavaScript, so this bounds one task's duration. */
const PIECE_BYTES = 65_536;
const MAX_CONTINUATION_BYTES = 3;

/** The first offset at or after `offset` that is not inside a UTF-8 character. */
async function findCharacterBoundary(
  path: string,
  offset: number,
): Promise<number> {
  // The library's `ascii` encoding is Latin-1: one character per byte.
  const bytes = await read(path, MAX_CONTINUATION_BYTES, offset, 'ascii');
  return offset + bytes.search(/[^\x80-\xBF]|$/);
}

/** Passes the UTF-8 file at `path` to `onText` in pieces that end between characters. */
export async function readTextFile(
  path: string,
  onText: (text: string) => Promise<void>,
): Promise<void> {
  // On Android, a read at the end of the file rejects, so the size bounds every read.
  const { size } = await stat(path);
  let startOffset = 0;
  while (startOffset < size) {
    const targetOffset = startOffset + PIECE_BYTES;
    const endOffset =
      targetOffset < size
        ? await findCharacterBoundary(path, targetOffset)
        : size;
    await onText(
      await read(path, endOffset - startOffset, startOffset, 'utf8'),
    );
    startOffset = endOffset;
  }
}
