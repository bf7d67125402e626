import moment from 'moment';
import {useEffect, useState} from 'react';
import {FONT_FAMILY} from '../../../src/theme';
import {getGlyphText} from '../Glyph';

const TIME_FONT = `15px ${FONT_FAMILY.semibold}`;
const ICON_FONT = '17px Ionicons';
const BATTERY_FONT = '24px Ionicons';
const MASK_HEIGHT_PX = 24;
const REDRAW_INTERVAL_MS = 20_000;

interface SystemBarsProps {
  /** `notch` or `compact`. phone.css sets the safe-area insets of each. */
  frame: string;
  isOffline: boolean;
}

/** The status bar is a mask over a filter that contrasts with any screen beneath. */
async function drawStatusMask(isOffline: boolean): Promise<string> {
  await Promise.all(
    [TIME_FONT, ICON_FONT].map(font => document.fonts.load(font)),
  );
  const canvas = document.createElement('canvas');
  canvas.width = innerWidth * devicePixelRatio;
  canvas.height = MASK_HEIGHT_PX * devicePixelRatio;
  const context = canvas.getContext('2d');
  context?.scale(devicePixelRatio, devicePixelRatio);

  function drawText(text: string, font: string, x: number) {
    if (context) {
      context.font = font;
      context.textBaseline = 'middle';
      context.fillText(text, x, MASK_HEIGHT_PX / 2);
    }
  }

  drawText(moment().format('HH:mm'), TIME_FONT, 32);
  drawText(
    getGlyphText(isOffline ? 'airplane' : 'cellular'),
    ICON_FONT,
    innerWidth - 76,
  );
  drawText(getGlyphText('battery-full'), BATTERY_FONT, innerWidth - 52);
  return `url(${canvas.toDataURL()})`;
}

export function SystemBars({frame, isOffline}: SystemBarsProps) {
  const [maskImage, setMaskImage] = useState<string | null>(null);

  useEffect(() => {
    const redrawMask = () => drawStatusMask(isOffline).then(setMaskImage);
    redrawMask();
    const timerId = setInterval(redrawMask, REDRAW_INTERVAL_MS);
    return () => clearInterval(timerId);
  }, [isOffline]);

  return (
    <div data-frame={frame}>
      {maskImage && <div className="status-bar" style={{maskImage}} />}
      {frame === 'notch' && <div className="home-indicator" />}
    </div>
  );
}
