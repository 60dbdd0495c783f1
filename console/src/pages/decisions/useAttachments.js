import { useRef } from 'react';
import { v4 as uuid } from 'uuid';
import { useAction } from '../../hooks/useAction';
import { useConsole } from '../../hooks/useConsole';
import { toJpeg } from '../inbox/toJpeg';

/** Uploads pictures as they are chosen, so that a form and its draft hold only their ids. */
export function useAttachments(onUploaded) {
  const { session } = useConsole();
  const underWay = useRef(null);

  async function upload(files) {
    for (const file of files) {
      const id = uuid();
      await session.upload(id, await toJpeg(file));
      onUploaded(id);
    }
  }

  const attaching = useAction((files) => {
    underWay.current = upload(files).finally(() => (underWay.current = null));
    return underWay.current;
  });
  return { ...attaching, finish: () => underWay.current };
}
