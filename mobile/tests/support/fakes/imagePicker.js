import { randomUUID } from 'node:crypto';
import { hardware } from '../hardware';

function resultWith(bytes) {
  if (!bytes) return { canceled: true, assets: null };
  const uri = `file:///cache/ImagePicker/${randomUUID()}.jpeg`;
  hardware.files.set(uri, bytes);
  return { canceled: false, assets: [{ uri }] };
}

export const launchImageLibraryAsync = async () => resultWith(await hardware.pickFromGallery());

export async function getPendingResultAsync() {
  const bytes = hardware.pickedWhileKilled;
  hardware.pickedWhileKilled = null;
  return bytes && resultWith(bytes);
}
