import { describe, expect, it } from 'vitest';
import { parseDispatcherReply } from '../../src/modules/ai/dispatcherReply.js';

function parseDraft(fields, callText = 'The oven does not heat') {
  return parseDispatcherReply(JSON.stringify({ fault: 'Does not heat', ...fields }), callText)
    .draft;
}

describe('parseDispatcherReply', () => {
  it.each([
    ['category', 'microwave'],
    ['visitDate', '2027-02-30'],
    ['visitStartTime', '25:00'],
    ['clientName', 'N'.repeat(81)],
    ['address', ' '],
    ['brand', { name: 'Bosch' }],
  ])('drops an invalid %s and keeps the other fields', (key, value) => {
    expect(parseDraft({ [key]: value })).toMatchObject({ [key]: null, fault: 'Does not heat' });
  });

  it('drops a key that a draft does not have', () => {
    expect(parseDraft({ status: 'done' })).not.toHaveProperty('status');
  });

  it('returns no draft when the text describes no order', () => {
    const response = parseDispatcherReply(
      '{"fault": null, "remark": "This is a greeting."}',
      'Hello',
    );

    expect(response).toEqual({ text: 'This is a greeting.' });
  });

  it.each([
    ['Call 8 (916) 000-11-22, flat 5', '89160001122', '8 (916) 000-11-22'],
    ['Call 89160001122 14:00', '+79160001122', '89160001122'],
    ['Flat 52 916 000 11 22', '+79160001122', '916 000 11 22'],
    [
      'Call +7\u00A0916\u00A0000\u201111\u201122',
      '9160001122',
      '+7\u00A0916\u00A0000\u201111\u201122',
    ],
    ['Call +84 912 345 678', '84912345678', '+84 912 345 678'],
    ['Call (415) 555-0132', '415-555-0132', '(415) 555-0132'],
  ])('takes the phone from the text %j', (callText, phone, expected) => {
    expect(parseDraft({ phone }, callText).phone).toBe(expected);
  });

  it.each([
    ['is invented', 'The oven does not heat', '+79160001122'],
    ['has an altered digit', 'Call 89160001122', '89160001123'],
    ['is a part of a serial number', 'Serial 4459160001122003', '9160001122'],
    ['is a flat number', 'Flat 52', '52'],
  ])('drops a phone that %s', (_description, callText, phone) => {
    expect(parseDraft({ phone }, callText).phone).toBeNull();
  });
});
