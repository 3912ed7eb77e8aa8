import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import Bird from 'lucide-react-native/icons/bird';
import Bubbles from 'lucide-react-native/icons/bubbles';
import Coins from 'lucide-react-native/icons/coins';
import ConciergeBell from 'lucide-react-native/icons/concierge-bell';
import Cylinder from 'lucide-react-native/icons/cylinder';
import Drum from 'lucide-react-native/icons/drum';
import Duck from 'lucide-react-native/icons/duck';
import Gavel from 'lucide-react-native/icons/gavel';
import Guitar from 'lucide-react-native/icons/guitar';
import Hand from 'lucide-react-native/icons/hand';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Laser from 'lucide-react-native/icons/laser';
import LineSquiggle from 'lucide-react-native/icons/line-squiggle';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Piano from 'lucide-react-native/icons/piano';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Wine from 'lucide-react-native/icons/wine';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  EFFECT_COLORS,
  type EffectColorName,
} from '../../data/touchEffects/effectColors';
import type { RepSoundId } from '../../domain/unlockableIds';
import { useTheme } from '../../hooks/useTheme';
import { getTint } from '../../theme/tint';

const SOUND_ICONS: Record<RepSoundId, [LucideIcon, EffectColorName]> = {
  woodblock: [Gavel, 'mint'],
  bubble: [Bubbles, 'cyan'],
  bell: [ConciergeBell, 'violet'],
  drum: [Cylinder, 'red'],
  coin: [Coins, 'gold'],
  clap: [Hand, 'pink'],
  marimba: [Piano, 'violet'],
  shaker: [Vibrate, 'green'],
  guitar: [Guitar, 'orange'],
  cowbell: [Bell, 'gold'],
  typewriter: [Keyboard, 'ice'],
  laser: [Laser, 'red'],
  snare: [Drum, 'orange'],
  bird: [Bird, 'blue'],
  spring: [LineSquiggle, 'pink'],
  glass: [Wine, 'cyan'],
  duck: [Duck, 'green'],
  brass: [Megaphone, 'gold'],
};

interface RepSoundIconProps {
  soundId: RepSoundId;
  /** The diameter of the disc. */
  size: number;
}

/** Decorative: the parent supplies the sound's name. */
export function RepSoundIcon({
  soundId,
  size,
}: RepSoundIconProps): ReactElement {
  const { isDark } = useTheme();
  const [Icon, colorName] = SOUND_ICONS[soundId];
  const color = EFFECT_COLORS[colorName][isDark ? 'dark' : 'light'];

  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        {
          width: size,
          height: size,
          borderRadius: size / 2,
          backgroundColor: getTint(color),
        },
      ]}
    >
      <Icon size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center' },
});
