import type { Drawing } from './drawing';

const GRILLE_PATH =
  'M180 129H120Q113 129 111 122L107 94Q106 86 114 86H246Q254 86 253 94L249 122Q247 129 240 129H180';

export const PICKUP_DRAWING: Drawing = {
  shapes: [
    ['tyre', 'M45 144h48v38a7 7 0 0 1-7 7H52a7 7 0 0 1-7-7Z', 'mirrored'],
    ['interior', 'M56 160h2v27h-2ZM68 160h2v27h-2ZM80 160h2v27h-2Z', 'mirrored'],
    ['trim', 'M124 16h6v10h-6ZM68 58H92V63H68Z', 'mirrored'],
    ['lampHousing', 'M118 11H242a4 4 0 0 1 0 8H118a4 4 0 0 1 0-8Z'],
    ['trim', 'M56 43H67Q72 43 72 48V63Q72 68 67 68H57Q51 68 51 62V48Q51 43 56 43Z', 'mirrored'],
    ['cabin', 'M86 70L99 33Q102 25 112 24Q180 20 248 24Q258 25 261 33L274 70Z'],
    ['glass', 'M96 64L106 36Q108 31 114 31Q180 28 246 31Q252 31 254 36L264 64Z'],
    [
      'interior',
      'M120 64Q121 53 132 52V46Q132 42 136 42H145Q149 42 149 46V52Q160 53 161 64Z',
      'mirrored',
    ],
    ['reflection', 'M96 64L106 36Q108 31 114 31L162 29.6L136 64Z'],
    [
      'body',
      'M86 66L60 72Q50 75 49 85L48 106Q42 112 42 122V146H318V122Q318 112 312 106L311 85Q310 75 300 72L274 66Q180 61 86 66Z',
    ],
    ['reflection', 'M132 64H228L236 81H124Z'],
    ['crease', 'M132 65L124 80M52 82Q90 79 124 80H180', 'mirrored'],
    ['lampHousing', 'M59 87H99L103 121H76L57 116Q55 115 55 112V91Q55 87 59 87Z', 'mirrored'],
    ['lamp', 'M92 93H62V110L78 115H95', 'mirrored'],
    ['metal', 'M71 100h9v7h-9ZM85 100h9v7h-9Z', 'mirrored'],
    [
      'metal',
      'M44 131H100L110 136H250L260 131H316Q320 131 320 136L318 153Q317 161 308 161H52Q43 161 42 153L40 136Q40 131 44 131Z',
    ],
    ['opening', 'M55 138H92L99 154H61Q56 154 56 149Z', 'mirrored'],
    ['slat', 'M64 143H88M64 148H90', 'mirrored'],
    ['opening', 'M128 142H232L228 155H132Z'],
    ['slat', 'M136 148.5H224'],
    ['opening', GRILLE_PATH],
    ['slat', 'M113 93H247M114 99H246M116 116H244M117 122H243'],
    ['metal', 'M112 104H248L247 111H113Z'],
  ],
  zonePaths: {
    grille: GRILLE_PATH,
    roofBar: 'M119 15H241',
    leftIntake: 'M56 139L57 149Q57 153 61 153H97',
    rightIntake: 'M304 139L303 149Q303 153 299 153H263',
    dashboard: 'M104 60Q180 57 256 60',
    underglow: 'M99 164H261',
  },
};
