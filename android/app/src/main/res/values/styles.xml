<resources>

    <style name="BaseTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- Tints the date dialog, the text cursor and the selection handles. -->
        <item name="colorAccent">@color/accent</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- Visible until JavaScript renders its first frame. -->
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:statusBarColor">@color/launch_background</item>
    </style>

    <style name="AppTheme" parent="BaseTheme" />

</resources>
