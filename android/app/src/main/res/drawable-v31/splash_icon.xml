<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 draws this on a 288 dp canvas. The inset keeps the logo at 96 dp. -->
<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:drawable="@drawable/launch_logo"
    android:inset="33.3%" />
