import { hardware } from '../hardware';

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }

  get name() {
    return this.uri.split('/').at(-1);
  }
}

export class File extends Entry {
  get exists() {
    return hardware.files.has(this.uri);
  }

  get size() {
    return hardware.files.get(this.uri)?.length ?? 0;
  }

  async bytes() {
    return hardware.files.get(this.uri);
  }

  write(content, { encoding } = {}) {
    hardware.files.set(this.uri, Buffer.from(content, encoding));
  }

  delete() {
    if (!hardware.files.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }

  // Asynchronous, and afterwards this object names the new place.
  async move(target) {
    await null;
    const bytes = hardware.files.get(this.uri);
    this.delete();
    hardware.files.set(target.uri, bytes);
    this.uri = target.uri;
  }
}

export class Directory extends Entry {
  get exists() {
    return this.list().length > 0;
  }

  create() {}

  list() {
    return [...hardware.files.keys()]
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .map((uri) => new File(uri));
  }

  delete() {
    this.list().forEach((file) => file.delete());
  }
}

export const Paths = {
  document: new Directory('file:///documents'),
  cache: new Directory('file:///cache'),
};
