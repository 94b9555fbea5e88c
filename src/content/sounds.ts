import type { SoundEffectName } from '../services/feedback';

export const SOUND_SOURCES: Record<SoundEffectName, number> = {
  tap: require('../../assets/sounds/tap.wav'),
  correct: require('../../assets/sounds/correct.wav'),
  wrong: require('../../assets/sounds/wrong.wav'),
  star: require('../../assets/sounds/star.wav'),
  celebrate: require('../../assets/sounds/celebrate.wav'),
  place: require('../../assets/sounds/place.wav'),
  bell: require('../../assets/sounds/bell.wav'),
  launch: require('../../assets/sounds/launch.wav'),
  bounce: require('../../assets/sounds/bounce.wav'),
  spring: require('../../assets/sounds/spring.wav'),
  bump: require('../../assets/sounds/bump.wav'),
  burner: require('../../assets/sounds/burner.wav'),
  tick: require('../../assets/sounds/tick.wav'),
};
