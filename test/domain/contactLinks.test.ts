import { buildMessageUrl, buildRouteUrl } from '../../src/domain/contactLinks';
import { getMessageTemplates } from '../../src/domain/messageTemplates';

describe('buildRouteUrl', () => {
  it.each([
    ['system', true, 'https://maps.apple.com/?daddr=A%26B%201%2F2%20%235'],
    ['system', false, 'geo:0,0?q=A%26B%201%2F2%20%235'],
    ['google', true, 'https://www.google.com/maps/dir/?api=1&destination=A%26B%201%2F2%20%235'],
    ['yandex', true, 'https://yandex.ru/maps/?text=A%26B%201%2F2%20%235'],
    ['2gis', true, 'https://2gis.ru/search/A%26B%201%2F2%20%235'],
  ] as const)('keeps the address as text for %s (iOS: %s)', (mapsApp, isIos, expected) => {
    expect(buildRouteUrl({ address: 'A&B 1/2 #5', mapsApp, isIos })).toBe(expected);
  });
});

describe('buildMessageUrl', () => {
  const phone = '+79001234567';

  it.each([
    ['sms', true, 'sms:+79001234567&body=%D0%AF%20%26%2010%25'],
    ['sms', false, 'sms:+79001234567?body=%D0%AF%20%26%2010%25'],
    ['whatsapp', false, 'whatsapp://send?phone=79001234567&text=%D0%AF%20%26%2010%25'],
    ['telegram', false, 'tg://resolve?phone=79001234567&text=%D0%AF%20%26%2010%25'],
  ] as const)('keeps the message as text for %s (iOS: %s)', (messenger, isIos, expected) => {
    expect(buildMessageUrl({ messenger, phone, text: 'Я & 10%', isIos })).toBe(expected);
  });

  it('drops a lone surrogate, which cannot be encoded', () => {
    expect(buildMessageUrl({ messenger: 'sms', phone, text: 'Hi\uD83D', isIos: false })).toBe(
      'sms:+79001234567?body=Hi',
    );
  });
});

describe('getMessageTemplates', () => {
  const now = new Date('2027-01-26T08:00:00.000Z');
  const inAnHour = '2027-01-26T09:00:00.000Z';
  const tomorrow = '2027-01-27T09:00:00.000Z';

  it.each([
    ['new', null, 0, 'greeting'],
    ['scheduled', tomorrow, 0, 'visitConfirmation'],
    ['scheduled', inAnHour, 0, 'onMyWay'],
    ['waiting_parts', inAnHour, 100, 'partArrived'],
    ['done', inAnHour, 100, 'paymentReminder'],
    ['done', inAnHour, 0, 'greeting'],
    ['cancelled', tomorrow, 0, 'greeting'],
  ] as const)(
    'for status %s, visit %s and balance %d preselects %s',
    (status, visitStart, balanceMinor, expected) => {
      expect(getMessageTemplates({ status, visitStart, balanceMinor }, now).likelyTemplate).toBe(
        expected,
      );
    },
  );

  it('omits the templates that the order has no data for', () => {
    const { templates } = getMessageTemplates(
      { status: 'new', visitStart: null, balanceMinor: 0 },
      now,
    );

    expect(templates).toEqual(['onMyWay', 'partArrived', 'greeting']);
  });
});
