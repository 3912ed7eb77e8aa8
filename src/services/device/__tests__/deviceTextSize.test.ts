import { Dimensions } from 'react-native';
import { createDeviceTextSize } from '../deviceTextSize';

function setSystemFontScale(fontScale) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}

it('reports each font scale until the listener unsubscribes', () => {
  const textSize = createDeviceTextSize();
  const fontScales = [];
  const unsubscribe = textSize.subscribe(() =>
    fontScales.push(textSize.getFontScale()),
  );

  setSystemFontScale(1.5);
  unsubscribe();
  setSystemFontScale(1);

  expect(fontScales).toEqual([1.5]);
});
