import { uniq } from 'es-toolkit/array/uniq';
import { flattenObject } from 'es-toolkit/object/flattenObject';

import { en } from '../../src/i18n/en/catalogue';
import { ru } from '../../src/i18n/ru/catalogue';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function listKeys(catalogue: object) {
  return Object.keys(flattenObject(catalogue));
}

function listBaseKeys(catalogue: object) {
  return uniq(listKeys(catalogue).map((key) => key.replace(PLURAL_SUFFIX, ''))).sort();
}

describe('catalogues', () => {
  it('have the same keys in English and Russian', () => {
    expect(listBaseKeys(ru)).toEqual(listBaseKeys(en));
  });

  it('have all three Russian plural forms', () => {
    const keys = listKeys(ru);
    const expectedKeys = keys
      .filter((key) => key.endsWith('_one'))
      .flatMap((key) => ['_few', '_many'].map((suffix) => key.replace(PLURAL_SUFFIX, suffix)));

    expect(keys).toEqual(expect.arrayContaining(expectedKeys));
  });
});
