<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/splash_icon</item>
        <item name="android:windowSplashScreenBackground">@color/launch_background</item>
    </style>
</resources>
