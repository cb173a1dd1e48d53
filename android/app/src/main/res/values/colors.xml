<?xml version="1.0" encoding="utf-8"?>
<!-- These values and values-night/colors.xml match src/theme/colors.ts. -->
<resources>
    <color name="accent">#2B2FA8</color>
    <color name="icon_background">#0A0B5C</color>
    <color name="launch_background">#0A0B5C</color>
    <color name="window_background">#F2F3F8</color>
</resources>
