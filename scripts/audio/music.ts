import type { Note, Score } from './midi';
import { createSeededRandom } from './synthesizer';

const BEATS_PER_BAR = 4;
const ENDING_SEC = 2.5;
const MIDDLE_C = 60;
const MAJOR_SCALE = [0, 2, 4, 5, 7, 9, 11];
const CHORD_TONES = [0, 2, 4];
/** The scale degrees of the chord roots of a four-bar phrase; 0 is the tonic. */
const PROGRESSIONS = [
  [0, 5, 3, 4],
  [0, 3, 0, 4],
  [0, 2, 3, 4],
  [3, 0, 1, 4],
];
/** Melody onsets within a bar, in beats. */
const RHYTHMS = [
  [0, 1, 1.5, 2],
  [0, 0.5, 1, 2, 3],
  [0, 1.5, 2, 3],
  [0, 1, 2, 2.5],
];
const CADENCE_RHYTHM = [0, 2];
/** Indices of the two phrases in playing order. */
const FORM = [0, 0, 1, 0];

const INSTRUMENTS = {
  piano: 0,
  electricPiano: 4,
  celesta: 8,
  musicBox: 10,
  vibraphone: 11,
  marimba: 12,
  guitar: 24,
  bass: 32,
  pizzicato: 45,
  harp: 46,
  clarinet: 71,
  flute: 73,
  kalimba: 108,
};

const MOODS = {
  sunny: { beatsPerMinute: 108, lead: 'marimba', backing: 'guitar', isArpeggiated: false },
  playful: { beatsPerMinute: 116, lead: 'clarinet', backing: 'pizzicato', isArpeggiated: false },
  curious: { beatsPerMinute: 98, lead: 'vibraphone', backing: 'pizzicato', isArpeggiated: true },
  breezy: { beatsPerMinute: 102, lead: 'flute', backing: 'guitar', isArpeggiated: true },
  gentle: { beatsPerMinute: 86, lead: 'musicBox', backing: 'harp', isArpeggiated: true },
  busy: { beatsPerMinute: 112, lead: 'kalimba', backing: 'piano', isArpeggiated: false },
  dreamy: { beatsPerMinute: 90, lead: 'celesta', backing: 'electricPiano', isArpeggiated: true },
} as const;

export type MusicMood = keyof typeof MOODS;

/** A note of one bar, whose pitch is a degree of the major scale. */
type BarNote = Omit<Note, 'pitch'> & { degree: number };

interface Bar {
  root: number;
  melody: BarNote[];
}

type PickItem = <Item>(items: readonly Item[]) => Item;

/** Puts chord tones on the strong beats and moves by step between them. */
function composePhrase(pickItem: PickItem): Bar[] {
  const motif = pickItem(RHYTHMS);
  const rhythms = [motif, pickItem(RHYTHMS), motif, CADENCE_RHYTHM];
  let degree = pickItem([2, 4, 7]);
  return pickItem(PROGRESSIONS).map((root, barIndex) => {
    const onsets = rhythms[barIndex]!;
    const melody = onsets.map((startBeat, index) => {
      const isStrong = startBeat % 2 === 0;
      const candidates = (isStrong ? [-2, -1, 0, 1, 2] : [-1, 1])
        .map(step => degree + step)
        .filter(next => next >= 0 && next <= 9)
        .filter(next => !isStrong || CHORD_TONES.includes((next - root + 7) % 7));
      degree = pickItem(candidates);
      const durationBeats = 0.85 * ((onsets[index + 1] ?? BEATS_PER_BAR) - startBeat);
      return { startBeat, durationBeats, degree, velocity: isStrong ? 68 : 58 };
    });
    return { root, melody };
  });
}

function composeBacking(root: number, isArpeggiated: boolean): BarNote[] {
  const note = { durationBeats: 0.45, velocity: 48 };
  return isArpeggiated
    ? [0, 4, 7, 4, 2, 4, 7, 4].map((tone, index) => ({
        ...note,
        startBeat: index / 2,
        degree: root + tone,
      }))
    : [1, 3].flatMap(startBeat =>
        CHORD_TONES.map(tone => ({ ...note, startBeat, degree: root + tone })),
      );
}

function composeBass(root: number): BarNote[] {
  return [0, 2].map(startBeat => ({ startBeat, durationBeats: 1.4, degree: root, velocity: 62 }));
}

/** Composes a piece that resolves just before `durationSec`. `seed` selects its key and tune. */
export function composeMusic(mood: MusicMood, seed: number, durationSec: number): Score {
  const { beatsPerMinute, lead, backing, isArpeggiated } = MOODS[mood];
  const getRandom = createSeededRandom(seed);
  const pickItem: PickItem = items => items[Math.floor(getRandom() * items.length)]!;
  const phrases = [composePhrase(pickItem), composePhrase(pickItem)];
  const tonic = MIDDLE_C + pickItem([0, 2, 3, 5, 7]);
  const cycle = FORM.flatMap(phraseIndex => phrases[phraseIndex]!);
  const playingMinutes = (durationSec - ENDING_SEC) / 60;
  const barCount = Math.round((playingMinutes * beatsPerMinute) / BEATS_PER_BAR);
  const finalNote = { startBeat: 0, durationBeats: BEATS_PER_BAR, degree: 7, velocity: 62 };

  const arrangePart = (program: number, octave: number, composeBar: (bar: Bar) => BarNote[]) => {
    const bars = Array.from({ length: barCount }, (_, index) => cycle[index % cycle.length]!);
    const notes = [...bars.map(composeBar), [finalNote]].flatMap((barNotes, barIndex) =>
      barNotes.map(({ degree, ...note }) => ({
        ...note,
        startBeat: barIndex * BEATS_PER_BAR + note.startBeat,
        pitch: tonic + 12 * (octave + Math.floor(degree / 7)) + MAJOR_SCALE[degree % 7]!,
      })),
    );
    return { program, notes };
  };

  return {
    // The tempo is adjusted so that a whole number of bars fills the video.
    beatsPerMinute: (barCount * BEATS_PER_BAR) / playingMinutes,
    parts: [
      arrangePart(INSTRUMENTS[lead], 0, bar => bar.melody),
      arrangePart(INSTRUMENTS[backing], -1, bar => composeBacking(bar.root, isArpeggiated)),
      arrangePart(INSTRUMENTS.bass, -2, bar => composeBass(bar.root)),
    ],
  };
}
