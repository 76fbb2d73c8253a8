// Reads a label in the browser. The engine is fetched from our own server at the first scan, and then kept
// running, so that later scans need no connection.
const FOLDER = '/label-reader';
// A phone's full photo takes many times longer to read, and is read no better.
const MAX_SIDE = 1600;

let starting = null;
let report = () => {};

async function startReader() {
  const { createWorker, OEM, PSM } = await import('tesseract.js');
  // When the language cannot be fetched, only the error handler hears of it.
  const worker = await new Promise((resolve, reject) => {
    createWorker('eng', OEM.LSTM_ONLY, {
      workerPath: `${FOLDER}/worker.min.js`,
      corePath: `${FOLDER}/tesseract-core-simd-lstm.wasm.js`,
      langPath: FOLDER,
      workerBlobURL: false,
      cacheMethod: 'none',
      logger: ({ status, progress }) =>
        status === 'recognizing text' && report({ stage: 'reading', progress }),
      errorHandler: reject,
    }).then(resolve, reject);
  });
  // A label is scattered words, not a page of paragraphs.
  await worker.setParameters({ tessedit_pageseg_mode: PSM.SPARSE_TEXT, debug_file: '/dev/null' });
  return worker;
}

async function drawnSmall(uri) {
  const photo = Object.assign(new Image(), { src: uri });
  await photo.decode();
  const scale = Math.min(1, MAX_SIDE / Math.max(photo.width, photo.height));
  const canvas = document.createElement('canvas');
  Object.assign(canvas, { width: Math.ceil(photo.width * scale), height: Math.ceil(photo.height * scale) });
  canvas.getContext('2d').drawImage(photo, 0, 0, canvas.width, canvas.height);
  return canvas;
}

/** The text on a photo. `onProgress` hears { stage: 'preparing' or 'reading', progress from 0 to 1 }. */
export async function recognizeText(uri, onProgress) {
  report = onProgress;
  const canvas = await drawnSmall(uri);
  if (!starting) report({ stage: 'preparing', progress: 0 });
  starting ??= startReader().catch((error) => {
    starting = null;
    throw error;
  });
  return (await (await starting).recognize(canvas)).data.text;
}
