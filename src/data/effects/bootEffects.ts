import { PASTEL_COLOURS, SPECTRUM_COLOURS, type EffectRow } from './effectRow';

/** One-shot welcome animations. */
export const BOOT_EFFECT_ROWS: EffectRow[] = [
  ['e_welcome', 'Welcome', 'fill', 6, ['#FFD27A', '#F07C0A']],
  ['e_ignition', 'Ignition', 'unfold', 8, ['#FF4530', '#B3001B']],
  ['e_ice_breaker', 'Ice Breaker', 'converge', 6, ['#A3F3FF', '#00A0E0']],
  ['e_red_carpet', 'Red Carpet', 'fill', 4, ['#FF3355', '#8F0024']],
  ['e_first_light', 'First Light', 'unfold', 4, ['#FFFFFF', '#B5C4E3']],
  ['e_stardust', 'Stardust', 'dissolve', 5, ['#D98CFF', '#6A1FF0']],
  ['e_green_light', 'Green Light', 'fill', 8, ['#7DFF6B', '#00A852']],
  ['e_open_wings', 'Open Wings', 'unfold', 6, ['#4DB2FF', '#1F33E8']],
  ['e_prism_gate', 'Prism Gate', 'converge', 5, SPECTRUM_COLOURS],
  ['e_daybreak', 'Daybreak', 'unfold', 2, ['#FFC24D', '#FF5C7A', '#8A3DFF']],
  ['e_curtain_call', 'Curtain Call', 'converge', 3, ['#FF5CC0', '#8514CC']],
  ['e_frost', 'Frost', 'dissolve', 4, ['#E6FAFF', '#38C6F4']],
  ['e_launch_control', 'Launch Control', 'fill', 10, ['#00F0D0', '#2D5BFF']],
  ['e_kindling', 'Kindling', 'dissolve', 6, ['#FFB547', '#F04A00']],
  ['e_emerald_gate', 'Emerald Gate', 'converge', 7, ['#4DFFA6', '#008F55']],
  ['e_confetti_drop', 'Confetti Drop', 'dissolve', 8, PASTEL_COLOURS],
];
