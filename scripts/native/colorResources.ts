import { EXERCISE_CATEGORIES } from '../../src/domain/exercise';
import {
  darkColors,
  lightColors,
  type ThemeColors,
} from '../../src/theme/colors';
import {
  ANDROID_RESOURCE_DIRECTORY,
  IOS_APP_DIRECTORY,
  IOS_WIDGET_DIRECTORY,
} from './projectFiles';

interface ColorResource {
  filePath: string;
  content: string;
}

type ColorSelector = (colors: ThemeColors) => string;

function createCatalogColor(hexColor: string): object {
  const [red, green, blue, alpha = 255] = Buffer.from(hexColor.slice(1), 'hex');
  // An asset catalog reads an integer as 0 to 255, and a decimal as 0 to 1.
  const components = {
    alpha: (alpha / 255).toFixed(3),
    blue: String(blue),
    green: String(green),
    red: String(red),
  };
  return { color: { 'color-space': 'srgb', components }, idiom: 'universal' };
}

function createColorSet(
  basePath: string,
  selectColor: ColorSelector,
): ColorResource {
  const colors = [
    createCatalogColor(selectColor(lightColors)),
    {
      appearances: [{ appearance: 'luminosity', value: 'dark' }],
      ...createCatalogColor(selectColor(darkColors)),
    },
  ];
  const info = { author: 'xcode', version: 1 };
  return {
    filePath: `${basePath}.colorset/Contents.json`,
    content: `${JSON.stringify({ colors, info }, null, 2)}\n`,
  };
}

function createWidgetColor(
  name: string,
  selectColor: ColorSelector,
): ColorResource {
  return createColorSet(
    `${IOS_WIDGET_DIRECTORY}/Colors.xcassets/${name}`,
    selectColor,
  );
}

function createAndroidColors(
  directoryName: string,
  colors: ThemeColors,
): ColorResource {
  return {
    filePath: `${ANDROID_RESOURCE_DIRECTORY}/${directoryName}/colors.xml`,
    content: `<!-- Generated from src/theme by "npm run generate:icons". -->
<resources>
    <color name="app_accent">${colors.accent}</color>
    <color name="app_background">${colors.background}</color>
</resources>
`,
  };
}

/** The theme colours that native code draws: the launch screens and the iOS widget. */
export function createColorResources(): ColorResource[] {
  return [
    createAndroidColors('values', lightColors),
    createAndroidColors('values-night', darkColors),
    createColorSet(
      `${IOS_APP_DIRECTORY}/Images.xcassets/BootSplashBackground`,
      colors => colors.background,
    ),
    ...(['text', 'accentFill', 'heroAccent', 'heroTrack'] as const).map(name =>
      createWidgetColor(name, colors => colors[name]),
    ),
    ...lightColors.heroGradient.map((_, index) =>
      createWidgetColor(
        `heroGradient${index}`,
        colors => colors.heroGradient[index]!,
      ),
    ),
    ...EXERCISE_CATEGORIES.map(category =>
      createWidgetColor(category, colors => colors.categories[category]),
    ),
  ];
}
