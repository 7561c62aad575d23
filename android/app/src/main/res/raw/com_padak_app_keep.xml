<?xml version="1.0" encoding="utf-8"?>
<!-- JavaScript refers to this icon by name, which the resource shrinker cannot see. -->
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/ic_notification" />
