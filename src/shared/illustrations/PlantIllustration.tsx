import { memo, type ReactNode } from 'react';
import Svg, { G } from 'react-native-svg';
import type { Method, Outcome, Stage } from '../../domain/propagation';
import { AirLayer, Cup, Jar, Pot } from './containers';
import { Foliage } from './Foliage';
import { AnimatedRoots, Roots } from './Roots';

/** What to draw. A `Propagation` is one. */
export interface IllustrationSubject {
  method: Method;
  stage: Stage;
  outcome?: Outcome;
}

interface PlantIllustrationProps extends IllustrationSubject {
  animatesRoots?: boolean;
}

function Drawing({
  method,
  stage,
  outcome,
  animatesRoots = false,
}: PlantIllustrationProps): ReactNode {
  const hasRoots = stage !== 'cutting';
  const roots = animatesRoots ? (
    <AnimatedRoots hasRoots={hasRoots} />
  ) : (
    <Roots hasRoots={hasRoots} />
  );
  const foliage = (
    <Foliage hasLowerLeaves={stage === 'established'} hasFailed={outcome === 'failed'} />
  );

  if (stage === 'potting' || stage === 'established') {
    return <Pot material="terracotta" foliage={foliage} />;
  }
  switch (method) {
    case 'water':
      return <Jar foliage={foliage} roots={roots} />;
    case 'soil':
      return <Pot material="nursery" foliage={foliage} />;
    case 'air_layering':
      return <AirLayer foliage={foliage} roots={roots} />;
    default:
      return <Cup medium={method} foliage={foliage} roots={roots} />;
  }
}

/** Fills its parent, keeping a square aspect ratio. */
export const PlantIllustration = memo(function PlantIllustration(
  props: PlantIllustrationProps,
): ReactNode {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 200 200">
      <G fill="none" strokeLinecap="round">
        <Drawing {...props} />
      </G>
    </Svg>
  );
});
