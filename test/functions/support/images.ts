import sharp from 'sharp';

export function createImage(width, height, background = 'black') {
  return sharp({create: {width, height, channels: 4, background}});
}

export async function getImageSize(bytes) {
  const {width, height} = await sharp(bytes).metadata();
  return [width, height];
}
