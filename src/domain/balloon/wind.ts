import { getWave } from '../oscillation';
import { BALLOON_CIRCLES } from './hitAreas';
import type { BalloonConfig } from './types';

const GUST_PERIOD_SEC = 5;

/** Returns the index of the layer that holds the envelope's centre when the basket is at `basketY`. */
export function getWindLayerIndex({ windLayers }: BalloonConfig, basketY: number): number {
  'worklet';
  const envelopeY = basketY + BALLOON_CIRCLES[0].y;
  return windLayers.filter(layer => layer.bottom <= envelopeY).length - 1;
}

export function getWind(config: BalloonConfig, layerIndex: number, timeSec: number): number {
  'worklet';
  const gust = (config.gustFraction ?? 0) * getWave(timeSec, GUST_PERIOD_SEC);
  return config.windLayers[layerIndex]!.wind * (1 + gust);
}

/** Returns how far the gusts have carried the air beyond the mean wind, in metres. */
export function getGustTravel(config: BalloonConfig, layerIndex: number, timeSec: number): number {
  'worklet';
  const amplitude = config.windLayers[layerIndex]!.wind * (config.gustFraction ?? 0);
  const radPerSec = (2 * Math.PI) / GUST_PERIOD_SEC;
  return (amplitude * (1 - Math.cos(radPerSec * timeSec))) / radPerSec;
}
