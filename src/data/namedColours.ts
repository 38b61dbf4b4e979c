/** The colour picker's swatches, by the name that a screen reader speaks. */
export const NAMED_COLOURS = {
  Red: '#FF1F3D',
  Orange: '#FF7A00',
  Yellow: '#FFD400',
  Green: '#14E05A',
  Cyan: '#00E0FF',
  Blue: '#1F5CFF',
  Purple: '#8F2BFF',
  Pink: '#FF3DB8',
  'Warm white': '#FFE3C4',
  White: '#FFFFFF',
};
