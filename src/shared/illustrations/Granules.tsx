import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

interface GranuleLayout {
  spacing: number;
  radius: number;
  colors: readonly string[];
}

interface GranuleLayer {
  color: string;
  path: string;
}

const CUP = { centerX: 100, top: 127, bottom: 184, topHalfWidth: 34, taper: 0.09 };

function buildCirclePath(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
}

/** Fills the cup with staggered rows of circles. One path per colour keeps the view count low. */
function buildLayers({ spacing, radius, colors }: GranuleLayout): GranuleLayer[] {
  const circles: { path: string; colorIndex: number }[] = [];
  for (let row = 0, y = CUP.top; y + radius < CUP.bottom; row += 1, y += spacing * 0.88) {
    const halfWidth = CUP.topHalfWidth - (y - CUP.top) * CUP.taper - radius;
    const firstX = CUP.centerX - halfWidth + (row % 2) * (spacing / 2);
    for (let column = 0, x = firstX; x <= CUP.centerX + halfWidth + 1; column += 1, x += spacing) {
      const variation = ((column * 3 + row * 2) % 5) / 4;
      circles.push({
        path: buildCirclePath(x, y + variation * 2, radius + variation - 0.5),
        colorIndex: (column + row * 2) % colors.length,
      });
    }
  }
  return colors.map((color, colorIndex) => ({
    color,
    path: circles
      .filter((circle) => circle.colorIndex === colorIndex)
      .map((circle) => circle.path)
      .join(''),
  }));
}

const LAYERS = {
  sphagnum: buildLayers({ spacing: 9, radius: 6, colors: ['#8C9C4F', '#A9B665', '#C2C47C'] }),
  perlite: buildLayers({ spacing: 7.4, radius: 3.2, colors: ['#B9C6CC', '#9FB0B8', '#D3DCE0'] }),
  leca: buildLayers({ spacing: 11.4, radius: 5.5, colors: ['#C9794E', '#A95F3A', '#DB9064'] }),
};

export type GranularMedium = keyof typeof LAYERS;

export function Granules({ medium }: { medium: GranularMedium }): ReactNode {
  return LAYERS[medium].map(({ color, path }) => <Path key={color} d={path} fill={color} />);
}
