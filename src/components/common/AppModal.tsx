import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useTheme } from '../../hooks/useTheme';
import { useTimeout } from '../../hooks/useTimeout';
import { durations } from '../../theme/motion';
import { spacing } from '../../theme/spacing';
import { RegisterModalContext } from './OpenModalProvider';

/** `onModalHide` fires before iOS has removed the modal's view controller. */
const NATIVE_DISMISS_DELAY_MS = 80;

/**
 * While true, no sheet or dialog below the provider renders. A modal draws
 * above every root view, so a covering view such as the lock cannot hide it.
 */
export const ModalsHiddenContext = createContext(false);

export interface ModalProps {
  /** Keep the component mounted and change this prop, so that it can animate out. */
  isVisible: boolean;
  /** The trainee asks to close: the backdrop, Android's back, a swipe or the screen reader's escape. */
  onClose: () => void;
  /** The modal has left the screen. iOS cannot present another modal or a share sheet earlier. */
  onClosed?: () => void;
}

interface AppModalProps extends ModalProps {
  position: 'bottom' | 'center';
  children: ReactNode;
}

/** The base of `Sheet` and `ConfirmDialog`. While closing, it keeps its last content and takes no touches. */
export function AppModal({
  isVisible,
  onClose,
  onClosed,
  position,
  children,
}: AppModalProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isHidden = useContext(ModalsHiddenContext);
  const registerModal = useContext(RegisterModalContext);
  const isSliding = !useReducedMotion() && position === 'bottom';
  const [visibleChildren, setVisibleChildren] = useState(children);
  const [hasOpened, setHasOpened] = useState(isVisible);
  const [hideCount, setHideCount] = useState(0);

  if (isVisible && !hasOpened) {
    setHasOpened(true);
  }
  if (isVisible && children !== visibleChildren) {
    setVisibleChildren(children);
  }

  useEffect(
    () => (isVisible ? registerModal?.() : undefined),
    [isVisible, registerModal],
  );

  useTimeout(
    () => onClosed?.(),
    hideCount > 0 ? NATIVE_DISMISS_DELAY_MS : null,
    hideCount,
  );

  if (isHidden || !hasOpened) {
    return null;
  }

  const safeAreaStyle = {
    paddingTop: insets.top + spacing.lg,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <Modal
      isVisible={isVisible}
      animationIn={isSliding ? 'slideInUp' : 'fadeIn'}
      animationOut={isSliding ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={durations.sheet}
      animationOutTiming={durations.sheet}
      backdropTransitionInTiming={durations.sheet}
      backdropTransitionOutTiming={durations.sheet}
      // The library's own backdrop is an unlabelled control for screen readers.
      customBackdrop={
        <View style={[styles.fill, { backgroundColor: colors.scrim }]} />
      }
      backdropOpacity={1}
      deviceWidth={width}
      deviceHeight={height}
      statusBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onBackButtonPress={onClose}
      onModalHide={() => setHideCount(count => count + 1)}
      style={styles.modal}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView
        style={[styles.fill, !isVisible && styles.closing]}
      >
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View
            onAccessibilityEscape={onClose}
            style={[styles.fill, styles[position], safeAreaStyle]}
          >
            <Pressable
              role="button"
              aria-label={t('common.close')}
              onPress={() => onClose()}
              style={StyleSheet.absoluteFill}
            />
            {visibleChildren}
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  fill: { flex: 1 },
  closing: { pointerEvents: 'none' },
  bottom: { alignItems: 'center', justifyContent: 'flex-end' },
  center: { alignItems: 'center', justifyContent: 'center' },
});
