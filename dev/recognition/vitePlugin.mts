import type {Plugin} from 'vite';

/** Tesseract is told a folder and asks it for `kor.traineddata.gz`, so that name takes no hash. */
const assetFileNames = ({names}: {names: string[]}) =>
  names[0]?.includes('.traineddata') ? 'assets/[name][extname]' : 'assets/[name]-[hash][extname]';

export const recognition = (): Plugin => ({
  name: 'recognition',
  config: () => ({
    // Vite doesn't look into workers at start, and reloads the page when it finds these later.
    optimizeDeps: {include: ['comlink', 'tesseract.js', 'zxing-wasm/reader']},
    worker: {format: 'es', rolldownOptions: {output: {assetFileNames}}},
  }),
});
