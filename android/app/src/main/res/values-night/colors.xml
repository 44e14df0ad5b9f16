<resources>
    <color name="accent">#c2e26a</color>
    <color name="ground">#17191d</color>
</resources>
