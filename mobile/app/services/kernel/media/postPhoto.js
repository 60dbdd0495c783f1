const LONGEST_UPLOAD_MS = 10 * 60_000;

/**
 * Uploads a file, giving up after the request timeout passes with no progress.
 *
 * Progress counts bytes handed to the system, whose buffer can swallow a whole photo at once and
 * then send in silence. So the timeout starts when those bytes would have left on the slowest link.
 */
export async function postPhoto({ api, timing, id, part, onProgress }) {
  await api.renewExpiredToken();
  const form = new FormData();
  form.append('id', id);
  form.append('file', part);

  const stall = new AbortController();
  let startedAt;
  let handedBytes = 0;
  let timer;
  let isOver = false;

  function expectProgress(bytes) {
    // The count starts again when the upload is repeated with a new token.
    if (bytes <= handedBytes) startedAt = Date.now();
    handedBytes = bytes;
    const stillLeavingMs = startedAt + (bytes / 1000) * timing.slowestKilobyte - Date.now();
    clearTimeout(timer);
    timer = setTimeout(() => stall.abort(), Math.max(0, stillLeavingMs) + timing.request);
  }

  expectProgress(0);
  try {
    await api.request({
      method: 'post',
      url: '/media',
      data: form,
      timeout: LONGEST_UPLOAD_MS,
      abortedBy: stall,
      onUploadProgress({ loaded, progress = 0 }) {
        // Progress events are throttled, and the last can come after the answer.
        if (isOver) return;
        expectProgress(loaded);
        onProgress(progress);
      },
    });
  } finally {
    isOver = true;
    clearTimeout(timer);
  }
}
