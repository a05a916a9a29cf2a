import type { ReactNode } from 'react';
import Animated, { useAnimatedProps, useDerivedValue, withTiming } from 'react-native-reanimated';
import { Circle, Path } from 'react-native-svg';
import { MOTION } from '../theme/tokens';

const ROOT_COLOR = '#FFF3D6';
const ROOT_PATHS = [
  {
    d: 'M100 138C88 142 82 152 80 168M100 141C112 146 119 154 120 171M100 146C96 158 103 166 98 178',
    strokeWidth: 2.4,
  },
  {
    d: 'M86 149C80 150 76 153 73 158M83 157C88 162 89 168 88 174M115 152C121 152 125 155 128 160M99 162C105 165 109 170 109 177',
    strokeWidth: 1.3,
  },
];
/** Longer than any root, so that one dash covers it. */
const DASH_LENGTH = 44;

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface RootsProps {
  hasRoots: boolean;
}

function StemNode(): ReactNode {
  return <Circle cx={100} cy={138} r={3.4} fill="#B9E6B0" />;
}

export function Roots({ hasRoots }: RootsProps): ReactNode {
  if (!hasRoots) {
    return <StemNode />;
  }
  return ROOT_PATHS.map((path) => <Path key={path.d} {...path} stroke={ROOT_COLOR} />);
}

function GrowingPath({ hasRoots, ...path }: RootsProps & (typeof ROOT_PATHS)[number]): ReactNode {
  const progress = useDerivedValue(() =>
    withTiming(Number(hasRoots), { duration: MOTION.rootGrowth }),
  );
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: DASH_LENGTH * (1 - progress.get()),
    strokeOpacity: progress.get(),
  }));
  return (
    <AnimatedPath
      {...path}
      stroke={ROOT_COLOR}
      strokeDasharray={[DASH_LENGTH, DASH_LENGTH]}
      animatedProps={animatedProps}
    />
  );
}

/** Draws the roots in when `hasRoots` becomes true. */
export function AnimatedRoots({ hasRoots }: RootsProps): ReactNode {
  return (
    <>
      {!hasRoots && <StemNode />}
      {ROOT_PATHS.map((path) => (
        <GrowingPath key={path.d} {...path} hasRoots={hasRoots} />
      ))}
    </>
  );
}
