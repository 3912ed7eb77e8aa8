import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLayout } from '../../hooks/useLayout';
import { useTextStyle } from '../../hooks/useTextStyle';
import { spacing } from '../../theme/spacing';
import { AppIcon } from '../artwork/AppIcon';
import { AppText } from '../common/AppText';
import { Keypad } from './Keypad';
import type { KeypadKeyProps } from './KeypadKey';
import { PasscodeDots } from './PasscodeDots';
import { usePasscodeEntry } from './usePasscodeEntry';

const TALL_MIN_HEIGHT = 760;
const TALL_METRICS = {
  iconSize: 76,
  promptGap: spacing.lg,
  keyHeight: 72,
  keyGap: spacing.md,
  maxFontScale: 1.6,
};
const SHORT_METRICS = {
  iconSize: 56,
  promptGap: spacing.md,
  keyHeight: 52,
  keyGap: spacing.sm,
  maxFontScale: 1.3,
};

export interface PasscodePrompt {
  message?: string;
  /** Replaces `message`. */
  errorMessage?: string;
  /** Spoken in place of `errorMessage`, for one that changes every second. */
  announcement?: string;
  isDisabled?: boolean;
  /** Returns false to reject `passcode`. */
  onSubmit: (passcode: string) => boolean;
}

interface PasscodeFormProps extends PasscodePrompt {
  title: string;
  extraKey?: KeypadKeyProps;
  footer?: ReactNode;
}

/** Fills its parent. Only the texts scroll, so that no message moves a key. */
export function PasscodeForm({
  title,
  message = '',
  errorMessage,
  announcement = errorMessage,
  isDisabled = false,
  extraKey,
  footer,
  onSubmit,
}: PasscodeFormProps): ReactElement {
  const { height, isCompact, isCompactLandscape, isLargeText } = useLayout();
  const entry = usePasscodeEntry(onSubmit);
  useAnnouncement(announcement ?? `${title} ${message}`.trim());
  const metrics = height >= TALL_MIN_HEIGHT ? TALL_METRICS : SHORT_METRICS;
  // Two lines are reserved, so that an error does not move the dots.
  const { lineHeight = 0 } = useTextStyle({
    variant: 'caption',
    maxFontScale: metrics.maxFontScale,
  });

  const prompt = (
    <ScrollView
      alwaysBounceVertical={false}
      style={isCompactLandscape ? styles.sidePrompt : styles.topPrompt}
      contentContainerStyle={[styles.prompt, { gap: metrics.promptGap }]}
    >
      {!isLargeText && <AppIcon size={metrics.iconSize} />}
      <AppText
        variant="heading"
        role="heading"
        align="center"
        maxFontScale={metrics.maxFontScale}
      >
        {title}
      </AppText>
      <PasscodeDots
        digitCount={entry.digitCount}
        isRejected={entry.isRejected}
      />
      <AppText
        variant="caption"
        tone={errorMessage ? 'danger' : 'textSecondary'}
        align="center"
        maxFontScale={metrics.maxFontScale}
        style={[
          styles.message,
          { minHeight: 2 * lineHeight, marginBottom: metrics.promptGap },
        ]}
      >
        {errorMessage ?? message}
      </AppText>
    </ScrollView>
  );
  const keypad = (
    <Keypad
      keyHeight={metrics.keyHeight}
      gap={metrics.keyGap}
      isDisabled={isDisabled}
      extraKey={extraKey}
      onDigit={entry.addDigit}
      onDelete={entry.deleteDigit}
    />
  );

  return isCompactLandscape ? (
    <View style={[styles.form, styles.row]}>
      <View style={styles.pane}>
        {prompt}
        {footer}
      </View>
      <View style={styles.pane}>{keypad}</View>
    </View>
  ) : (
    <View style={styles.form}>
      {prompt}
      {keypad}
      <View style={[styles.footer, !isCompact && styles.regularFooter]}>
        {footer}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: {
    flex: 1,
    width: '100%',
    maxWidth: 720,
    alignSelf: 'center',
    paddingHorizontal: spacing.gutter,
  },
  row: { flexDirection: 'row', gap: spacing.lg },
  pane: { flex: 1, justifyContent: 'center' },
  topPrompt: { flexGrow: 5, flexBasis: 0 },
  sidePrompt: { flexGrow: 0 },
  prompt: { flexGrow: 1, alignItems: 'center', justifyContent: 'flex-end' },
  message: { maxWidth: 340 },
  footer: { alignItems: 'center', paddingVertical: spacing.sm },
  regularFooter: { flexGrow: 1, paddingTop: spacing.lg },
});
