import type { ReactNode } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import type { Method, Stage } from '../../../src/domain/propagation';
import { AirLayer, Cup, Jar, Pot } from '../../../src/shared/illustrations/containers';
import { Foliage } from '../../../src/shared/illustrations/Foliage';
import { Roots } from '../../../src/shared/illustrations/Roots';

export const SAMPLE_PICTURE_SIZE = { width: 720, height: 960 };

/** The view through the window: the sky from top to bottom, and the colour of the light. */
const BACKDROPS = [
  { top: '#27466B', bottom: '#3F7580', light: '#FFD9A0' },
  { top: '#43396B', bottom: '#96606A', light: '#FFC58F' },
  { top: '#1D4650', bottom: '#587A66', light: '#F6F0B5' },
] as const;
const BOKEH_CIRCLES = [
  { cx: 44, cy: 186, r: 17 },
  { cx: 70, cy: 214, r: 11 },
  { cx: 198, cy: 200, r: 20 },
  { cx: 228, cy: 172, r: 12 },
  { cx: 222, cy: 224, r: 9 },
];

export interface SampleScene {
  method: Method;
  stage: Stage;
  /** From 0 (no roots) to 1 (full length). */
  rootScale: number;
  backdropIndex: number;
}

function Subject({ method, stage, rootScale }: SampleScene): ReactNode {
  const foliage = <Foliage hasLowerLeaves={stage === 'established'} hasFailed={false} />;
  const hasRoots = rootScale > 0;
  const roots = (
    <g transform={`translate(100 140) scale(${hasRoots ? rootScale : 1}) translate(-100 -140)`}>
      <Roots hasRoots={hasRoots} />
    </g>
  );
  if (stage === 'potting' || stage === 'established' || method === 'soil') {
    return <Pot material="terracotta" foliage={foliage} />;
  }
  if (method === 'water' || method === 'air_layering') {
    const Container = method === 'water' ? Jar : AirLayer;
    return <Container foliage={foliage} roots={roots} />;
  }
  return <Cup medium={method} foliage={foliage} roots={roots} />;
}

function WindowsillScene(scene: SampleScene): ReactNode {
  const { top, bottom, light } = BACKDROPS[scene.backdropIndex % BACKDROPS.length] ?? BACKDROPS[0];
  return (
    <svg xmlns="http://www.w3.org/2000/svg" {...SAMPLE_PICTURE_SIZE} viewBox="0 0 270 360">
      <linearGradient id="sky" x2={0} y2={1}>
        <stop stopColor={top} />
        <stop offset={1} stopColor={bottom} />
      </linearGradient>
      <radialGradient id="glow">
        <stop stopColor={light} stopOpacity={0.5} />
        <stop offset={1} stopColor={light} stopOpacity={0} />
      </radialGradient>
      <linearGradient id="sill" x2={0} y2={1}>
        <stop stopColor="#6B4F3B" />
        <stop offset={1} stopColor="#96714F" />
      </linearGradient>
      <rect width={270} height={250} fill="url(#sky)" />
      <circle cx={215} cy={70} r={130} fill="url(#glow)" />
      {BOKEH_CIRCLES.map((circle) => (
        <circle key={circle.cx} {...circle} fill="url(#glow)" />
      ))}
      <rect y={240} width={270} height={10} fill="#1F2B2B" />
      <rect y={248} width={270} height={112} fill="url(#sill)" />
      <ellipse cx={128} cy={267} rx={44} ry={6} opacity={0.25} />
      <g transform="translate(35 82)" fill="none" strokeLinecap="round">
        <Subject {...scene} />
      </g>
    </svg>
  );
}

/** Returns the bytes of a JPEG. Needs a browser. */
export async function renderSamplePicture(scene: SampleScene): Promise<Uint8Array> {
  const markup = renderToStaticMarkup(<WindowsillScene {...scene} />);
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(markup)}`;
  await image.decode();
  const canvas = Object.assign(document.createElement('canvas'), SAMPLE_PICTURE_SIZE);
  canvas.getContext('2d')?.drawImage(image, 0, 0);
  // toBlob encodes only while the page is idle, which delays the start of the app.
  const response = await fetch(canvas.toDataURL('image/jpeg', 0.85));
  return new Uint8Array(await response.arrayBuffer());
}
