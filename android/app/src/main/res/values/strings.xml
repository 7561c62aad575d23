<resources>
    <string name="app_name" translatable="false">Padak</string>
    <string name="notice_channel_name">Notices and results</string>
</resources>
