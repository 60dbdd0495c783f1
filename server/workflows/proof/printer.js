const IDLE_MS = 60 * 60_000;

/** Prints proofs on a thread of their own, which starts with the first and ends when left idle. */
export function createPrinter() {
  let opening;

  async function open() {
    const { Tinypool } = await import('tinypool');
    const filename = new URL('./pdf/print.js', import.meta.url).href;
    const threads = { minThreads: 0, maxThreads: 1, idleTimeout: IDLE_MS };
    return new Tinypool({ filename, name: 'printProof', ...threads });
  }

  return {
    async print(proof) {
      const pdf = await (await (opening ??= open())).run(proof);
      return Buffer.from(pdf.buffer, pdf.byteOffset, pdf.length);
    },
    stop: async () => (await opening)?.destroy(),
  };
}
