import { randomUUID } from 'node:crypto';
import { hardware } from '../hardware';
import { present, slideAway } from './modal';

function resultWith(bytes) {
  if (!bytes) return { canceled: true, assets: null };
  const uri = `file:///cache/ImagePicker/${randomUUID()}.jpeg`;
  hardware.files.set(uri, bytes);
  return { canceled: false, assets: [{ uri }] };
}

export async function launchImageLibraryAsync() {
  present('picker');
  const bytes = await hardware.pickFromGallery();
  slideAway(500);
  return resultWith(bytes);
}

export async function getPendingResultAsync() {
  const bytes = hardware.pickedWhileKilled;
  hardware.pickedWhileKilled = null;
  return bytes && resultWith(bytes);
}
