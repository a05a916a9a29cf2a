import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

const PALETTES = {
  living: { stem: '#6BCB8B', mature: ['#3DB878', '#2E9E66'], young: ['#63D38E', '#48BC7B'] },
  failed: { stem: '#9AA5A1', mature: ['#87918D', '#737C79'], young: ['#AAB3B0', '#949E9A'] },
} as const;

interface LeafProps {
  transform: string;
  colors: readonly [lit: string, shaded: string];
}

function Leaf({ transform, colors: [litColor, shadedColor] }: LeafProps): ReactNode {
  return (
    <G transform={transform}>
      <Path
        d="M0 0C-9 7-25 3-26-14C-27-31-10-42 0-58C10-42 27-31 26-14C25 3 9 7 0 0Z"
        fill={litColor}
      />
      <Path d="M0 0C9 7 25 3 26-14C27-31 10-42 0-58Z" fill={shadedColor} />
      <Path
        d="M0 0V-46M0-9L-15-18M0-9L15-18M0-22L-11-31M0-22L11-31"
        stroke="#E2FBE0"
        strokeOpacity={0.5}
        strokeWidth={1.3}
      />
    </G>
  );
}

interface FoliageProps {
  hasLowerLeaves: boolean;
  hasFailed: boolean;
}

export function Foliage({ hasLowerLeaves, hasFailed }: FoliageProps): ReactNode {
  const { stem, mature, young } = PALETTES[hasFailed ? 'failed' : 'living'];
  return (
    <>
      <Path
        d="M100 146C99 120 98 96 104 66M99 100C94 88 86 82 76 78M101 92C108 86 116 83 125 82"
        stroke={stem}
        strokeWidth={3.6}
      />
      {hasLowerLeaves && (
        <>
          <Path
            d="M100 118C88 106 76 104 64 108M101 116C114 104 128 104 138 110"
            stroke={stem}
            strokeWidth={3}
          />
          <Leaf transform="translate(64 108) rotate(-108) scale(0.62)" colors={mature} />
          <Leaf transform="translate(138 110) rotate(112) scale(0.58)" colors={young} />
        </>
      )}
      <Leaf transform="translate(76 78) rotate(-56) scale(0.86)" colors={mature} />
      <Leaf transform="translate(125 82) rotate(66) scale(0.7)" colors={mature} />
      <Leaf transform="translate(104 66) rotate(10) scale(0.92)" colors={young} />
    </>
  );
}
