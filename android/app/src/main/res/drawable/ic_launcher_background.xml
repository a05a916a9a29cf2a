<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:aapt="http://schemas.android.com/aapt"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <path android:pathData="M0 0H108V108H0Z">
    <aapt:attr name="android:fillColor">
      <gradient
        android:centerX="54"
        android:centerY="47"
        android:endColor="@color/page"
        android:gradientRadius="54"
        android:startColor="@color/page_center"
        android:type="radial" />
    </aapt:attr>
  </path>
</vector>
