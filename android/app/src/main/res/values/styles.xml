<?xml version="1.0" encoding="utf-8"?>
<resources xmlns:tools="http://schemas.android.com/tools">
  <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
    <!-- Colours the date and time dialogs, the text cursor and the selection handles. -->
    <item name="colorAccent">@color/accent</item>
    <item name="colorPrimary">@color/page</item>
    <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    <item name="android:statusBarColor">@android:color/transparent</item>
    <item name="android:navigationBarColor">@android:color/transparent</item>
    <!-- Visible until React Native draws its first frame. -->
    <item name="android:windowBackground">@drawable/launch_screen</item>
    <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/page</item>
    <item name="android:windowSplashScreenAnimatedIcon" tools:targetApi="31">@drawable/launch_illustration</item>
    <!-- Without this, a launch from the widget or a notification shows only the colour. -->
    <item name="android:windowSplashScreenBehavior" tools:targetApi="33">icon_preferred</item>
  </style>
</resources>
