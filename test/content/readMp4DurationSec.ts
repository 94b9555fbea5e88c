import { readFileSync } from 'node:fs';

// Layouts are from ISO/IEC 14496-12. A box starts with a 32-bit size and a four-letter type.
const BOX_TYPE_OFFSET = 4;
const BOX_HEADER_BYTES = 8;
const MVHD_TIMESCALE_OFFSET = 12;
const MVHD_DURATION_OFFSET = 16;

function findBoxPayload(container: Buffer, type: string): Buffer {
  let offset = 0;
  while (offset + BOX_HEADER_BYTES <= container.length) {
    const boxBytes = container.readUInt32BE(offset);
    if (boxBytes < BOX_HEADER_BYTES) {
      throw new Error(`Unsupported MP4 box size ${boxBytes} at offset ${offset}`);
    }
    const payloadOffset = offset + BOX_HEADER_BYTES;
    if (container.toString('ascii', offset + BOX_TYPE_OFFSET, payloadOffset) === type) {
      return container.subarray(payloadOffset, offset + boxBytes);
    }
    offset += boxBytes;
  }
  throw new Error(`MP4 has no ${type} box`);
}

/** Reads the duration from the movie header, so that the tests do not need ffmpeg. */
export function readMp4DurationSec(filePath: string): number {
  const header = findBoxPayload(findBoxPayload(readFileSync(filePath), 'moov'), 'mvhd');
  const version = header.readUInt8(0);
  if (version !== 0) {
    throw new Error(`Unsupported mvhd version ${version} in ${filePath}`);
  }
  return header.readUInt32BE(MVHD_DURATION_OFFSET) / header.readUInt32BE(MVHD_TIMESCALE_OFFSET);
}
