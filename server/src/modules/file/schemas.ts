import { z } from 'zod';
import type { ZodOpenApiOperationObject, ZodOpenApiPathsObject } from 'zod-openapi';
import { describeOperation } from '../../openapi/operation.js';
import { idSchema } from '../../validation.js';

// Devices use the key as a file name, so it can hold no path separator and no leading dot.
export const fileKeySchema = z.string().regex(/^\w[\w.-]{0,199}$/);

export const uploadFieldsSchema = z.object({
  fileKey: fileKeySchema,
  workspaceId: idSchema
    .optional()
    .describe("The upload is refused if this is not the user's workspace"),
});
export const fileParamsSchema = z.object({ id: idSchema });

export const fileTableNameSchema = z.enum(['certificates', 'photos']);

const missingFileSchema = z
  .object({ table: fileTableNameSchema, recordId: idSchema, fileKey: z.string() })
  .meta({ id: 'MissingFile' });

export type FileTableName = z.infer<typeof fileTableNameSchema>;
export type MissingFile = z.infer<typeof missingFileSchema>;

const binarySchema = z.string().meta({ format: 'binary' });

function describeUpload(operationId: string, contentType: string): ZodOpenApiOperationObject {
  const schema = uploadFieldsSchema.extend({ file: binarySchema });
  return describeOperation({
    operationId,
    summary: `Stores an ${contentType} file, before or after its record is pushed`,
    description: 'A repeated fileKey succeeds and keeps the bytes that were stored first.',
    requestBody: { required: true, content: { 'multipart/form-data': { schema } } },
  });
}

function describeDownload(operationId: string, contentType: string): ZodOpenApiOperationObject {
  return describeOperation({
    operationId,
    summary: 'Returns the file of the record with this id',
    requestParams: { path: fileParamsSchema },
    responses: {
      200: { description: 'Success', content: { [contentType]: { schema: binarySchema } } },
    },
  });
}

export const filePaths: ZodOpenApiPathsObject = {
  '/certificates/upload': { post: describeUpload('uploadCertificate', 'application/pdf') },
  '/certificates/{id}/file': { get: describeDownload('downloadCertificate', 'application/pdf') },
  '/photos/upload': { post: describeUpload('uploadPhoto', 'image/jpeg') },
  '/photos/{id}/file': { get: describeDownload('downloadPhoto', 'image/jpeg') },
  '/sync/missing-files': {
    get: describeOperation({
      operationId: 'listMissingFiles',
      summary: 'Lists the records whose file the server lacks',
      response: z.object({ files: z.array(missingFileSchema) }),
    }),
  },
};
