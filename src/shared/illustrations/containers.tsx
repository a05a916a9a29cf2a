import type { ReactNode } from 'react';
import { Ellipse, G, Path, Rect } from 'react-native-svg';
import { type GranularMedium, Granules } from './Granules';

const GLASS_COLOR = '#DFF7FF';
const POT_COLORS = {
  nursery: { body: '#8A6A55', shade: '#755743', rim: '#A07E66' },
  terracotta: { body: '#D9825B', shade: '#C26E49', rim: '#E8966F' },
};

interface ContainerProps {
  foliage: ReactNode;
  roots: ReactNode;
}

function Glass({ outline }: { outline: string }): ReactNode {
  return (
    <Path
      d={outline}
      fill={GLASS_COLOR}
      fillOpacity={0.14}
      stroke={GLASS_COLOR}
      strokeOpacity={0.7}
      strokeWidth={2}
      strokeLinejoin="round"
    />
  );
}

export function Jar({ foliage, roots }: ContainerProps): ReactNode {
  return (
    <>
      <Path
        d="M66 132C78 128 88 135 100 132S122 128 134 132C135 135 135 137 135 140V168C135 179 128 185 116 185H84C72 185 65 179 65 168V140C65 137 65 135 66 132Z"
        fill="#58B8F0"
        fillOpacity={0.55}
      />
      {foliage}
      {roots}
      <Glass outline="M82 104V112C82 118 64 122 64 140V168C64 180 72 186 84 186H116C128 186 136 180 136 168V140C136 122 118 118 118 112V104Z" />
      <Rect
        transform="translate(78 100)"
        width={44}
        height={7}
        rx={3.5}
        fill={GLASS_COLOR}
        fillOpacity={0.85}
      />
    </>
  );
}

export function Cup({
  medium,
  foliage,
  roots,
}: ContainerProps & { medium: GranularMedium }): ReactNode {
  return (
    <>
      <Granules medium={medium} />
      {foliage}
      {roots}
      <Glass outline="M62 112H138L132 176C131 183 127 186 120 186H80C73 186 69 183 68 176Z" />
    </>
  );
}

export function AirLayer({ foliage, roots }: ContainerProps): ReactNode {
  return (
    <>
      <Path d="M100 190C102 176 100 160 100 140" stroke="#8A6A55" strokeWidth={7} />
      {foliage}
      <Ellipse cx={100} cy={142} rx={26} ry={30} fill="#8C9C4F" />
      <G transform="translate(25 22) scale(0.75)">{roots}</G>
      <Glass outline="M100 110C118 112 128 126 128 142S118 172 100 174C82 172 72 158 72 142S82 112 100 110Z" />
      <Path d="M91 111H109M91 173H109" stroke="#E8C48A" strokeWidth={4.5} />
    </>
  );
}

interface PotProps {
  material: keyof typeof POT_COLORS;
  foliage: ReactNode;
}

export function Pot({ material, foliage }: PotProps): ReactNode {
  const { body, shade, rim } = POT_COLORS[material];
  return (
    <>
      {foliage}
      <Ellipse cx={100} cy={126} rx={36} ry={6} fill="#3B2A20" />
      <Path d="M66 138H134L127 178C126 184 122 186 117 186H83C78 186 74 184 73 178Z" fill={body} />
      <Path d="M112 138H134L127 178C126 184 122 186 117 186H108Z" fill={shade} />
      <Rect transform="translate(60 125)" width={80} height={16} rx={5} fill={rim} />
    </>
  );
}
