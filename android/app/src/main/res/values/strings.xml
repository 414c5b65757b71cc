<resources>
    <string name="app_name">SavedPlaces</string>
</resources>
