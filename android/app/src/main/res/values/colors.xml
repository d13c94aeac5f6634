<resources>
    <color name="background">#FAF6EA</color>
    <color name="foreground">#1E1A14</color>
    <color name="launcher_background">#FAF6EA</color>
</resources>
