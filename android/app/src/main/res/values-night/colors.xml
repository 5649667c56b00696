<resources>
    <color name="background">#14110E</color>
    <color name="foreground">#F1EBE0</color>
</resources>
