// Starts the worker thread when the server runs from source, where a thread cannot load TypeScript
// by itself. The build puts a bundle of analyse-texts.ts under this file's name.
import { tsImport } from 'tsx/esm/api';

export const { analyseTexts } = await tsImport('./analyse-texts.ts', import.meta.url);
