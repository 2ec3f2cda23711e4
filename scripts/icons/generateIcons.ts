import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import config from '../../app.config';

interface IconDefinition {
  fileName: string;
  sourceName: string;
  sizePx: number;
  /** The owl's share of the icon's width. */
  scale: number;
  background?: string;
}

const ICON_DIRECTORY = path.resolve(__dirname, '../../assets/icons');
/** The owl's drawing lies this share of its height below the centre of its view box. */
const OWL_OFFSET = 0.035;
/** Android's launchers may cut away all but a circle in the middle. */
const ADAPTIVE_SCALE = 0.54;

const ICONS: IconDefinition[] = [
  {
    fileName: 'app-icon.png',
    sourceName: 'owl.svg',
    sizePx: 1024,
    scale: 0.88,
    background: config.android?.adaptiveIcon?.backgroundColor,
  },
  { fileName: 'adaptive-icon.png', sourceName: 'owl.svg', sizePx: 1024, scale: ADAPTIVE_SCALE },
  {
    fileName: 'monochrome-icon.png',
    sourceName: 'owl-monochrome.svg',
    sizePx: 1024,
    scale: ADAPTIVE_SCALE,
  },
  { fileName: 'splash-icon.png', sourceName: 'owl.svg', sizePx: 1024, scale: 1 },
  { fileName: 'favicon.png', sourceName: 'owl.svg', sizePx: 48, scale: 1.1 },
];

function renderIcon({ sourceName, sizePx, scale, background }: IconDefinition): Buffer {
  const source = readFileSync(path.join(ICON_DIRECTORY, sourceName), 'utf8');
  const owlSize = sizePx * scale;
  const margin = (sizePx - owlSize) / 2;
  const owl = source.replace(
    '<svg ',
    `<svg x="${margin}" y="${margin - owlSize * OWL_OFFSET}" width="${owlSize}" height="${owlSize}" `,
  );
  const icon = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}">${owl}</svg>`;
  return new Resvg(icon, { background }).render().asPng();
}

for (const icon of ICONS) {
  writeFileSync(path.join(ICON_DIRECTORY, icon.fileName), renderIcon(icon));
}
