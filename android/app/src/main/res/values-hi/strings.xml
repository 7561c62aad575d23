<resources>
    <string name="notice_channel_name">सूचनाएँ और नतीजे</string>
</resources>
