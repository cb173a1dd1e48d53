#!/usr/bin/env bash
# Renders the app icons, notification icon and launch logo from assets/logo.svg.
# Requires rsvg-convert and ImageMagick.
set -euo pipefail
cd "$(dirname "$0")/.."

readonly ICON_BACKGROUND='#0A0B5C'
readonly LAUNCH_LOGO_POINTS=120
readonly ANDROID_RESOURCES=android/app/src/main/res
readonly IOS_ASSETS=ios/Bladetime/Images.xcassets

# Usage: render_logo output_path canvas_pixels logo_percent [ImageMagick operators...]
render_logo() {
  local output_path=$1 canvas_pixels=$2 logo_percent=$3
  shift 3
  local margin_pixels=$((canvas_pixels * (100 - logo_percent) / 200))
  mkdir -p "$(dirname "$output_path")"
  rsvg-convert --width $((canvas_pixels - 2 * margin_pixels)) assets/logo.svg |
    convert png:- -background none -gravity center \
      -extent "${canvas_pixels}x${canvas_pixels}" "$@" -depth 8 -strip "$output_path"
}

# Usage: render_android_density density_name dots_per_inch
render_android_density() {
  local mipmap_directory=$ANDROID_RESOURCES/mipmap-$1
  local drawable_directory=$ANDROID_RESOURCES/drawable-$1
  local dpi=$2
  local icon_pixels=$((48 * dpi / 160))
  local center=$((icon_pixels / 2 - 1)).5

  # Android 7 has no adaptive icons, so its icon includes the round background.
  render_logo "$mipmap_directory/ic_launcher.png" $icon_pixels 70 \
    '(' -size "${icon_pixels}x${icon_pixels}" xc:none -fill "$ICON_BACKGROUND" \
    -draw "circle $center,$center $center,$((icon_pixels / 24))" ')' -compose DstOver -composite
  render_logo "$mipmap_directory/ic_launcher_foreground.png" $((108 * dpi / 160)) 52
  render_logo "$drawable_directory/ic_notification.png" $((24 * dpi / 160)) 100 \
    -channel RGB -evaluate set 100% +channel
  render_logo "$drawable_directory/launch_logo.png" $((LAUNCH_LOGO_POINTS * dpi / 160)) 100
}

render_android_density mdpi 160
render_android_density hdpi 240
render_android_density xhdpi 320
render_android_density xxhdpi 480
render_android_density xxxhdpi 640
render_logo assets/play-store-icon.png 512 76 \
  -background "$ICON_BACKGROUND" -alpha remove -define png:color-type=6
render_logo assets/play-feature-graphic.png 500 64 \
  -background "$ICON_BACKGROUND" -extent 1024x500 -alpha off -define png:color-type=2

# App Store Connect rejects an icon that has an alpha channel.
render_logo "$IOS_ASSETS/AppIcon.appiconset/AppIcon.png" 1024 76 \
  -background "$ICON_BACKGROUND" -alpha remove -alpha off -define png:color-type=2
for scale in 2 3; do
  render_logo "$IOS_ASSETS/LaunchLogo.imageset/LaunchLogo@${scale}x.png" \
    $((LAUNCH_LOGO_POINTS * scale)) 100
done
