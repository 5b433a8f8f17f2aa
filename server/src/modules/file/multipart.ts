import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer from 'multer';
import { BYTES_PER_MEGABYTE } from '../../config.js';
import { ApiError } from '../../errors.js';

const MAX_FILE_BYTES = 10 * BYTES_PER_MEGABYTE;

const parseMultipartBody = promisify(
  multer({ limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 5, fieldSize: 1024 } }).single(
    'file',
  ),
);

/** Returns the content of the part `file`, and leaves the text parts in `request.body`. */
export async function readUploadedFile(request: Request, response: Response): Promise<Buffer> {
  try {
    await parseMultipartBody(request, response);
  } catch (error) {
    if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
      throw new ApiError('file_too_large', `file must be at most ${MAX_FILE_BYTES} bytes`);
    }
    throw new ApiError('validation_failed', `The multipart body is malformed. ${String(error)}`);
  }
  if (!request.file) throw new ApiError('validation_failed', 'file: the multipart part is missing');
  return request.file.buffer;
}
