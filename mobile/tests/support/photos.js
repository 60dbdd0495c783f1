import { testCard } from '../../../tests/support/pictures';
import { tap, untilGone } from './app';
import { hardware } from './hardware';

/** On the crop step, accepts the photo and waits until it is saved. */
export async function acceptPhoto() {
  await tap('Use photo');
  await untilGone('Check the photo');
}

/** Taps the control of that name, which asks for a photo, and takes one with the camera. */
export async function addPhoto(name) {
  await tap(name);
  await tap('Take a photo');
  await tap('Take the photo');
  await acceptPhoto();
}

/** Taps the control of that name, which takes a signature, and signs on the screen. */
export async function addSignature(name, whenSigned) {
  await tap(name);
  await tap('Sign on the screen');
  const points = [20, 90, 160].map((x) => ({ x, y: x % 70 }));
  hardware.signature = { picture: testCard(), strokes: [{ points }] };
  await whenSigned?.();
  await tap('Use signature');
  await untilGone('Use signature');
}
