import { extractText, getDocumentProxy, getResolvedPDFJS } from 'unpdf';

const times = ([a, b, c, d], [e, f, g, h]) => [
  a * e + c * f,
  b * e + d * f,
  a * g + c * h,
  b * g + d * h,
];

async function reading(bytes, read) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes), { stopAtErrors: true, verbosity: 0 });
  return read(pdf).finally(() => pdf.loadingTask.destroy());
}

/** What a reader could copy out of a PDF, on one line. */
export const textOfPdf = (bytes) =>
  reading(bytes, async (pdf) => (await extractText(pdf)).text.join(' ').replace(/\s+/g, ' '));

/** The `shapes` that a PDF draws, and for each of its `pictures` the matrix that turns it. */
export const drawingOfPdf = (bytes) =>
  reading(bytes, async (pdf) => {
    const { OPS } = await getResolvedPDFJS();
    const [shapes, pictures] = [[], []];
    for (let number = 1; number <= pdf.numPages; number += 1) {
      const { fnArray, argsArray } = await (await pdf.getPage(number)).getOperatorList();
      const matrices = [[1, 0, 0, 1]];
      for (const [at, operator] of fnArray.entries()) {
        if (operator === OPS.save) matrices.unshift(matrices[0]);
        if (operator === OPS.restore) matrices.shift();
        if (operator === OPS.transform) matrices[0] = times(matrices[0], argsArray[at]);
        if (operator === OPS.constructPath) shapes.push(JSON.stringify(argsArray[at]));
        if (operator === OPS.paintImageXObject) pictures.push(matrices[0]);
      }
    }
    return { shapes, pictures };
  });
