<?xml version="1.0" encoding="utf-8"?>
<!-- Notifee looks the icon up by name, which the resource shrinker cannot see. The file is not
     named keep.xml, because the JavaScript bundler generates one with that name. -->
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/ic_notification" />
