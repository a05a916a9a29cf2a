import type { Method, Stage } from '../../domain/propagation';
import type { IconName } from '../ui/Icon';

export const METHOD_ICONS: Record<Method, IconName> = {
  water: 'water',
  soil: 'shovel',
  sphagnum: 'grass',
  perlite: 'grain',
  leca: 'dots-hexagon',
  air_layering: 'tree',
};

export const STAGE_ICONS: Record<Stage, IconName> = {
  cutting: 'content-cut',
  rooting: 'sprout',
  potting: 'pot',
  established: 'flower-tulip',
};
