import type { Material } from '../../../data/vehicles/drawings/drawing';

interface MaterialStyle {
  /** Evenly spaced gradient stops, from the top of the shape to its bottom. */
  fill?: string[];
  stroke?: { color: string; width: number };
}

export const BACKDROP_COLOR = '#172036';

/** The vehicle stands in the dark in both themes. */
export const MATERIAL_STYLES: Record<Material, MaterialStyle> = {
  tyre: { fill: ['#020306', '#020306'] },
  trim: { fill: ['#2b354a', '#1b2333'], stroke: { color: '#465269', width: 0.8 } },
  cabin: { fill: ['#2e394f', '#212a3c'], stroke: { color: '#55627b', width: 0.8 } },
  glass: { fill: ['#111827', '#04060b'] },
  interior: { fill: ['#161e2e', '#0a0e18'] },
  reflection: { fill: ['#b4c8f014', '#b4c8f000'] },
  body: {
    fill: ['#39445a', '#1a2233', '#121927', '#0b101b'],
    stroke: { color: '#465269', width: 0.8 },
  },
  panel: { fill: ['#0c111c', '#1a2233'], stroke: { color: '#273145', width: 0.7 } },
  metal: { fill: ['#3b465c', '#1e2738', '#141b29'], stroke: { color: '#4b5870', width: 0.7 } },
  crease: { stroke: { color: '#55627b', width: 0.7 } },
  lampHousing: { fill: ['#060910', '#060910'], stroke: { color: '#3b465c', width: 0.7 } },
  lamp: { stroke: { color: '#cbd5e1', width: 2 } },
  opening: { fill: ['#03050a', '#03050a'] },
  slat: { stroke: { color: '#1e2738', width: 1.6 } },
};
