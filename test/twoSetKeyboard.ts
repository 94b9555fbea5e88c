import { assemble, disassemble } from 'es-hangul';

/**
 * Returns the text that an input holds after each keystroke while `text` is typed on a two-set
 * (두벌식) keyboard: ㅇ, 에, 엔, 에너, 에넞, 에너지.
 */
export function getCompositionStates(text: string): string[] {
  const keystrokes = [...disassemble(text)];
  return keystrokes.map((_, index) => composeKeystrokes(keystrokes.slice(0, index + 1).join('')));
}

// Any other character, such as a space or a digit, ends the composition.
function composeKeystrokes(keystrokes: string): string {
  return keystrokes.replace(/[ㄱ-ㅣ]+/g, jamo => assemble([...jamo]));
}
