import { Readable } from 'node:stream';
import { ZipFile } from 'yazl';

/**
 * A stream of a ZIP of `{name, content, compress}`. Each `content` is an async iterable, which is
 * read only when its turn comes. A failure cuts the stream, so that the ZIP cannot pass for whole.
 */
export function streamZip(files, mtime) {
  const zip = new ZipFile();
  const fail = (error) => zip.outputStream.destroy(error);
  zip.on('error', fail);
  for (const { name, content, compress } of files) {
    zip.addReadStreamLazy(name, { compress, mtime }, (start) =>
      start(null, Readable.from(content, { objectMode: false }).on('error', fail)),
    );
  }
  zip.end();
  return zip.outputStream;
}
