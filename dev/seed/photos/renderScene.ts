import sharp from 'sharp';
import {VEHICLE_DRAWINGS} from '../../../src/assets/drawings/vehicleDrawings';
import {drawStreet} from './drawStreet';
import type {PhotoScene} from './photoScene.types';

const WIDTH_PX = 960;
const HEIGHT_PX = 720;

const CRACK_PATH =
  'M-19-13l5 1.5 2 4 5.5 1 1.5 4.5 5 2 2.5 3.5 5.5-0.5 3 4.5 5 1 4 4M-5-2l-1 4 2 3-1 3M2.5 3.5l2-4 4-2';
const SCRATCH_PATH =
  'M-19 3q16-7 36-7M-15 6q15-6 34-6M-16-2q9-4 20-5M-6 8q9-3 18-3';

const DAMAGE_DRAWINGS = {
  crack: `
    <path d="${CRACK_PATH}" stroke="#EAF3F4" stroke-width="0.9" transform="translate(-0.3 0.6)"/>
    <path d="${CRACK_PATH}" stroke="#0B1C20" stroke-width="0.9"/>`,
  scratch: `
    <path d="${SCRATCH_PATH}" stroke="#0B1C20" stroke-width="1.5" opacity="0.5"/>
    <path d="${SCRATCH_PATH}" stroke="#F4F8F8" stroke-width="0.8" stroke-dasharray="14 1.5 5 1"/>`,
};

function getViewBox({isCloseUp, focus}: PhotoScene): string {
  return isCloseUp
    ? `${focus.x - 72} ${focus.y - 54} 144 108`
    : '-20 -48 360 270';
}

function drawVehicle({type, focus, damage}: PhotoScene): string {
  const vehicle = VEHICLE_DRAWINGS[type].replace(
    '<svg ',
    '<svg width="320" height="180" ',
  );
  if (!damage) {
    return vehicle;
  }
  return `${vehicle}
    <mask id="body" style="mask-type:alpha">${vehicle}</mask>
    <g mask="url(#body)">
      <g transform="translate(${focus.x} ${focus.y})" fill="none" stroke-linecap="round" stroke-linejoin="round">${DAMAGE_DRAWINGS[damage]}</g>
    </g>`;
}

function drawScene(scene: PhotoScene): string {
  const shadowRadius = scene.type === 'car' ? 170 : 140;
  const lightOpacity = scene.backdrop === 'night' ? 0.62 : 0.25;
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH_PX}" height="${HEIGHT_PX}" viewBox="${getViewBox(scene)}">
      <radialGradient id="light">
        <stop offset="0.4" stop-color="#FFF1CF" stop-opacity="${lightOpacity}"/>
        <stop offset="1" stop-color="#FFF1CF" stop-opacity="0"/>
      </radialGradient>
      <radialGradient id="shadow">
        <stop offset="0.5" stop-opacity="0.3"/>
        <stop offset="1" stop-opacity="0"/>
      </radialGradient>
      ${drawStreet(scene.backdrop)}
      <ellipse cx="165" cy="110" rx="220" ry="150" fill="url(#light)"/>
      <ellipse cx="162" cy="171" rx="${shadowRadius}" ry="9" fill="url(#shadow)"/>
      ${drawVehicle(scene)}
    </svg>`;
}

export function renderScene(scene: PhotoScene): Promise<Buffer> {
  return sharp(Buffer.from(drawScene(scene).trim()))
    .jpeg({quality: 90})
    .toBuffer();
}
