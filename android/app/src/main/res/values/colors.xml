<resources>
    <color name="accent">#7A4F00</color>
    <color name="bootsplash_background">#FFF9C4</color>
    <color name="window_background">#FFFFFF</color>
</resources>
