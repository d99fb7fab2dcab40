// `npm run icons`: draws the phones' icons and launch pictures from phone/public/icon.svg.
import {Buffer} from 'node:buffer';
import {mkdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import sharp, {type Sharp} from 'sharp';
import {inRepository} from './repository.mts';

const icon = readFileSync(inRepository('phone/public/icon.svg'), 'utf8');
const [ground, groundColor] =
  /<rect [^>]*fill="([^"]+)"[^>]*>/.exec(icon) ?? [];
if (!ground || !groundColor) {
  throw new Error('icon.svg must start with a filled <rect>, its ground');
}
const mark = icon.replace(ground, '');

const draw = (svg: string, size: number) =>
  sharp(Buffer.from(svg), {density: 2400}).resize(size, size);
const filled = (size: number, background: string) =>
  sharp({create: {width: size, height: size, channels: 3, background}});

/** Android draws these in one colour, so only the mark's white parts are kept. */
async function silhouette(size: number) {
  const shades = await draw(mark, size).flatten().greyscale().png().toBuffer();
  const whiteParts = await sharp(shades)
    .extractChannel(0)
    .linear(4, -3 * 255)
    .png()
    .toBuffer();
  return filled(size, 'white').joinChannel(whiteParts);
}

/** A launcher shows only the middle 72 of an adaptive icon's 108 dp. */
const withMargin = async (middle: Sharp) =>
  sharp(await middle.png().toBuffer()).extend({
    top: 72,
    right: 72,
    bottom: 72,
    left: 72,
    background: 'transparent',
  });

// Android scales the densest pictures down for other screens.
const android = 'phone/android/app/src/main/res';
const ios = 'phone/ios/TownGuide/Images.xcassets';
const pictures = {
  [`${android}/mipmap-xxxhdpi/ic_launcher.png`]: draw(icon, 192),
  [`${android}/drawable-xxxhdpi/launch_icon.png`]: draw(icon, 384),
  [`${android}/drawable-xxxhdpi/icon_ground.png`]: filled(432, groundColor),
  [`${android}/drawable-xxxhdpi/icon_mark.png`]: await withMargin(
    draw(mark, 288),
  ),
  [`${android}/drawable-xxxhdpi/icon_silhouette.png`]: await withMargin(
    await silhouette(288),
  ),
  [`${android}/drawable-xxxhdpi/ic_notification.png`]: await silhouette(96),
  // The App Store refuses transparency, and iOS rounds the corners by itself.
  [`${ios}/AppIcon.appiconset/icon.png`]: draw(mark, 1024).flatten({
    background: groundColor,
  }),
  [`${ios}/LaunchIcon.imageset/icon.png`]: draw(icon, 288),
};

for (const [file, picture] of Object.entries(pictures)) {
  mkdirSync(path.dirname(inRepository(file)), {recursive: true});
  await picture.png().toFile(inRepository(file));
}
