<resources>
    <color name="accent">#B5472A</color>
    <color name="paper">#FAF5EC</color>
    <color name="ground">@color/paper</color>
</resources>
