import { Resvg } from '@resvg/resvg-js';
import { readFileSync, writeFileSync } from 'node:fs';

interface Output {
  fileName: string;
  /** An element of the source, centered on the origin. */
  elementId: string;
  /** Width and height of the rendered area, in source units. */
  viewSize: [number, number];
  widthPx: number;
}

const FONT_FILE = require.resolve('@expo-google-fonts/montserrat/700Bold/Montserrat_700Bold.ttf');

// Android guarantees only a circle of 66/108 of the layer. The mark's radius is 440 units.
const ADAPTIVE_LAYER = { viewSize: [1500, 1500], widthPx: 1024 } satisfies Partial<Output>;

const OUTPUTS: Output[] = [
  { fileName: 'icon.png', elementId: 'icon', viewSize: [1024, 1024], widthPx: 1024 },
  { fileName: 'adaptive-icon.png', elementId: 'lit-mark', ...ADAPTIVE_LAYER },
  { fileName: 'monochrome-icon.png', elementId: 'monochrome-mark', ...ADAPTIVE_LAYER },
  { fileName: 'splash-icon.png', elementId: 'flat-mark', viewSize: [1024, 1024], widthPx: 1024 },
  { fileName: 'wordmark.png', elementId: 'wordmark', viewSize: [720, 160], widthPx: 630 },
];

function renderPng(source: string, { elementId, viewSize, widthPx }: Output): Buffer {
  const [width, height] = viewSize;
  const viewBox = [-width / 2, -height / 2, width, height].join(' ');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">
    <defs>${source}</defs><use href="#${elementId}"/>
  </svg>`;
  const renderer = new Resvg(svg, {
    fitTo: { mode: 'width', value: widthPx },
    font: { fontFiles: [FONT_FILE], loadSystemFonts: false },
  });
  return renderer.render().asPng();
}

const source = readFileSync('assets/brand.svg', 'utf8');
for (const output of OUTPUTS) {
  writeFileSync(`assets/${output.fileName}`, renderPng(source, output));
}
