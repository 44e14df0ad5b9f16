<resources>
    <color name="accent">#1f7a58</color>
    <color name="felt_dark">#0f4533</color>
    <color name="felt_light">#1f7a58</color>
    <color name="ground">#f3f4f6</color>
</resources>
