import { writeFile } from 'node:fs/promises';
import generateTypes, { astToString, COMMENT_HEADER } from 'openapi-typescript';
import { createOpenApiDocument } from '../src/openapi/document.js';

const DOCUMENT_URL = new URL('../openapi.json', import.meta.url);
const APP_TYPES_URL = new URL('../../src/types/api.ts', import.meta.url);

await writeFile(DOCUMENT_URL, `${JSON.stringify(createOpenApiDocument(), null, 2)}\n`);

// A request field with a default stays optional in the generated type.
const syntaxTree = await generateTypes(DOCUMENT_URL, { defaultNonNullable: false });
await writeFile(APP_TYPES_URL, COMMENT_HEADER + astToString(syntaxTree));
