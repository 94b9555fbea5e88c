const TICKS_PER_BEAT = 96;
const NOTE_OFF = 0x80;
const NOTE_ON = 0x90;
const PROGRAM_CHANGE = 0xc0;
const SET_TEMPO = [0xff, 0x51, 3];
const END_OF_TRACK = [0xff, 0x2f, 0];

export interface Note {
  startBeat: number;
  durationBeats: number;
  pitch: number;
  velocity: number;
}

export interface Score {
  beatsPerMinute: number;
  /** `program` is a zero-based General MIDI instrument. */
  parts: { program: number; notes: Note[] }[];
}

function encodeVariableLength(value: number): number[] {
  const bytes = [value & 0x7f];
  for (let rest = value >> 7; rest > 0; rest >>= 7) {
    bytes.unshift((rest & 0x7f) | 0x80);
  }
  return bytes;
}

function encodeBigEndian(value: number, byteCount: number): Buffer {
  const bytes = Buffer.alloc(byteCount);
  bytes.writeUIntBE(value, 0, byteCount);
  return bytes;
}

/** Encodes `score` as a format 0 Standard MIDI File with one channel per part. */
export function encodeMidi({ beatsPerMinute, parts }: Score): Buffer {
  const events = parts.flatMap(({ program, notes }, channel) => [
    { beat: 0, bytes: [PROGRAM_CHANGE | channel, program] },
    ...notes.flatMap(({ startBeat, durationBeats, pitch, velocity }) => [
      { beat: startBeat, bytes: [NOTE_ON | channel, pitch, velocity] },
      { beat: startBeat + durationBeats, bytes: [NOTE_OFF | channel, pitch, 0] },
    ]),
  ]);
  const track = [0, ...SET_TEMPO, ...encodeBigEndian(Math.round(60e6 / beatsPerMinute), 3)];
  let previousTick = 0;
  for (const { beat, bytes } of events.sort((first, second) => first.beat - second.beat)) {
    const tick = Math.round(beat * TICKS_PER_BEAT);
    track.push(...encodeVariableLength(tick - previousTick), ...bytes);
    previousTick = tick;
  }
  track.push(0, ...END_OF_TRACK);
  return Buffer.concat([
    Buffer.from('MThd'),
    encodeBigEndian(6, 4), // Size of the header
    encodeBigEndian(0, 2), // Format
    encodeBigEndian(1, 2), // Track count
    encodeBigEndian(TICKS_PER_BEAT, 2),
    Buffer.from('MTrk'),
    encodeBigEndian(track.length, 4),
    Buffer.from(track),
  ]);
}
