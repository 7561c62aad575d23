<resources>
    <string name="app_name">Padak</string>
    <string name="notice_channel_name">Notices and results</string>
</resources>
