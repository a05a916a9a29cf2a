<?xml version="1.0" encoding="utf-8"?>
<!-- The 180 dp illustration, centred on the 288 dp canvas of the Android 12 splash screen. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="288dp"
  android:height="288dp"
  android:viewportWidth="288"
  android:viewportHeight="288">
  <group
    android:translateX="54"
    android:translateY="54"
    android:scaleX="0.9"
    android:scaleY="0.9">
    <path
      android:pathData="M66 132C78 128 88 135 100 132S122 128 134 132C135 135 135 137 135 140V168C135 179 128 185 116 185H84C72 185 65 179 65 168V140C65 137 65 135 66 132Z"
      android:fillColor="#58B8F0"
      android:fillAlpha="0.55" />
    <path
      android:pathData="M100 146C99 120 98 96 104 66M99 100C94 88 86 82 76 78M101 92C108 86 116 83 125 82"
      android:strokeColor="#6BCB8B"
      android:strokeWidth="3.6"
      android:strokeLineCap="round" />
    <group
      android:translateX="76"
      android:translateY="78"
      android:rotation="-56"
      android:scaleX="0.86"
      android:scaleY="0.86">
      <path
        android:pathData="M0 0C-9 7-25 3-26-14C-27-31-10-42 0-58C10-42 27-31 26-14C25 3 9 7 0 0Z"
        android:fillColor="#3DB878" />
      <path
        android:pathData="M0 0C9 7 25 3 26-14C27-31 10-42 0-58Z"
        android:fillColor="#2E9E66" />
      <path
        android:pathData="M0 0V-46M0-9L-15-18M0-9L15-18M0-22L-11-31M0-22L11-31"
        android:strokeColor="#E2FBE0"
        android:strokeAlpha="0.5"
        android:strokeWidth="1.3"
        android:strokeLineCap="round" />
    </group>
    <group
      android:translateX="125"
      android:translateY="82"
      android:rotation="66"
      android:scaleX="0.7"
      android:scaleY="0.7">
      <path
        android:pathData="M0 0C-9 7-25 3-26-14C-27-31-10-42 0-58C10-42 27-31 26-14C25 3 9 7 0 0Z"
        android:fillColor="#3DB878" />
      <path
        android:pathData="M0 0C9 7 25 3 26-14C27-31 10-42 0-58Z"
        android:fillColor="#2A935F" />
      <path
        android:pathData="M0 0V-46M0-9L-15-18M0-9L15-18M0-22L-11-31M0-22L11-31"
        android:strokeColor="#E2FBE0"
        android:strokeAlpha="0.5"
        android:strokeWidth="1.3"
        android:strokeLineCap="round" />
    </group>
    <group
      android:translateX="104"
      android:translateY="66"
      android:rotation="10"
      android:scaleX="0.92"
      android:scaleY="0.92">
      <path
        android:pathData="M0 0C-9 7-25 3-26-14C-27-31-10-42 0-58C10-42 27-31 26-14C25 3 9 7 0 0Z"
        android:fillColor="#63D38E" />
      <path
        android:pathData="M0 0C9 7 25 3 26-14C27-31 10-42 0-58Z"
        android:fillColor="#48BC7B" />
      <path
        android:pathData="M0 0V-46M0-9L-15-18M0-9L15-18M0-22L-11-31M0-22L11-31"
        android:strokeColor="#E2FBE0"
        android:strokeAlpha="0.5"
        android:strokeWidth="1.3"
        android:strokeLineCap="round" />
    </group>
    <path
      android:pathData="M100 138C88 142 82 152 80 168M100 141C112 146 119 154 120 171M100 146C96 158 103 166 98 178"
      android:strokeColor="#FFF3D6"
      android:strokeWidth="2.4"
      android:strokeLineCap="round" />
    <path
      android:pathData="M86 149C80 150 76 153 73 158M83 157C88 162 89 168 88 174M115 152C121 152 125 155 128 160M99 162C105 165 109 170 109 177"
      android:strokeColor="#FFF3D6"
      android:strokeAlpha="0.9"
      android:strokeWidth="1.3"
      android:strokeLineCap="round" />
    <path
      android:pathData="M82 104V112C82 118 64 122 64 140V168C64 180 72 186 84 186H116C128 186 136 180 136 168V140C136 122 118 118 118 112V104Z"
      android:fillColor="#DFF7FF"
      android:fillAlpha="0.14"
      android:strokeColor="#DFF7FF"
      android:strokeAlpha="0.7"
      android:strokeWidth="2"
      android:strokeLineJoin="round" />
    <path
      android:pathData="M81.5 100h37a3.5 3.5 0 0 1 3.5 3.5v0a3.5 3.5 0 0 1 -3.5 3.5h-37a3.5 3.5 0 0 1 -3.5 -3.5v0a3.5 3.5 0 0 1 3.5 -3.5Z"
      android:fillColor="#DFF7FF"
      android:fillAlpha="0.85" />
  </group>
</vector>
