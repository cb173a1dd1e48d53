<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#B4B8FF</color>
    <color name="launch_background">#090A1A</color>
    <color name="window_background">#090A1A</color>
</resources>
