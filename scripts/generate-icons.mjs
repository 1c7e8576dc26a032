// Renders the Android and iOS app icons from assets/brand.
import sharp from 'sharp';

const ANDROID_DENSITY_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
// An adaptive icon's layer is 108 dp; launchers show a 72 dp mask, which may be a circle.
const ANDROID_LAYER_DP = 108;
const ANDROID_LOGO_DP = 72;

// The App Store rejects an icon with an alpha channel.
await sharp('assets/brand/icon.svg')
  .removeAlpha()
  .toFile('ios/Eavelight/Images.xcassets/AppIcon.appiconset/AppIcon.png');

for (const [density, scale] of Object.entries(ANDROID_DENSITY_SCALES)) {
  const margin = ((ANDROID_LAYER_DP - ANDROID_LOGO_DP) / 2) * scale;
  await sharp('assets/brand/logo.svg')
    .resize(ANDROID_LOGO_DP * scale)
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background: '#00000000' })
    .toFile(`android/app/src/main/res/mipmap-${density}/ic_launcher_foreground.png`);
}
