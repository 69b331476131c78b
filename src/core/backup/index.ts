// One module for screens to load with import(), since most readers seldom need any of it.
export { exportBackup } from './export';
export { previewImport, type ImportPreview } from './preview';
export { MAX_FILE_MEGABYTES } from './read-file';
