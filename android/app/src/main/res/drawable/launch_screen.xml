<?xml version="1.0" encoding="utf-8"?>
<!-- Drawn like src/app/startup/LaunchScreen.tsx. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
  <item android:drawable="@color/page" />
  <item
    android:drawable="@drawable/launch_illustration"
    android:gravity="center" />
</layer-list>
