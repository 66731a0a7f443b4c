import {AppError} from '../shared/AppError.js';
import {prepareExport} from './prepareExport.js';

/** The task of a worker thread. A thrown error would lose its `code` in transit. */
export default async function runTask(task) {
  try {
    return {result: await prepareExport(task)};
  } catch (error) {
    if (error instanceof AppError) {
      return {failure: {code: error.code, message: error.message}};
    }
    throw error;
  }
}
