import {useEffect, useEffectEvent} from 'react';
import {Glyph, type GlyphName} from '../Glyph';

const DISPLAY_DURATION_MS = 8000;

export interface BannerContent {
  iconName: GlyphName;
  title: string;
  body: string;
}

interface SystemBannerProps extends BannerContent {
  onOpen?(): void;
  onDismiss(): void;
}

export function SystemBanner({
  iconName,
  title,
  body,
  onOpen,
  onDismiss,
}: SystemBannerProps) {
  const handleTimeout = useEffectEvent(onDismiss);

  useEffect(() => {
    const timerId = setTimeout(() => handleTimeout(), DISPLAY_DURATION_MS);
    return () => clearTimeout(timerId);
  }, []);

  function handleOpen() {
    onDismiss();
    onOpen?.();
  }

  return (
    <div className="system-banner">
      <button onClick={handleOpen}>
        <Glyph name={iconName} />
        <span>
          <strong>{title}</strong> {body}
        </span>
      </button>
      <button aria-label="Dismiss notification" onClick={onDismiss}>
        <Glyph name="close" />
      </button>
    </div>
  );
}
