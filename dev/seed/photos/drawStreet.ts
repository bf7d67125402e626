import type {Backdrop} from './photoScene.types';

const PALETTES = {
  stone: {
    wall: '#DDD3C4',
    joint: '#CBBFAD',
    block: '#D6CAB9',
    trim: '#BDB2A1',
    glass: '#A9C6D2',
    frame: '#F4F0E8',
    pavement: '#B4BABE',
    seam: '#9DA5AA',
    road: '#6F787E',
    leaves: '#6E9B62',
  },
  brick: {
    wall: '#D9A58C',
    joint: '#E8CDBB',
    block: '#CF977D',
    trim: '#C4B5A6',
    glass: '#B4CDD6',
    frame: '#F6EFE6',
    pavement: '#C2BFB8',
    seam: '#A9A69F',
    road: '#74787C',
    leaves: '#5F8F5A',
  },
  night: {
    wall: '#27344A',
    joint: '#1F2A3D',
    block: '#2C3A52',
    trim: '#1C2637',
    glass: '#F3CD7E',
    frame: '#161E2C',
    pavement: '#323C4C',
    seam: '#27303E',
    road: '#171D28',
    leaves: '#24463F',
  },
} satisfies Record<Backdrop, Record<string, string>>;

type Palette = (typeof PALETTES)[Backdrop];

function drawWall(palette: Palette, blockWidth: number): string {
  const rowHeight = blockWidth * 0.4;
  return `
    <pattern id="masonry" width="${blockWidth * 2}" height="${rowHeight * 2}" patternUnits="userSpaceOnUse" viewBox="0 0 40 16">
      <rect width="40" height="16" fill="${palette.wall}"/>
      <rect x="10" y="8" width="20" height="8" fill="${palette.block}"/>
      <path d="M0 0H40M0 8H40M0 16H40M0 0V8M20 0V8M40 0V8M10 8V16M30 8V16" stroke="${palette.joint}" stroke-width="${16 / blockWidth}"/>
    </pattern>
    <rect x="-80" y="-80" width="480" height="220" fill="${palette.wall}"/>
    <rect x="-80" y="-80" width="480" height="220" fill="url(#masonry)"/>
    <rect x="-80" y="122" width="480" height="16" fill="${palette.trim}"/>`;
}

function drawWindow(palette: Palette, x: number): string {
  return `
    <g transform="translate(${x} -70)">
      <rect width="72" height="86" fill="${palette.glass}"/>
      <path d="M0 70L50 0H68L6 86H0Z" fill="white" opacity="0.2"/>
      <path d="M0 0H72V86H0ZM36 0V86M0 46H72" fill="none" stroke="${palette.frame}" stroke-width="3.5"/>
      <rect x="-6" y="87" width="84" height="5" fill="${palette.trim}"/>
      <rect x="-4" y="92" width="80" height="2.5" opacity="0.12"/>
    </g>`;
}

function drawPavement(palette: Palette): string {
  return `
    <rect x="-80" y="138" width="480" height="62" fill="${palette.pavement}"/>
    <rect x="-80" y="138" width="480" height="3" opacity="0.1"/>
    <path d="M-80 160H400M20 138L-30 194M100 138L78 194M180 138L187 194M260 138L296 194" stroke="${palette.seam}" stroke-width="0.8"/>
    <rect x="-80" y="194" width="480" height="8" fill="${palette.seam}"/>
    <rect x="-80" y="202" width="480" height="40" fill="${palette.road}"/>`;
}

function drawPlanter(palette: Palette): string {
  return `
    <g fill="${palette.leaves}">
      <circle cx="-16" cy="100" r="17"/><circle cx="1" cy="106" r="12"/><circle cx="-5" cy="88" r="12"/>
    </g>
    <path d="M-30 114H12L8 146H-26Z" fill="${palette.road}"/>`;
}

/** Returns SVG elements in the coordinates of the vehicle drawings. */
export function drawStreet(backdrop: Backdrop): string {
  const palette = PALETTES[backdrop];
  return [
    drawWall(palette, backdrop === 'stone' ? 60 : 22.5),
    drawWindow(palette, 30),
    drawWindow(palette, 270),
    drawPavement(palette),
    drawPlanter(palette),
  ].join('');
}
