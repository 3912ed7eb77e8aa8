import { createI18n } from '../createI18n';

describe('createI18n', () => {
  it.each([
    ['en', 1, '1 rep'],
    ['en', 0, '0 reps'],
    ['en', 1322, '1,322 reps'],
    ['fr', 0, '0\u00a0rép.'],
    ['fr', 1322, '1\u202f322\u00a0rép.'],
    ['es', 10030, '10.030\u00a0reps'],
    ['ko', 1322, '1,322회'],
    ['ja', 1, '1回'],
  ])('formats a %s count of %d as "%s"', (language, count, expectedText) => {
    expect(createI18n(language).t('common.reps', { count })).toBe(expectedText);
  });

  it('uses the French plural form for millions', () => {
    expect(createI18n('fr').t('common.sets', { count: 1_000_000 })).toBe(
      '1\u202f000\u202f000 de séries',
    );
  });

  it.each(['Dips & <rows>', '{{count}}', '$t(common.save)'])(
    'interpolates the text "%s" unchanged',
    label => {
      expect(createI18n('en').t('common.increase', { label })).toBe(
        `Increase ${label}`,
      );
    },
  );

  it('keeps instances independent', () => {
    const englishInstance = createI18n('en');
    createI18n('ko');
    expect(englishInstance.t('common.save')).toBe('Save');
  });

  it('formats numbers in the new language after a change', async () => {
    const instance = createI18n('en');
    await instance.changeLanguage('es');
    expect(instance.t('common.days', { count: 10000 })).toBe('10.000 días');
  });
});
