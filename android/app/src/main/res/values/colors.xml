<resources>
    <color name="background">#F7F7F4</color>
    <color name="foreground">#23211D</color>
    <color name="icon_background">#EEE2D5</color>
</resources>
