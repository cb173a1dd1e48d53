<?xml version="1.0" encoding="utf-8"?>
<!-- The system scales this drawable to 288 dp; the inset leaves the logo at about 120 dp. -->
<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:drawable="@drawable/launch_logo"
    android:inset="29%" />
