<resources>
    <color name="accent">#F6B432</color>
    <color name="bootsplash_background">#121212</color>
    <color name="window_background">#121212</color>
</resources>
