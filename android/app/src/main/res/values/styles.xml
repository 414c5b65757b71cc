<resources>
    <!-- Android 12 and later draw the launch screen from the icon and windowBackground. -->
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/ground</item>
        <item name="colorAccent">@color/accent</item>
    </style>
</resources>
