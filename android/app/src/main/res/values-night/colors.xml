<resources>
    <color name="ground">#1C1917</color>
</resources>
