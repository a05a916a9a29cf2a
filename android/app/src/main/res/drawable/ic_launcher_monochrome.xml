<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <group
    android:translateX="26.28"
    android:translateY="26"
    android:scaleX="0.28"
    android:scaleY="0.28">
    <path
      android:pathData="M100 146C99 120 98 96 104 66M99 98C94 88 86 82 76 78M101 92C108 86 116 83 125 82"
      android:strokeColor="#000000"
      android:strokeWidth="6"
      android:strokeLineCap="round"
      android:strokeLineJoin="round" />
    <group
      android:translateX="76"
      android:translateY="78"
      android:rotation="-56"
      android:scaleX="0.86"
      android:scaleY="0.86">
      <path
        android:pathData="M0 0C-9 7-25 3-26-14C-27-31-10-42 0-58C10-42 27-31 26-14C25 3 9 7 0 0ZM-2.4-9L0-42L2.4-9C2-6-2-6-2.4-9Z"
        android:fillColor="#000000"
        android:fillType="evenOdd" />
    </group>
    <group
      android:translateX="125"
      android:translateY="82"
      android:rotation="66"
      android:scaleX="0.7"
      android:scaleY="0.7">
      <path
        android:pathData="M0 0C-9 7-25 3-26-14C-27-31-10-42 0-58C10-42 27-31 26-14C25 3 9 7 0 0ZM-2.4-9L0-42L2.4-9C2-6-2-6-2.4-9Z"
        android:fillColor="#000000"
        android:fillType="evenOdd" />
    </group>
    <group
      android:translateX="104"
      android:translateY="66"
      android:rotation="10"
      android:scaleX="0.92"
      android:scaleY="0.92">
      <path
        android:pathData="M0 0C-9 7-25 3-26-14C-27-31-10-42 0-58C10-42 27-31 26-14C25 3 9 7 0 0ZM-2.4-9L0-42L2.4-9C2-6-2-6-2.4-9Z"
        android:fillColor="#000000"
        android:fillType="evenOdd" />
    </group>
    <path
      android:pathData="M100 138C88 142 82 152 80 166M100 141C112 146 119 154 120 168M100 146C96 156 103 163 99 173"
      android:strokeColor="#000000"
      android:strokeWidth="5"
      android:strokeLineCap="round"
      android:strokeLineJoin="round" />
    <path
      android:pathData="M79 104H121M82 104V112C82 118 64 122 64 140V168C64 180 72 186 84 186H116C128 186 136 180 136 168V140C136 122 118 118 118 112V104"
      android:strokeColor="#000000"
      android:strokeWidth="6"
      android:strokeLineCap="round"
      android:strokeLineJoin="round" />
  </group>
</vector>
