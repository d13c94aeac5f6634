<resources>
    <color name="background">#12100C</color>
    <color name="foreground">#F4E7C5</color>
</resources>
