import { readdirSync } from 'node:fs';
import path from 'node:path';

const SCREENS_DIRECTORY = path.join(__dirname, 'screens');

const fileNames = readdirSync(SCREENS_DIRECTORY).filter((name) => name.endsWith('.test.tsx'));

// Jest loads the app again for each test file, which takes longer than most files' tests.
// Here the files share one module registry, so none of them may call `jest.mock`.
describe.each(fileNames)('%s', (fileName) => {
  jest.requireActual(path.join(SCREENS_DIRECTORY, fileName));
});
