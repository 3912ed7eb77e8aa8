import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { renderComponent } from '../../../test-utils/renderComponent';
import { AppText } from '../AppText';

function getTextStyle() {
  return StyleSheet.flatten(screen.getByText('42').props.style);
}

describe('AppText', () => {
  it.each([
    ['en', 'Inter-Bold', undefined],
    ['fr', 'Inter-Bold', undefined],
    ['es', 'Inter-Bold', undefined],
    ['ko', undefined, '700'],
    ['ja', undefined, '700'],
  ])(
    'in %s has the family %s with the weight %s',
    (language, expectedFamily, expectedWeight) => {
      renderComponent(<AppText variant="name">42</AppText>, { language });
      const { fontFamily, fontWeight } = getTextStyle();
      expect([fontFamily, fontWeight]).toEqual([
        expectedFamily,
        expectedWeight,
      ]);
    },
  );

  it('keeps a Korean figure in tabular Inter', () => {
    renderComponent(
      <AppText variant="value" isFigure>
        42
      </AppText>,
      { language: 'ko' },
    );
    expect(getTextStyle()).toMatchObject({
      fontFamily: 'Inter-ExtraBold',
      fontVariant: ['tabular-nums'],
    });
  });

  it.each([
    ['en', 11, 1.5],
    ['ja', 13, undefined],
  ])(
    'sets a label in %s at size %d with tracking %s',
    (language, expectedSize, expectedTracking) => {
      renderComponent(<AppText variant="label">42</AppText>, { language });
      const { fontSize, letterSpacing } = getTextStyle();
      expect([fontSize, letterSpacing]).toEqual([
        expectedSize,
        expectedTracking,
      ]);
    },
  );

  it.each([
    [{ variant: 'body' }, 2, 30],
    [{ variant: 'body' }, 3.5, 30],
    [{ variant: 'body', maxFontScale: 1.2 }, 2, 18],
    [{ variant: 'title' }, 2, 39],
    [{ variant: 'count', fontSize: 80 }, 2, 80],
  ])(
    'sizes %j at a font scale of %d as %d',
    (textProps, fontScale, expectedSize) => {
      const { services } = renderComponent(
        <AppText {...textProps}>42</AppText>,
      );
      act(() => services.textSize.setFontScale(fontScale));
      expect(getTextStyle().fontSize).toBe(expectedSize);
    },
  );

  it('turns native font scaling off', () => {
    renderComponent(<AppText>42</AppText>);
    expect(screen.getByText('42')).toHaveProp('allowFontScaling', false);
  });
});
