import type * as I18nModule from './createI18n';

test('uses the Slovenian dual on an engine without Intl.PluralRules and Intl.Locale', () => {
  Reflect.deleteProperty(Intl, 'PluralRules');
  Reflect.deleteProperty(Intl, 'Locale');
  const { t } = jest.requireActual<typeof I18nModule>('./createI18n').createI18n('sl');

  const texts = [1, 2, 3, 5].map((count) => t('common.runCount', { count }));

  expect(texts).toEqual(['1 spust', '2 spusta', '3 spusti', '5 spustov']);
});
