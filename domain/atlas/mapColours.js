import { palette, tones } from '../palette.js';

/** The app's maps and the console's are drawn alike. */
export const mapColours = {
  sea: '#D9EAF2',
  abroad: '#E7E6E2',
  home: '#F3F6EC',
  settlement: '#E1E5D5',
  border: '#C9C4BA',
  town: palette.inputBorder,
  townName: palette.secondaryText,
  route: palette.secondaryText,
  driven: palette.mainGradient[0],
  origin: palette.text,
  destination: tones.success.text,
  stop: tones.warning.text,
  truck: palette.mainGradient[0],
};

export const ATLAS_CREDIT = 'GeoNames · Natural Earth';
