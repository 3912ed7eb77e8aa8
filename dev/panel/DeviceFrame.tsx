import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type RefObject,
} from 'react';
import type { DeviceScreen } from './devices';
import type { ColorScheme } from './getThemeVariables';

const STAGE_MARGIN_PX = 56;

interface DeviceFrameProps {
  appUrl: string;
  iframeRef: RefObject<HTMLIFrameElement | null>;
  screen: DeviceScreen;
  colorScheme: ColorScheme;
  timeText: string;
  isInBackground: boolean;
  onResume: () => void;
}

/** Hosts the app in an iframe, so that its window has the device's size. */
export function DeviceFrame({
  appUrl,
  iframeRef,
  screen,
  colorScheme,
  timeText,
  isInBackground,
  onResume,
}: DeviceFrameProps): ReactElement {
  const { width, height, cornerRadius, topInset, bottomInset, sideInset } =
    screen;
  const stageRef = useRef<HTMLElement>(null);
  const [scale, setScale] = useState(1);

  useEffect(() => {
    const stage = stageRef.current!;
    const observer = new ResizeObserver(() =>
      setScale(
        Math.min(
          1,
          (stage.clientWidth - STAGE_MARGIN_PX) / width,
          (stage.clientHeight - STAGE_MARGIN_PX) / height,
        ),
      ),
    );
    observer.observe(stage);
    return () => observer.disconnect();
  }, [width, height]);

  const applyInsets = useCallback(() => {
    const appRoot = iframeRef.current?.contentDocument?.documentElement;
    appRoot?.classList.add('framed-app');
    appRoot?.style.setProperty(
      '--safe-area-insets',
      `${topInset}px ${sideInset}px ${bottomInset}px`,
    );
  }, [iframeRef, topInset, sideInset, bottomInset]);

  useEffect(applyInsets, [applyInsets]);

  return (
    <main
      className="stage"
      ref={stageRef}
      style={{ flexBasis: width + 2 * STAGE_MARGIN_PX }}
    >
      <div
        className="device"
        style={{ width, height, scale, borderRadius: cornerRadius }}
      >
        <iframe
          ref={iframeRef}
          title="Tallybell"
          src={appUrl}
          style={{ colorScheme }}
          onLoad={applyInsets}
        />
        {topInset > 0 && (
          <div
            className="status-bar"
            style={{ height: topInset, paddingInline: cornerRadius }}
          >
            {timeText}
            <span className="battery" />
          </div>
        )}
        {bottomInset > 0 && <div className="home-indicator" />}
        {isInBackground && (
          <button type="button" className="background-cover" onClick={onResume}>
            <strong>Tallybell is in the background</strong>
            Click to resume
          </button>
        )}
      </div>
    </main>
  );
}
