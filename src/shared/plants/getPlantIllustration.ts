import { METHODS } from '../../domain/propagation';
import type { IllustrationSubject } from '../illustrations/PlantIllustration';

/** A potted plant. `method` sets only its background colour, which is constant for a `plantId`. */
export function getPlantIllustration(plantId: string): IllustrationSubject {
  const method = METHODS[plantId.charCodeAt(0) % METHODS.length] ?? 'soil';
  return { method, stage: 'established' };
}
