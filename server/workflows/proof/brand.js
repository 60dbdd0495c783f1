import { palette } from '@freight/domain/palette';

/** The name and the truck on its tile, as SVG paths, for what customers are sent. */
export const BRAND = {
  name: 'Freight Driver',
  colour: palette.mainGradient[0],
  size: 32,
  radius: 8,
  body: 'M5 9h13v11H5zM19.5 12H24l3 4v4h-7.5z',
  wheels: 'M7 22a3 3 0 1 0 6 0a3 3 0 1 0-6 0M19.5 22a3 3 0 1 0 6 0a3 3 0 1 0-6 0',
};
